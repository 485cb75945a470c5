import { getFittingViewport, getVisibleRegion } from '../../src/services/device/map/camera';
import { toRegion, toViewport } from '../../src/services/device/map/region';

const SQUARE_FRAME = { width: 256, height: 256, padding: { top: 0, bottom: 0 } };
const PHONE_FRAME = { width: 390, height: 844, padding: { top: 160, bottom: 320 } };

test('a 256-point view at zoom 2 spans one map tile', () => {
  const { bounds } = getVisibleRegion({ lat: 40.979898, lng: 45, zoom: 2 }, SQUARE_FRAME);
  expect(bounds).toEqual({
    south: expect.closeTo(0),
    west: 0,
    north: expect.closeTo(66.513),
    east: 90,
  });
});

test('the visible bounds include the area under the padding', () => {
  const frame = { width: 256, height: 512, padding: { top: 0, bottom: 256 } };
  const { bounds } = getVisibleRegion({ lat: 40.979898, lng: 45, zoom: 2 }, frame);
  expect([bounds.south, bounds.north]).toEqual([expect.closeTo(-66.513), expect.closeTo(66.513)]);
});

test('fitted bounds fill the unpadded area less a 36-point margin', () => {
  const frame = { width: 1000, height: 528, padding: { top: 50, bottom: 150 } };
  const bounds = { south: 0, west: 0, north: 21.943046, east: 22.5 };
  expect(getFittingViewport(bounds, 15, frame)).toEqual({
    lat: expect.closeTo(11.178),
    lng: 11.25,
    zoom: expect.closeTo(4),
  });
});

test('a single point is fitted at maxZoom', () => {
  const bounds = { south: 13, west: 77, north: 13, east: 77 };
  expect(getFittingViewport(bounds, 14, PHONE_FRAME)).toEqual({
    lat: expect.closeTo(13),
    lng: expect.closeTo(77),
    zoom: 14,
  });
});

test('padding taller than the view still gives a usable zoom', () => {
  const frame = { ...PHONE_FRAME, height: 400 };
  const bounds = { south: 0, west: 77, north: 0.3515603, east: 77 };
  expect(getFittingViewport(bounds, 14, frame).zoom).toBeCloseTo(8);
});

test('a viewport survives conversion to a native region and back', () => {
  const viewport = { lat: 28.61, lng: 77.21, zoom: 10 };
  expect(toViewport(toRegion(viewport, PHONE_FRAME), PHONE_FRAME)).toEqual({
    lat: expect.closeTo(28.61, 8),
    lng: 77.21,
    zoom: 10,
  });
});

test('a region across the antimeridian has the zoom of its true span', () => {
  const region = { latitude: 0, longitude: 180, latitudeDelta: 40, longitudeDelta: -315 };
  expect(toViewport(region, SQUARE_FRAME)?.zoom).toBe(3);
});

test('an empty region has no viewport', () => {
  const region = { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 };
  expect(toViewport(region, SQUARE_FRAME)).toBeNull();
});
