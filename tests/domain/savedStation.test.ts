import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import { createSavedStation, getSavedStatus } from '../../src/domain/savedStation';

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
  });
});

test('a station that drops only an E20 product is still listed', () => {
  expect(getSavedStatus(saved, omitProduct('Petrol'))).toEqual({ kind: 'listed' });
});

test('a dropped fuel is named', () => {
  expect(getSavedStatus(saved, omitProduct('E85'))).toEqual({
    kind: 'fuelRemoved',
    productNames: ['E85'],
  });
});

test('a station that left the feed is missing', () => {
  expect(getSavedStatus(saved, undefined)).toEqual({ kind: 'missing' });
});
