import { useMemo } from 'react';

import { findMatchingProduct } from '../domain/filter';
import type { Product, Station } from '../domain/station';
import { useStoreValue } from './useAppContext';

export interface CardMatch {
  station: Station;
  product: Product;
}

/** The stations among `stationIds` that still exist and pass the grade and confidence filter. */
export function useCardMatches(stationIds: string[] | undefined): CardMatch[] {
  const index = useStoreValue('stationIndex', (state) => state.index);
  const grades = useStoreValue('filter', (state) => state.grades);
  const hideLow = useStoreValue('filter', (state) => state.hideLow);
  const today = useStoreValue('clock', (state) => state.today);
  return useMemo(
    () =>
      (stationIds ?? []).flatMap((stationId) => {
        const station = index.getStation(stationId);
        const product = station && findMatchingProduct(station, { grades, hideLow }, today);
        return station && product ? [{ station, product }] : [];
      }),
    [stationIds, index, grades, hideLow, today],
  );
}
