import { encodeRoads } from '../../../dev/roadsEncoding';
import { KM_PER_DEGREE } from '../../../src/domain/geo';
import { parseRoads } from '../../../src/domain/payloads/roadsParser';
import { runSteps } from '../../../src/domain/steps';
import { planTrip } from '../../../src/domain/trip/planTrip';
import type { RoutePlan, TripRequest } from '../../../src/domain/trip/tripPlan';
import { createIndex, createStation, PETROL, TODAY, XP100 } from '../support/fixtures';

/** The point `x` km east and `y` km north of where the equator meets 80° E. */
export function toPoint(x: number, y = 0) {
  return { lat: y / KM_PER_DEGREE, lng: 80 + x / KM_PER_DEGREE };
}

export function createRoad(name: string, ...points) {
  return { name, points };
}

export function createPump(name: string, position, products = [XP100]) {
  return createStation(`iocl-${name}`, { name, ...position, products });
}

export function createPetrolPump(name: string, position) {
  return createPump(name, position, [PETROL]);
}

function createNetwork(lines) {
  return runSteps(parseRoads(JSON.stringify(encodeRoads(lines, 'v1'))));
}

/** By default a petrol vehicle with a full 10-litre tank and 250 km of range, so legs of 200 km. */
export function createPlan({ lines, stations = [], hasE20Data = true, ...request }) {
  const defaults = {
    fuel: 'ethanolFree',
    rangeKm: 250,
    tankLitres: 10,
    startTankShare: 1,
    swaps: [],
  };
  const sources = {
    roads: lines && createNetwork(lines),
    stations: createIndex(stations),
    hasE20Data,
    today: TODAY,
  };
  return runSteps(planTrip({ ...defaults, ...request } as TripRequest, sources)) as RoutePlan;
}

export function getNames(pumps) {
  return pumps.map(({ station }) => station.name);
}
