import { sortByZOrder } from '../../src/domain/stationIndex/zOrder';

const BENGALURU = { lat: 12.97, lng: 77.59 };
const MYSURU = { lat: 12.3, lng: 76.65 };
const DELHI = { lat: 28.61, lng: 77.21 };
const GURUGRAM = { lat: 28.46, lng: 77.03 };

test('nearby points become adjacent', () => {
  expect(sortByZOrder([DELHI, BENGALURU, GURUGRAM, MYSURU])).toEqual([
    MYSURU,
    BENGALURU,
    GURUGRAM,
    DELHI,
  ]);
});

test('points at the same coordinates keep their order', () => {
  const points = ['c', 'a', 'b'].map((id) => ({ ...DELHI, id }));
  expect(sortByZOrder(points).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test('points at the coordinate limits are kept', () => {
  const minimum = { lat: -90, lng: -180 };
  const maximum = { lat: 90, lng: 180 };
  expect(sortByZOrder([maximum, minimum])).toEqual([minimum, maximum]);
});
