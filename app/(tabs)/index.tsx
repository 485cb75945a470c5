export { StationsScreen as default } from '../../src/components/home/StationsScreen';
