import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useEmptyReason } from '../../hooks/useEmptyReason';
import { useOrigin } from '../../hooks/useOrigin';
import { joinPhrases } from '../../i18n/format';
import { FindButton } from '../find/FindButton';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import type { SearchResultProps } from './MapSearchPanel';
import { ResetFiltersButton } from './ResetFiltersButton';
import { SearchSuggestions } from './SearchSuggestions';
import { StationList } from './StationList';

interface Props extends SearchResultProps {
  bottomInset: number;
}

/** The list, with the search's suggestions, count and empty message. */
export function SearchResultList({ selection, bottomInset, ...searchProps }: Props): ReactElement {
  const { t } = useTranslation();
  const origin = useOrigin();
  const filterKey = useStoreValue('filter', ({ grades, hideLow }) => `${grades.join()}|${hideLow}`);
  const placeId = useStoreValue('origin', (state) => state.place?.id);

  const header = (
    <View className="gap-2 py-2">
      <SearchSuggestions {...searchProps} placeLimit={1} />
      <Text variant="secondary" color="muted" className="px-1">
        {joinPhrases(
          t('stations.count', { count: selection.count }),
          t(origin ? 'stations.byDistance' : 'stations.byName'),
        )}
      </Text>
    </View>
  );

  return (
    <StationList
      selection={selection}
      criteriaKey={`${filterKey}|${placeId}|${searchProps.query}`}
      bottomInset={bottomInset}
      header={header}
      emptyMessage={<EmptyMessage {...searchProps} />}
    />
  );
}

function EmptyMessage(props: Omit<SearchResultProps, 'selection'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage icon={SearchX} title={t('stations.empty')} detail={useEmptyReason()}>
      <SearchSuggestions {...props} placeLimit={3} />
      <ResetFiltersButton />
      <FindButton />
    </StatusMessage>
  );
}
