import { useMemo } from 'react';

import type { FilterState } from '../domain/filter';
import { getTermText } from '../domain/search/searchQuery';
import type { StationSelection } from '../domain/stationIndex/stationIndex';
import { useStoreValue } from './useAppContext';

/** The stations that pass the user's filter, with the fields in `overrides` replaced. */
export function useStationSelection(overrides: Partial<FilterState>): StationSelection {
  const index = useStoreValue('stationIndex', (state) => state.index);
  const today = useStoreValue('clock', (state) => state.today);
  const grades = useStoreValue('filter', (state) => overrides.grades ?? state.grades);
  const hideLow = useStoreValue('filter', (state) => overrides.hideLow ?? state.hideLow);
  // The words that name the origin select no station.
  const hasPlace = useStoreValue('origin', (state) => state.place !== null);
  const query = useStoreValue(
    'filter',
    (state) => overrides.query ?? (hasPlace ? getTermText(state.query) : state.query),
  );
  return useMemo(
    () => index.select({ grades, hideLow, query }, today),
    [index, grades, hideLow, query, today],
  );
}
