import { expect, test } from '@playwright/test';

import { getDistanceKm } from '../../src/domain/geo';
import { E20PayloadParser } from '../../src/domain/payloads/e20PayloadParser';
import { parseStationFeed } from '../../src/domain/payloads/feedParser';
import { parsePlaces } from '../../src/domain/payloads/placesParser';
import { parseRoads } from '../../src/domain/payloads/roadsParser';
import { createStationIndex } from '../../src/domain/stationIndex/stationIndex';
import { runSteps } from '../../src/domain/steps';
import { planTrip } from '../../src/domain/trip/planTrip';
import type { RoutePlan } from '../../src/domain/trip/tripPlan';
import { buildRealPayloads } from './support/realPayloads';

const OUTLET_DATASET_DIR = process.env.OUTLET_DATASET_DIR;
const ROAD_DATA_FILE = process.env.ROAD_DATA_FILE;
/** A city reaches this far from its centre. */
const CITY_RADIUS_KM = 25;

test.skip(
  !OUTLET_DATASET_DIR || !ROAD_DATA_FILE,
  'OUTLET_DATASET_DIR or ROAD_DATA_FILE is not set',
);

let places;
let sources;

// The app's planner runs in Node, on the real server's payloads. All tests share one import.
test.beforeAll(async () => {
  const { feedText, e20Lines, placesText, roads } = await buildRealPayloads(OUTLET_DATASET_DIR);
  const e20Parser = new E20PayloadParser();
  for (const line of e20Lines) e20Parser.parseLine(line);
  places = runSteps(parsePlaces(JSON.parse(placesText)));
  sources = {
    roads: runSteps(parseRoads(roads.text)),
    stations: createStationIndex(
      parseStationFeed(JSON.parse(feedText)).stations,
      e20Parser.getPayload().blocks,
    ),
    hasE20Data: true,
    today: '2026-10-03',
  };
});

function findTown(name: string) {
  return places.search(name, 1)[0];
}

function planByName(from: string, to: string, rangeKm: number) {
  const waypoints = [from, to].map(findTown);
  const request = {
    waypoints,
    rangeKm,
    fuel: 'ethanolFree',
    tankLitres: 12,
    startTankShare: 1,
    swaps: [],
  } as const;
  return runSteps(planTrip(request, sources)) as RoutePlan;
}

function expectAboutKm(km: number, expectedKm: number) {
  expect(Math.abs(km / expectedKm - 1), `${km} km for ${expectedKm} km`).toBeLessThanOrEqual(0.05);
}

function expectAllClear(plan: RoutePlan, rangeKm: number) {
  expect(plan.verdict).toBe('allClear');
  for (const { leg } of plan.itinerary.slice(1))
    expect(leg.lengthKm).toBeLessThanOrEqual(0.8 * rangeKm);
  for (const { product } of plan.stops) expect(product.grade).toBe('E0');
}

function getNearestKm(positions, townName: string) {
  const town = findTown(townName);
  return Math.min(...positions.map((position) => getDistanceKm(position, town)));
}

function expectStopIn({ stops }: RoutePlan, townName: string, radiusKm = CITY_RADIUS_KM) {
  const stations = stops.map(({ station }) => station);
  expect(getNearestKm(stations, townName), townName).toBeLessThan(radiusKm);
}

function expectPathThrough({ path }: RoutePlan, ...townNames: string[]) {
  for (const name of townNames) expect(getNearestKm(path, name), name).toBeLessThan(CITY_RADIUS_KM);
}

test('Mumbai to Panaji leaves the dry coast road for Pune and Kolhapur', () => {
  const plan = planByName('Mumbai', 'Panaji', 400);

  expectAllClear(plan, 400);
  expectAboutKm(plan.rejectedRoad.lengthKm, 535);
  expectAboutKm(plan.totalKm, 616);
  expect(plan.stops).toHaveLength(2);
  expectStopIn(plan, 'Pune', 60);
  expectStopIn(plan, 'Kolhapur');
});

test('Bengaluru to Kochi has two stops, the second at Coimbatore', () => {
  const plan = planByName('Bengaluru', 'Kochi', 250);

  expectAllClear(plan, 250);
  expectAboutKm(plan.totalKm, 533);
  expect(plan.stops).toHaveLength(2);
  expectStopIn(plan, 'Coimbatore');
});

test('Delhi to Mumbai has at most six stops, through Jaipur, Udaipur and Vadodara', () => {
  const plan = planByName('Delhi', 'Mumbai', 400);

  expectAllClear(plan, 400);
  expectAboutKm(plan.totalKm, 1453);
  expect(plan.stops.length).toBeLessThanOrEqual(6);
  expectPathThrough(plan, 'Jaipur', 'Udaipur', 'Vadodara');
});

test('Chennai to Kolkata with 600 km of range has three stops along the coast', () => {
  const plan = planByName('Chennai', 'Kolkata', 600);

  expectAllClear(plan, 600);
  expectAboutKm(plan.totalKm, 1675);
  expect(plan.stops).toHaveLength(3);
  expectStopIn(plan, 'Visakhapatnam');
  expectStopIn(plan, 'Bhubaneswar');
});

test('Chennai to Kolkata with 400 km of range is not sent round the west coast', () => {
  const plan = planByName('Chennai', 'Kolkata', 400);

  expect(plan.verdict).toBe('needsTopUp');
  expectAboutKm(plan.totalKm, 1675);
});

test('Bengaluru to Hyderabad needs a top-up', () => {
  const plan = planByName('Bengaluru', 'Hyderabad', 400);

  expect(plan.verdict).toBe('needsTopUp');
  expectAboutKm(plan.totalKm, 569);
  expect(plan.dryStretches).toMatchObject([{ topUps: [{ product: { grade: 'E20' } }] }]);
});

for (const rangeKm of [150, 400, 1500]) {
  test(`Kolkata to Guwahati with ${rangeKm} km of range runs through north Bengal`, () => {
    const plan = planByName('Kolkata', 'Guwahati', rangeKm);

    expect(plan.totalKm).toBeGreaterThanOrEqual(950);
    const isInBangladesh = ({ lat, lng }) => lat > 23.5 && lat < 25.9 && lng > 89.1 && lng < 89.8;
    expect(plan.path.filter(isInBangladesh)).toEqual([]);
    expectPathThrough(plan, 'Jalpaiguri');
  });

  test(`Chennai to Port Blair with ${rangeKm} km of range has no road`, () => {
    expect(planByName('Chennai', 'Port Blair', rangeKm)).toEqual({
      kind: 'noRoad',
      waypointIndex: 1,
    });
  });
}

test('Manali to Leh has no ethanol-free pump, and is no all-clear', () => {
  const plan = planByName('Manali', 'Leh', 400);

  expect(plan.totalKm).toBeGreaterThanOrEqual(350);
  expect(plan.pumps).toEqual([]);
  expect(plan.dryStretches).toMatchObject([{ from: null, to: null }]);
  expect(plan.verdict).not.toBe('allClear');
});

test('Pune to Solapur with 200 km of range is no all-clear', () => {
  expect(planByName('Pune', 'Solapur', 200).verdict).toBe('needsTopUp');
});
