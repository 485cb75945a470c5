import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRoads } from '../../src/domain/payloads/roadsParser';
import { runSteps } from '../../src/domain/steps';
import { Router } from '../../src/domain/trip/roads/router';

// The server's roads_test.go produces this file.
const GOLDEN_TEXT = readFileSync(
  path.join(__dirname, '../../server/testdata/payloads/current/roads.json'),
  'utf8',
);

describe('the golden payload', () => {
  const network = runSteps(parseRoads(GOLDEN_TEXT));
  const start = { lat: 13, lng: 77 };

  test('gives a route with the positions, names and lengths of the imported lines', () => {
    const end = { lat: 13.877, lng: 78.123 };

    const route = new Router(network).getRoute(start, end);

    expect(route.filter((point, index) => point.km > route[index - 1]?.km)).toMatchObject([
      { lat: 14, lng: 77, km: 120, roadName: 'NH 44' },
      { lat: 14.25, lng: 77.5, km: 185, roadName: 'NH 75' },
      { lat: 14, lng: 78, km: 250, roadName: 'NH 75' },
      { lat: 13.877, lng: 78.123, km: 295.5, roadName: 'Hill Road' },
    ]);
  });

  test('has no road to its island', () => {
    const island = { lat: 11.7, lng: 92.7 };

    expect(new Router(network).getKm(start, island)).toBe(Infinity);
  });

  test('lists only the lines within bounds', () => {
    expect(network.listLines({ south: 11, west: 92, north: 13, east: 93 })).toMatchObject([
      [
        { lat: 11.6, lng: 92.7 },
        { lat: 12, lng: 92.7 },
      ],
    ]);
  });
});

test.each([
  ['is truncated', GOLDEN_TEXT.slice(0, -10)],
  ['has a later format', GOLDEN_TEXT.replace('"formatVersion":1', '"formatVersion":2')],
  ['has too few vertices', GOLDEN_TEXT.replace('"vertexCounts":[2', '"vertexCounts":[3')],
  ['has a negative length', GOLDEN_TEXT.replace('4550', '-4550')],
  ['has a negative junction', GOLDEN_TEXT.replace('"toJunctions":[1', '"toJunctions":[-1')],
  ['has an unknown name', GOLDEN_TEXT.replace(',"Hill Road"', '')],
  ['has no edges', GOLDEN_TEXT.replace(/\[[-\d,]+\]/g, '[]')],
])('a payload that %s is refused', (_, text) => {
  expect(runSteps(parseRoads(text))).toBeNull();
});
