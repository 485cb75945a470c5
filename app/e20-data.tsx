export { E20DataScreen as default } from '../src/components/e20/E20DataScreen';
