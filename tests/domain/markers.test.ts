import * as fc from 'fast-check';

import { getPhoneRegion } from '../../benchmarks/phoneRegion';
import { containsPoint, type Coordinates } from '../../src/domain/geo';
import {
  countMarkerStations,
  createStationMarker,
  type MapMarker,
} from '../../src/domain/markers/mapMarker';
import type { Station } from '../../src/domain/station';
import { PROPERTY_OPTIONS, stationsArbitrary, viewportArbitrary } from './support/arbitraries';
import {
  createE20Station,
  createStation,
  E85,
  PETROL,
  selectStations,
  XP100,
} from './support/fixtures';

const CENTER = { lat: 13, lng: 77 };

function getMarkers(stations: Station[], zoom: number) {
  return selectStations(stations).getMarkers(getPhoneRegion({ ...CENTER, zoom }));
}

/** `count` stations 110 m apart, northwards from the centre. */
function createColumn(count: number, create = createStation, idPrefix = 'iocl') {
  return Array.from({ length: count }, (_, index) =>
    create(`${idPrefix}-${index}`, { lat: 13 + index / 1000 }),
  );
}

function countStations(markers: MapMarker[]) {
  return markers.reduce((count, marker) => count + countMarkerStations(marker), 0);
}

test('nearby stations form a cluster below zoom 10', () => {
  expect(getMarkers(createColumn(3), 9.9)).toMatchObject([
    {
      kind: 'cluster',
      stationCount: 3,
      category: 'ethanolFree',
      bounds: { south: 13, west: 77, north: 13.002, east: 77 },
    },
  ]);
});

test('a lone station keeps its own marker below zoom 10', () => {
  const station = createStation('iocl-1');
  expect(getMarkers([station], 4)).toEqual([createStationMarker(station, 'ethanolFree')]);
});

test.each([10, 9.9999])('300 stations are not clustered at zoom %p', (zoom) => {
  const markers = getMarkers(createColumn(300), zoom);
  expect(markers.every(({ kind }) => kind === 'station')).toBe(true);
  expect(countStations(markers)).toBe(300);
});

test('301 stations are clustered at zoom 10', () => {
  const markers = getMarkers(createColumn(301), 10);
  expect(markers.every(({ kind }) => kind === 'cluster')).toBe(true);
  expect(countStations(markers)).toBe(301);
});

test('E0 stations are not clustered when only the E20 stations are too many', () => {
  const markers = getMarkers(
    [...createColumn(5), ...createColumn(300, createE20Station, 'hpcl')],
    10,
  );
  expect(markers.filter(({ category }) => category === 'ethanolFree')).toMatchObject([
    { kind: 'station' },
  ]);
  expect(countStations(markers)).toBe(305);
});

test('stations at the same coordinates share one marker, best grade first', () => {
  const stations = [
    createE20Station('iocl-1'),
    createStation('iocl-2', { products: [E85] }),
    createStation('iocl-3'),
  ];
  expect(getMarkers(stations, 15)).toMatchObject([
    { kind: 'station', category: 'ethanolFree', stationIds: ['iocl-3', 'iocl-2', 'iocl-1'] },
  ]);
});

test('stations at the same coordinates never form a cluster', () => {
  expect(getMarkers([createStation('iocl-1'), createStation('iocl-2')], 5)).toMatchObject([
    { kind: 'station', stationIds: ['iocl-1', 'iocl-2'] },
  ]);
});

test('a marker takes the colour of the product that matches the filter', () => {
  const selection = selectStations([createStation('iocl-1', { products: [XP100, E85, PETROL] })], {
    grades: ['E85', 'E20'],
  });
  expect(selection.getMarkers(getPhoneRegion({ ...CENTER, zoom: 12 }))).toMatchObject([
    { category: 'flex' },
  ]);
});

test('a cluster takes the colour of its best station', () => {
  const stations = [
    createStation('iocl-1', { products: [E85] }),
    createStation('iocl-2', { lat: 13.001 }),
  ];
  expect(getMarkers(stations, 6)).toMatchObject([{ stationCount: 2, category: 'ethanolFree' }]);
});

test('a very large screen still gets at most 150 markers', () => {
  const stations = Array.from({ length: 900 }, (_, index) =>
    createStation(`iocl-${index}`, { lat: 7 + (index % 30), lng: 68 + Math.floor(index / 30) }),
  );
  const bounds = { south: 0, west: 60, north: 40, east: 100 };
  const markers = selectStations(stations).getMarkers({
    viewport: { ...CENTER, zoom: 12 },
    bounds,
  });
  expect(markers.length).toBeLessThanOrEqual(150);
  expect(countStations(markers)).toBe(900);
});

describe('for any stations and viewport', () => {
  function assertProperty(
    check: (stations: Station[], viewport: Coordinates & { zoom: number }) => void,
  ) {
    fc.assert(fc.property(stationsArbitrary, viewportArbitrary, check), PROPERTY_OPTIONS);
  }

  test('the marker of a visible specialty station is not grey', () => {
    assertProperty((stations, viewport) => {
      const region = getPhoneRegion(viewport);
      const markers = selectStations(stations).getMarkers(region);
      const hasMarker = ({ id, lat, lng, products }: Station) =>
        markers.some(
          (marker) =>
            (marker.category !== 'regular' || products[0].grade === 'E20') &&
            (marker.kind === 'station'
              ? marker.stationIds.includes(id)
              : containsPoint(marker.bounds, lat, lng)),
        );
      const visibleStations = stations.filter(({ lat, lng }) =>
        containsPoint(region.bounds, lat, lng),
      );
      expect(visibleStations.filter((station) => !hasMarker(station))).toEqual([]);
    });
  });

  test('a view of the whole country counts each station once', () => {
    assertProperty((stations) => {
      const markers = selectStations(stations).getMarkers(
        getPhoneRegion({ lat: 21, lng: 79, zoom: 4 }),
      );
      expect(countStations(markers)).toBe(stations.length);
    });
  });

  test('panning below zoom 10 changes no specialty cluster that stays in view', () => {
    assertProperty((stations, { lat, lng, zoom }) => {
      const before = getPhoneRegion({ lat, lng, zoom: zoom / 2 });
      const after = getPhoneRegion({ ...before.viewport, lng: (lng + before.bounds.east) / 2 });
      const isInBothViews = ({ kind, category, coordinates }: MapMarker) =>
        kind === 'cluster' &&
        category !== 'regular' &&
        [before, after].every(({ bounds }) =>
          containsPoint(bounds, coordinates.lat, coordinates.lng),
        );
      expect(selectStations(stations).getMarkers(after).filter(isInBothViews)).toEqual(
        selectStations(stations).getMarkers(before).filter(isInBothViews),
      );
    });
  });
});
