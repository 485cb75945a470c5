import { useMemo } from 'react';

import { FILTER_GRADES, type FilterGrade, findMatchingProduct } from '../domain/filter';
import { useStoreValue } from './useAppContext';

/** The filter grades that no station in the main feed lists. */
export function useUnlistedGrades(): FilterGrade[] {
  const stations = useStoreValue('feed', (state) => state.stations);
  const today = useStoreValue('clock', (state) => state.today);
  return useMemo(
    () =>
      FILTER_GRADES.filter((grade) => {
        const filter = { grades: [grade], hideLow: false };
        return !stations.some((station) => findMatchingProduct(station, filter, today));
      }),
    [stations, today],
  );
}
