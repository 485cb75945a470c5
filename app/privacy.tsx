export { PrivacyScreen as default } from '../src/components/info/PrivacyScreen';
