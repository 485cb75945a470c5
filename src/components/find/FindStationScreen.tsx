import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FILTER_GRADES } from '../../domain/filter';
import type { Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { isPlace, useOrigin } from '../../hooks/useOrigin';
import { useStationSelection } from '../../hooks/useStationSelection';
import { SCREEN_MARGIN } from '../../theme/dimensions';
import { E20OfferCard } from '../e20/E20OfferCard';
import { BrandTile } from '../station/BrandTile';
import { NoDataMessage } from '../station/NoDataMessage';
import { StationHeading } from '../station/StationHeading';
import { List } from '../ui/List';
import { PageFrame, PageTitle } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { NearbyOption } from './NearbyOption';

const ALL_GRADES = [...FILTER_GRADES];
const RESULT_COUNT = 50;

/** Picks the station of a find, among those of every grade, nearest first. */
export function FindStationScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const origin = useOrigin();
  const params = useLocalSearchParams<{ query?: string }>();
  const [query, setQuery] = useState(params.query ?? '');
  const e20Status = useStoreValue('e20', (state) => state.status);
  const loadE20 = useStoreValue('e20', (state) => state.load);
  useEffect(() => void loadE20(), [loadE20]);

  const feedStatus = useStoreValue('feed', (state) => state.status);
  const isLoading = feedStatus === 'loading' || e20Status === 'stored' || e20Status === 'loading';
  const selection = useStationSelection({
    grades: ALL_GRADES,
    hideLow: false,
    query: useDeferredValue(query),
  });
  const matches = useMemo(() => selection.listStations(origin, RESULT_COUNT), [selection, origin]);

  function renderEmptyState(): ReactElement {
    if (isLoading) return <Skeleton label={t('feed.loading')} />;
    if (feedStatus === 'unavailable') return <NoDataMessage />;
    const detail = t(e20Status === 'absent' ? 'find.noMatchDownload' : 'find.noMatchDetail');
    return <StatusMessage icon={SearchX} title={t('find.noMatch')} detail={detail} />;
  }

  return (
    <PageFrame
      actions={<SearchField label={t('find.search')} query={query} onQueryChange={setQuery} />}
    >
      <List
        automaticallyAdjustKeyboardInsets
        data={isLoading ? [] : matches}
        keyExtractor={({ station }) => station.id}
        renderItem={({ item }) => <StationOption station={item.station} />}
        bottomInset={insets.bottom + SCREEN_MARGIN}
        ListHeaderComponent={
          <View className="gap-4 pb-4 pt-1">
            <PageTitle title={t('find.pickerTitle')} subtitle={t('find.pickerIntro')} />
            {e20Status === 'absent' && <E20OfferCard title={t('find.downloadTitle')} />}
            {query === '' && (!origin || isPlace(origin)) && <NearbyOption />}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </PageFrame>
  );
}

const StationOption = memo(function StationOption({ station }: { station: Station }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => router.replace({ pathname: '/find/[id]', params: { id: station.id } })}
      className="mb-2 flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70"
    >
      <BrandTile brand={station.brand} />
      <View className="flex-1">
        <StationHeading station={station} distanceLabel={useDistanceLabel(station)} />
      </View>
    </Pressable>
  );
});
