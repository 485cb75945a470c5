import { coarsenViewport, getBounds, getDistanceKm } from '../../src/domain/geo';

test('one degree of latitude is 111.19 km', () => {
  expect(getDistanceKm({ lat: 12, lng: 77 }, { lat: 13, lng: 77 })).toBeCloseTo(111.19, 2);
});

test('one degree of longitude at 60° north is half as long', () => {
  expect(getDistanceKm({ lat: 60, lng: 77 }, { lat: 60, lng: 78 })).toBeCloseTo(55.6, 2);
});

test('getBounds encloses every point', () => {
  const points = [
    { lat: 13, lng: 80 },
    { lat: 28, lng: 77 },
    { lat: 19, lng: 72 },
  ];
  expect(getBounds(points)).toEqual({ south: 13, west: 72, north: 28, east: 80 });
});

test('coarsenViewport rounds to 0.1° and caps the zoom at 10', () => {
  expect(coarsenViewport({ lat: 12.9756, lng: 77.6066, zoom: 15 })).toEqual({
    lat: 13,
    lng: 77.6,
    zoom: 10,
  });
});

test('coarsenViewport keeps a zoom below 10', () => {
  expect(coarsenViewport({ lat: 22, lng: 82, zoom: 4.5 }).zoom).toBe(4.5);
});
