import type { Coordinates } from '../geo';
import type { Place } from './places';

export interface Positions {
  lats: ArrayLike<number>;
  lngs: ArrayLike<number>;
}

/** Places of one kind, as columns. A `Place` is built only for a row that is offered. */
export interface PlaceTable extends Positions {
  names: string[];
  /** A place's size, as a number of outlets. */
  weights: number[];
  /** Empty for a state. */
  getState(row: number): string;
  getPlace(row: number): Place;
}

export interface TownTable extends PlaceTable {
  states: string[];
  stateIndexes: number[];
}

export interface PincodeTable extends Positions {
  /** In ascending order. */
  codes: Float64Array;
  getCity(row: number): string;
  getState(row: number): string;
}

const COORDINATE_SCALE = 1e3;
/** As large as a large city, so that neither hides the other. */
const STATE_WEIGHT = 400;
/** No state's main town has such a share of its outlets, but Delhi's and Puducherry's do. */
const MIN_CITY_STATE_SHARE = 0.4;

export function getPosition({ lats, lngs }: Positions, row: number): Coordinates {
  return {
    lat: Math.round(lats[row] * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(lngs[row] * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** Places each state at the mean position of its outlets, or at the one town that has most of them. */
export function createStateTable(towns: TownTable): PlaceTable {
  const { states, stateIndexes, weights } = towns;
  const sums = states.map(() => ({ weight: 0, lat: 0, lng: 0, mainTownRow: -1 }));
  for (let row = 0; row < weights.length; row++) {
    const sum = sums[stateIndexes[row]];
    sum.weight += weights[row];
    sum.lat += towns.lats[row] * weights[row];
    sum.lng += towns.lngs[row] * weights[row];
    if (sum.mainTownRow === -1 || weights[row] > weights[sum.mainTownRow]) sum.mainTownRow = row;
  }
  const names = states.filter((_, index) => sums[index].weight > 0);
  const centres = sums
    .filter(({ weight }) => weight > 0)
    .map(({ weight, lat, lng, mainTownRow }) =>
      weights[mainTownRow] >= weight * MIN_CITY_STATE_SHARE
        ? getPosition(towns, mainTownRow)
        : { lat: lat / weight, lng: lng / weight },
    );
  const positions = { lats: centres.map(({ lat }) => lat), lngs: centres.map(({ lng }) => lng) };
  return {
    ...positions,
    names,
    weights: names.map(() => STATE_WEIGHT),
    getState: () => '',
    getPlace: (row) => ({
      id: `state:${names[row]}`,
      kind: 'state',
      name: names[row],
      city: '',
      state: '',
      ...getPosition(positions, row),
    }),
  };
}
