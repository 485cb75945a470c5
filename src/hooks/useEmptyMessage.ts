import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_GRADES, toggleGrade } from '../domain/filter';
import { findEmptyCause } from '../domain/search/emptyCause';
import { isEmptyQuery, parseQuery } from '../domain/search/searchQuery';
import { useStoreValue } from './useAppContext';
import { useUnlistedGrades } from './useUnlistedGrades';

interface EmptyMessage {
  title: string;
  detail?: string;
  actions: { label: string; onPress(): void }[];
}

/** Why no station matches `query` and the filter, and the ways out. Null while `query` may name a place that is not loaded. */
export function useEmptyMessage(query: string, onClearQuery: () => void): EmptyMessage | null {
  const { t } = useTranslation();
  const stations = useStoreValue('stationIndex', (state) => state.index);
  const today = useStoreValue('clock', (state) => state.today);
  const { grades, hideLow, applyFilter, setGrades } = useStoreValue('filter', (state) => state);
  const e20Status = useStoreValue('e20', (state) => state.status);
  const loadE20 = useStoreValue('e20', (state) => state.load);
  const arePlacesReady = useStoreValue('places', (state) => state.status === 'ready');
  const unlistedGrades = useUnlistedGrades();
  const cause = useMemo(
    () => findEmptyCause(stations, { grades, hideLow, query }, today),
    [stations, grades, hideLow, query, today],
  );
  // Stored E20 data may hold the match.
  useEffect(() => {
    if (cause === 'noMatch') void loadE20();
  }, [cause, loadE20]);

  const parsedQuery = parseQuery(query);
  const hasQuery = !isEmptyQuery(parsedQuery);
  const resetFilter = {
    label: t('filter.resetAll'),
    onPress: () => applyFilter({ grades: [...DEFAULT_GRADES], hideLow: false }),
  };
  const selectE20 = {
    label: t('search.selectE20'),
    onPress: () => setGrades(toggleGrade(grades, 'E20')),
  };
  const clearQuery = { label: t('search.showAll'), onPress: onClearQuery };
  const title = t('stations.empty');

  const searchedGrades = parsedQuery.grade ? [parsedQuery.grade] : grades;
  if (searchedGrades.every((grade) => unlistedGrades.includes(grade))) {
    const detail = t('stations.unlistedGrades', { grades: searchedGrades.join(', ') });
    return { title, detail, actions: [parsedQuery.grade ? clearQuery : resetFilter] };
  }
  switch (cause) {
    case 'lowHidden': {
      const showLow = {
        label: t('search.showLow'),
        onPress: () => applyFilter({ grades, hideLow: false }),
      };
      return { title, detail: t('stations.lowHidden'), actions: [showLow] };
    }
    case 'otherGrades':
      return { title, detail: t('search.otherGrades'), actions: [resetFilter] };
    case 'onlyE20':
      return { title: t('search.onlyE20'), actions: [selectE20] };
    case 'noMatch':
      if (!arePlacesReady && parsedQuery.words.length > 0) return null;
      return e20Status === 'ready' || grades.includes('E20') || parsedQuery.grade
        ? { title, actions: [hasQuery ? clearQuery : resetFilter] }
        : { title, detail: t('search.e20NotSearched'), actions: [selectE20, clearQuery] };
  }
}
