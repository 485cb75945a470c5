export { FuelGuideScreen as default } from '../src/components/info/FuelGuideScreen';
