export { NoticesScreen as default } from '../src/components/info/NoticesScreen';
