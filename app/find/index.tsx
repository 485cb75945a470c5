export { FindStationScreen as default } from '../../src/components/find/FindStationScreen';
