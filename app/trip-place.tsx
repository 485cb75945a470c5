export { PlacePickerScreen as default } from '../src/components/trip/PlacePickerScreen';
