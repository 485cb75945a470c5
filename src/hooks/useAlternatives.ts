import { useMemo } from 'react';

import type { Product, Station } from '../domain/station';
import type { StationMatch } from '../domain/stationIndex/stationIndex';
import { useStationSelection } from './useStationSelection';

const ALTERNATIVE_COUNT = 2;

/** The other stations nearest to `station` that list the grade of `product`, under any brand. */
export function useAlternatives(
  station: Station,
  { grade }: Product,
  count = ALTERNATIVE_COUNT,
): StationMatch[] {
  const grades = useMemo(() => [grade], [grade]);
  const selection = useStationSelection({ grades, query: '' });
  return useMemo(
    () =>
      selection
        .listStations(station, count + 1)
        .filter((match) => match.station.id !== station.id)
        .slice(0, count),
    [selection, station, count],
  );
}
