import { getDistanceKm, type Coordinates } from '../../geo';
import { OFF_HIGHWAY_FACTOR } from '../roads/site';
import type { DetourPump, Pump } from '../tripPlan';

const MAX_PUMP_COUNT = 20;
const MAX_EXTRA_KM = 50;

export function getStraightKm(waypoints: Coordinates[]): number {
  return waypoints.slice(1).reduce((km, to, index) => km + getDistanceKm(waypoints[index], to), 0);
}

/** The pumps that add least to the trip. The best one is listed however much it adds. */
export function rankByExtraKm(pumps: Pump[], waypoints: Coordinates[]): DetourPump[] {
  const sections = waypoints.slice(1).map((to, index) => {
    const from = waypoints[index];
    return { from, to, straightKm: getDistanceKm(from, to) };
  });
  return pumps
    .map(({ station, product }) => {
      const extraKms = sections.map(
        ({ from, to, straightKm }) =>
          getDistanceKm(from, station) + getDistanceKm(station, to) - straightKm,
      );
      return { station, product, extraKm: OFF_HIGHWAY_FACTOR * Math.max(0, Math.min(...extraKms)) };
    })
    .sort((a, b) => a.extraKm - b.extraKm)
    .slice(0, MAX_PUMP_COUNT)
    .filter(({ extraKm }, rank) => rank === 0 || extraKm <= MAX_EXTRA_KM);
}
