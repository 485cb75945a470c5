import type { FilterGrade } from '../../filter';
import { getDistanceKm, KM_PER_DEGREE } from '../../geo';
import { getRiderEvidence } from '../../riderEvidence';
import type { IsoDate } from '../../station';
import type { StationIndex, StationSelection } from '../../stationIndex/stationIndex';
import type { Steps } from '../../steps';
import type { EvidenceLookup } from '../../submission/answers';
import type { Pump, TripFuel } from '../tripPlan';

const GRADES_BY_FUEL: Record<TripFuel | 'regular', FilterGrade[]> = {
  ethanolFree: ['E0'],
  flex: ['E85', 'E100'],
  regular: ['E20'],
};

/** The distances that a rider would drive to save a stop, or to avoid or gain each property. */
const STOP_COST_KM = 15;
const REPORTED_OUT_COST_KM = 100;
const AREA_WIDE_COST_KM = 40;
const CONFIRMED_GAIN_KM = 3;
const NEIGHBOUR_GAIN_KM = 2;

/** In a straight line. Pumps this close can stand in for each other. */
export const NEARBY_KM = 15;

export interface FuelPump extends Pump {
  /** What a stop here costs, beyond the distance. */
  stopCostKm: number;
  isReportedOut: boolean;
}

export function selectFuel(
  stations: StationIndex,
  fuel: TripFuel | 'regular',
  today: IsoDate,
): StationSelection {
  return stations.select({ grades: GRADES_BY_FUEL[fuel], hideLow: false, query: '' }, today);
}

export function* listFuelPumps(
  selection: StationSelection,
  today: IsoDate,
  getEvidence: EvidenceLookup = (_, product) => getRiderEvidence(product, today),
): Steps<FuelPump[]> {
  const bounds = selection.getBounds();
  const locations = bounds ? selection.listLocations(bounds).sort((a, b) => a.lat - b.lat) : [];
  function hasNeighbour(index: number, step: 1 | -1): boolean {
    const location = locations[index];
    for (let other = index + step; other >= 0 && other < locations.length; other += step) {
      if (Math.abs(locations[other].lat - location.lat) * KM_PER_DEGREE > NEARBY_KM) break;
      if (getDistanceKm(location, locations[other]) <= NEARBY_KM) return true;
    }
    return false;
  }

  const pumps: FuelPump[] = [];
  for (let index = 0; index < locations.length; index++) {
    if (index % 256 === 0) yield;
    const { station, product } = selection.getMatch(locations[index], null);
    const evidence = getEvidence(station, product)?.kind;
    const isReportedOut = evidence === 'unavailable';
    let stopCostKm = STOP_COST_KM;
    if (isReportedOut) stopCostKm += REPORTED_OUT_COST_KM;
    if (evidence === 'available') stopCostKm -= CONFIRMED_GAIN_KM;
    else if (product.areaWide) stopCostKm += AREA_WIDE_COST_KM;
    if (hasNeighbour(index, 1) || hasNeighbour(index, -1)) stopCostKm -= NEIGHBOUR_GAIN_KM;
    pumps.push({ station, product, stopCostKm, isReportedOut });
  }
  return pumps;
}

/** The pumps of `pumps` within `radiusKm` of `center` in a straight line, other than `center`. */
export function listPumpsAround(pumps: FuelPump[], center: FuelPump, radiusKm: number): FuelPump[] {
  const { station } = center;
  const radius = radiusKm / KM_PER_DEGREE;
  return pumps.filter(
    (pump) =>
      Math.abs(pump.station.lat - station.lat) <= radius &&
      pump !== center &&
      getDistanceKm(station, pump.station) <= radiusKm,
  );
}
