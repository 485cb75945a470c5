import * as fc from 'fast-check';

import { getPhoneRegion } from '../../benchmarks/phoneRegion';
import { containsPoint, type Viewport } from '../../src/domain/geo';
import type { MapMarker } from '../../src/domain/markers/mapMarker';
import { getMarkerSize } from '../../src/domain/markers/markerSize';
import { projectCoordinates } from '../../src/domain/mercator';
import type { Station } from '../../src/domain/station';
import { PROPERTY_OPTIONS, stationsArbitrary, viewportArbitrary } from './support/arbitraries';
import { createE20Station, createStation, E85, selectStations, XP100 } from './support/fixtures';

const VIEWPORT = { lat: 13, lng: 77, zoom: 12 };
const DEGREES_PER_POINT = 360 / (256 * 2 ** VIEWPORT.zoom);

/** A station `offset` points east of the centre of `VIEWPORT`. */
function createStationAt(id: string, offset: number, products = [XP100]) {
  return createStation(id, { lng: 77 + offset * DEGREES_PER_POINT, products });
}

const toListing = (station: Station) => ({ station, product: station.products[0] });

function getMarkers(stations: Station[], { selected, saved = [], viewport = VIEWPORT } = {}) {
  return selectStations(stations).getMarkers(getPhoneRegion(viewport), {
    selected: selected ? toListing(selected) : null,
    saved: saved.map(toListing),
  });
}

test('stations with room have full markers', () => {
  const markers = getMarkers([createStationAt('iocl-1', 0), createStationAt('iocl-2', 33)]);
  expect(markers.map(({ isDot }) => isDot)).toEqual([false, false]);
});

test('stations whose full markers would cover each other are dots', () => {
  const markers = getMarkers([createStationAt('iocl-1', 0), createStationAt('iocl-2', 20)]);
  expect(markers.map(({ isDot }) => isDot)).toEqual([true, true]);
});

test('stations too close for two dots share one', () => {
  expect(getMarkers([createStationAt('iocl-1', 0), createStationAt('iocl-2', 10)])).toMatchObject([
    { isDot: true, stationIds: ['iocl-1', 'iocl-2'] },
  ]);
});

describe('between two neighbours', () => {
  const NEIGHBOURS = [createStationAt('iocl-1', -10), createStationAt('iocl-2', 28)];

  test('a flex-fuel station keeps its full marker', () => {
    expect(getMarkers([...NEIGHBOURS, createStationAt('iocl-3', 0, [E85])])).toMatchObject([
      { category: 'flex', isDot: false, stationIds: ['iocl-3', 'iocl-1'] },
      { category: 'ethanolFree', isDot: true, stationIds: ['iocl-2'] },
    ]);
  });

  test('a saved station keeps its full marker', () => {
    const station = createStationAt('iocl-3', 0);
    expect(getMarkers([...NEIGHBOURS, station], { saved: [station] })).toMatchObject([
      { isDot: false, stationIds: ['iocl-3', 'iocl-1'] },
      { isDot: true, stationIds: ['iocl-2'] },
    ]);
  });

  test('the selected station names its product', () => {
    const selected = createStationAt('iocl-3', 0);
    expect(getMarkers([...NEIGHBOURS, selected], { selected })).toMatchObject([
      { selectionLabel: 'XP100', stationIds: ['iocl-3', 'iocl-1', 'iocl-2'] },
    ]);
  });
});

test('a saved station leaves its grey cluster from zoom 10', () => {
  const stations = Array.from({ length: 200 }, (_, index) =>
    createE20Station(`hpcl-${index}`, { lat: 13 + index / 10_000 }),
  );
  const markers = getMarkers(stations, { saved: [stations[7]] });
  expect(markers.filter(({ kind }) => kind === 'station')).toMatchObject([
    { stationIds: ['hpcl-7'], isDot: false },
  ]);
});

test('the selected marker of a clustered station has the colour of the matching product', () => {
  const station = createStationAt('iocl-1', 0, [XP100, E85]);
  const markers = selectStations([station, createStationAt('iocl-2', 9, [E85])], {
    grades: ['E85'],
  }).getMarkers(getPhoneRegion({ ...VIEWPORT, zoom: 6 }), {
    selected: { station, product: E85 },
    saved: [],
  });
  expect(markers.map(({ category }) => category)).toEqual(['flex', 'flex']);
});

describe('for any stations, viewport, selected and saved stations', () => {
  function assertProperty(
    check: (markers: MapMarker[], viewport: Viewport, stations: Station[]) => void,
  ) {
    const indexesArbitrary = fc.array(fc.nat(700), { maxLength: 8 });
    const property = fc.property(
      stationsArbitrary,
      viewportArbitrary,
      indexesArbitrary,
      (stations, viewport, indexes) => {
        const [selected, ...saved] = indexes.flatMap((index) => stations[index] ?? []);
        check(getMarkers(stations, { selected, saved, viewport }), viewport, stations);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  /** The distance between the drawn edges of two markers, each a circle or a pill. */
  function getGap(a: MapMarker, b: MapMarker, zoom: number) {
    const [pointA, pointB] = [a, b].map(({ coordinates }) => projectCoordinates(coordinates, zoom));
    const [sizeA, sizeB] = [a, b].map(getMarkerSize);
    const radii = (sizeA.height + sizeB.height) / 2;
    const straightLength = (sizeA.width + sizeB.width) / 2 - radii;
    const gapX = Math.max(0, Math.abs(pointA.x - pointB.x) - straightLength);
    return Math.hypot(gapX, pointA.y - pointB.y) - radii;
  }

  test('no marker, dot or cluster overlaps another', () => {
    assertProperty((markers, { zoom }) => {
      const gaps = markers.flatMap((a, index) =>
        markers.slice(0, index).map((b) => getGap(a, b, zoom)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(0);
    });
  });

  test('every station in view is in a marker, or inside the bounds that a cluster opens', () => {
    assertProperty((markers, viewport, stations) => {
      const { bounds } = getPhoneRegion(viewport);
      const isReachable = ({ id, lat, lng }: Station) =>
        markers.some((marker) =>
          marker.kind === 'station'
            ? marker.stationIds.includes(id)
            : containsPoint(marker.bounds, lat, lng),
        );
      const visibleStations = stations.filter(({ lat, lng }) => containsPoint(bounds, lat, lng));
      expect(visibleStations.filter((station) => !isReachable(station))).toEqual([]);
    });
  });

  test('there are at most 150 markers, with distinct keys', () => {
    assertProperty((markers) => {
      expect(markers.length).toBeLessThanOrEqual(150);
      expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length);
    });
  });
});
