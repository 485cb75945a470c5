import { useTranslation } from 'react-i18next';

import { useStoreValue } from './useAppContext';
import { useUnlistedGrades } from './useUnlistedGrades';

/** Explains an empty result when the filter itself, not the query, is a likely cause. */
export function useEmptyReason(): string | undefined {
  const { t } = useTranslation();
  const grades = useStoreValue('filter', (state) => state.grades);
  const hideLow = useStoreValue('filter', (state) => state.hideLow);
  const unlistedGrades = useUnlistedGrades();
  if (grades.every((grade) => unlistedGrades.includes(grade))) {
    return t('stations.unlistedGrades', { grades: grades.join(', ') });
  }
  return hideLow ? t('stations.lowHidden') : undefined;
}
