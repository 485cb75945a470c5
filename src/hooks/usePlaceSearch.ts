import { useEffect, useMemo } from 'react';

import type { Place } from '../domain/search/places';
import { useStoreValue } from './useAppContext';

/** Towns and PIN codes that match `query`. The places file is read on the first keystroke. */
export function usePlaceSearch(query: string, limit: number): Place[] {
  const index = useStoreValue('places', (state) => state.value);
  const load = useStoreValue('places', (state) => state.load);
  const hasQuery = query !== '';
  useEffect(() => {
    if (hasQuery) void load();
  }, [hasQuery, load]);
  return useMemo(() => index?.search(query, limit) ?? [], [index, query, limit]);
}
