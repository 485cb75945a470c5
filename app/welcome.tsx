export { WelcomeScreen as default } from '../src/components/info/WelcomeScreen';
