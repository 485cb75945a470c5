import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../domain/search/places';
import type { Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { isPlace, useOrigin } from '../../hooks/useOrigin';
import { usePickerSearch } from '../../hooks/usePickerSearch';
import { SCREEN_MARGIN } from '../../theme/dimensions';
import { E20OfferCard } from '../e20/E20OfferCard';
import { PlaceRow } from '../search/PlaceRow';
import { PlacesStatus } from '../search/PlacesStatus';
import { BrandTile } from '../station/BrandTile';
import { NoDataMessage } from '../station/NoDataMessage';
import { StationHeading } from '../station/StationHeading';
import { List } from '../ui/List';
import { PageFrame, PageTitle } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { NearbyOption } from './NearbyOption';

const RESULT_COUNT = 50;

/** Picks the station of a find, among those of every grade, nearest first. */
export function FindStationScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const params = useLocalSearchParams<{ query?: string }>();
  const search = usePickerSearch(params.query ?? '');
  const { query, selection, place, suggestions } = search;
  const defaultOrigin = useOrigin();
  const origin = place ?? defaultOrigin;
  const e20Status = useStoreValue('e20', (state) => state.status);
  const loadE20 = useStoreValue('e20', (state) => state.load);
  useEffect(() => void loadE20(), [loadE20]);

  const feedStatus = useStoreValue('feed', (state) => state.status);
  const isLoading = feedStatus === 'loading' || e20Status === 'stored' || e20Status === 'loading';
  const matches = useMemo(() => selection.listStations(origin, RESULT_COUNT), [selection, origin]);

  function renderEmptyState(): ReactElement {
    if (isLoading) return <Skeleton label={t('feed.loading')} />;
    if (feedStatus === 'unavailable') return <NoDataMessage />;
    const detail = t(e20Status === 'absent' ? 'find.noMatchDownload' : 'find.noMatchDetail');
    return <StatusMessage icon={SearchX} title={t('find.noMatch')} detail={detail} />;
  }

  return (
    <PageFrame
      actions={
        <SearchField
          label={t('search.label')}
          query={query}
          onQueryChange={search.editQuery}
          onSubmit={search.submit}
        />
      }
    >
      <List
        automaticallyAdjustKeyboardInsets
        data={isLoading ? [] : matches}
        keyExtractor={({ station }) => station.id}
        renderItem={({ item }) => <StationOption station={item.station} place={place} />}
        bottomInset={insets.bottom + SCREEN_MARGIN}
        ListHeaderComponent={
          <View className="gap-4 pb-4 pt-1">
            <PageTitle title={t('find.pickerTitle')} subtitle={t('find.pickerIntro')} />
            {query !== '' && <PlacesStatus />}
            {suggestions.length > 0 && (
              <Section>
                {suggestions.map((suggestion) => (
                  <PlaceRow key={suggestion.id} place={suggestion} onSelect={search.choosePlace} />
                ))}
              </Section>
            )}
            {e20Status === 'absent' && <E20OfferCard title={t('find.downloadTitle')} />}
            {query === '' && (!origin || isPlace(origin)) && <NearbyOption />}
            {origin && isPlace(origin) && matches.length > 0 && (
              <Text variant="secondary" color="muted" className="px-1">
                {t('search.distancesFrom', { place: origin.name })}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </PageFrame>
  );
}

interface OptionProps {
  station: Station;
  place: Place | null;
}

const StationOption = memo(function StationOption({ station, place }: OptionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => router.replace({ pathname: '/find/[id]', params: { id: station.id } })}
      className="mb-2 flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70"
    >
      <BrandTile brand={station.brand} />
      <View className="flex-1">
        <StationHeading station={station} distanceLabel={useDistanceLabel(station, place)} />
      </View>
    </Pressable>
  );
});
