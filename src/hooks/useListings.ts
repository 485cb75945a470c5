import { useMemo } from 'react';

import { findMatchingProduct } from '../domain/filter';
import type { StationListing } from '../domain/markers/pinnedStations';
import { useStoreValue } from './useAppContext';

/**
 * The stations among `stationIds` that exist and pass the grade and confidence filter. With
 * `keepsUnmatched`, one that does not pass is listed with its best product.
 */
export function useListings(stationIds: string[], keepsUnmatched = false): StationListing[] {
  const index = useStoreValue('stationIndex', (state) => state.index);
  const grades = useStoreValue('filter', (state) => state.grades);
  const hideLow = useStoreValue('filter', (state) => state.hideLow);
  const today = useStoreValue('clock', (state) => state.today);
  return useMemo(
    () =>
      stationIds.flatMap((stationId) => {
        const station = index.getStation(stationId);
        if (!station) return [];
        const product = findMatchingProduct(station, { grades, hideLow }, today);
        return product || keepsUnmatched
          ? [{ station, product: product ?? station.products[0] }]
          : [];
      }),
    [stationIds, keepsUnmatched, index, grades, hideLow, today],
  );
}
