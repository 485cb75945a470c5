import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StationMatch } from '../../domain/stationIndex/stationIndex';
import { useStoreValue } from '../../hooks/useAppContext';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useEmptyReason } from '../../hooks/useEmptyReason';
import { useOrigin } from '../../hooks/useOrigin';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { joinPhrases } from '../../i18n/format';
import { NEAR_ME_BUTTON_HEIGHT } from '../../theme/dimensions';
import { StationLink } from '../station/StationLink';
import { StationSummary } from '../station/StationSummary';
import { List } from '../ui/List';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import type { SearchResultProps } from './MapSearchPanel';

import { ResetFiltersButton } from './ResetFiltersButton';
import { SearchSuggestions } from './SearchSuggestions';

const PAGE_SIZE = 30;

export function StationList({ selection, query, onSelectPlace }: SearchResultProps): ReactElement {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const origin = useOrigin();
  const listRef = useRef<FlashListRef<StationMatch>>(null);

  // New criteria return to the first page. New data or a new position keep the scroll offset.
  const filterKey = useStoreValue('filter', ({ grades, hideLow }) => `${grades.join()}|${hideLow}`);
  const placeId = useStoreValue('origin', (state) => state.place?.id);
  const criteriaKey = `${filterKey}|${placeId}|${query}`;
  const [paging, setPaging] = useState({ criteriaKey, limit: PAGE_SIZE });
  const limit = paging.criteriaKey === criteriaKey ? paging.limit : PAGE_SIZE;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  const matches = useMemo(() => selection.listStations(origin, limit), [selection, origin, limit]);

  const header = (
    <View className="gap-2 py-2">
      <SearchSuggestions query={query} placeLimit={1} onSelectPlace={onSelectPlace} />
      <Text variant="secondary" color="muted" className="px-1">
        {joinPhrases(
          t('stations.count', { count: selection.count }),
          t(origin ? 'stations.byDistance' : 'stations.byName'),
        )}
      </Text>
    </View>
  );

  return (
    <List
      ref={listRef}
      data={matches}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item }) => <StationRow match={item} />}
      bottomInset={clearance + NEAR_ME_BUTTON_HEIGHT}
      onEndReached={() => {
        if (limit < selection.count) setPaging({ criteriaKey, limit: limit + PAGE_SIZE });
      }}
      onEndReachedThreshold={2}
      ListHeaderComponent={selection.count > 0 ? header : null}
      ListEmptyComponent={<EmptyMessage query={query} onSelectPlace={onSelectPlace} />}
    />
  );
}

function StationRow({ match: { station, product } }: { match: StationMatch }): ReactElement {
  const distanceLabel = useDistanceLabel(station);
  return (
    <StationLink stationId={station.id} className="mb-2.5 rounded-card bg-surface p-4">
      <StationSummary station={station} product={product} distanceLabel={distanceLabel} />
    </StationLink>
  );
}

function EmptyMessage(props: Omit<SearchResultProps, 'selection'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage icon={SearchX} title={t('stations.empty')} detail={useEmptyReason()}>
      <SearchSuggestions {...props} placeLimit={3} />
      <ResetFiltersButton />
    </StatusMessage>
  );
}
