export { TripMapScreen as default } from '../src/components/trip/TripMapScreen';
