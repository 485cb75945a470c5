export { VehicleScreen as default } from '../src/components/vehicle/VehicleScreen';
