export { TripScreen as default } from '../../src/components/trip/TripScreen';
