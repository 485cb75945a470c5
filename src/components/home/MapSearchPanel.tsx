import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Place } from '../../domain/search/places';
import type { StationSelection } from '../../domain/stationIndex/stationIndex';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEmptyReason } from '../../hooks/useEmptyReason';
import { FLOATING_SHADOW } from '../../theme/dimensions';
import { FindButton } from '../find/FindButton';
import { Text } from '../ui/Text';
import { ResetFiltersButton } from './ResetFiltersButton';
import { SearchSuggestions } from './SearchSuggestions';

export interface SearchResultProps {
  selection: StationSelection;
  query: string;
  onSelectPlace(place: Place): void;
}

/** Floats over the map with the empty message and the search suggestions. */
export function MapSearchPanel({
  selection,
  query,
  onSelectPlace,
}: SearchResultProps): ReactElement {
  const isEmpty = selection.count === 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="mx-4 mt-1 max-h-[50%] grow-0 rounded-card bg-surface"
      style={FLOATING_SHADOW}
    >
      {isEmpty && <EmptyMessage hasQuery={query !== ''} />}
      <SearchSuggestions query={query} placeLimit={isEmpty ? 3 : 1} onSelectPlace={onSelectPlace} />
      {isEmpty && <FindButton />}
    </ScrollView>
  );
}

function EmptyMessage({ hasQuery }: { hasQuery: boolean }): ReactElement {
  const { t } = useTranslation();
  const reason = useEmptyReason();
  useAnnouncement(t('stations.empty'));
  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="emphasis">{t('stations.empty')}</Text>
      {reason && (
        <Text variant="secondary" color="muted">
          {reason}
        </Text>
      )}
      {!hasQuery && <ResetFiltersButton />}
    </View>
  );
}
