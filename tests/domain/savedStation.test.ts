import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import { createSavedStation, listRemovedProducts } from '../../src/domain/savedStation';

const hebbal = createFixtureStations('2027-01-10')[2];
const saved = createSavedStation(hebbal);
const omitProduct = (name) => ({
  ...hebbal,
  products: hebbal.products.filter(({ productName }) => productName !== name),
});

test('a bookmark keeps the description and only the E0 and flex-fuel products', () => {
  expect(saved).toEqual({
    id: 'bpcl-900003',
    name: 'Hebbal Auto Centre',
    brand: 'Bharat Petroleum',
    city: 'Bengaluru',
    state: 'Karnataka',
    products: [
      { grade: 'E0', productName: 'Speed 100' },
      { grade: 'E85', productName: 'E85' },
    ],
    contact: {
      address: '3 Main Road',
      pincode: '560042',
      phone: '+915550900003',
      lat: 13.0358,
      lng: 77.597,
    },
  });
});

test('a dropped E20 product is not named', () => {
  expect(listRemovedProducts(saved, omitProduct('Petrol'))).toEqual([]);
});

test('a dropped specialty product is named', () => {
  expect(listRemovedProducts(saved, omitProduct('E85'))).toEqual(['E85']);
});
