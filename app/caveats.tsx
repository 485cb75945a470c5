export { CaveatsScreen as default } from '../src/components/info/CaveatsScreen';
