export { StationsScreen as default } from '../../src/components/stations/StationsScreen';
