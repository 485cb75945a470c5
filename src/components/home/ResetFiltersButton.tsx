import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_GRADES } from '../../domain/filter';
import { useStoreValue } from '../../hooks/useAppContext';
import { useIsFilterActive } from '../../hooks/useIsFilterActive';
import { Button } from '../ui/Button';

/** The next step after an empty result: reset an active filter, or else clear the query. */
export function ResetFiltersButton(): ReactElement {
  const { t } = useTranslation();
  const isFilterActive = useIsFilterActive();
  const applyFilter = useStoreValue('filter', (state) => state.applyFilter);
  const setQuery = useStoreValue('filter', (state) => state.setQuery);
  if (!isFilterActive) {
    return <Button variant="tonal" label={t('search.showAll')} onPress={() => setQuery('')} />;
  }
  return (
    <Button
      variant="tonal"
      label={t('filter.resetAll')}
      onPress={() => applyFilter({ grades: [...DEFAULT_GRADES], hideLow: false })}
    />
  );
}
