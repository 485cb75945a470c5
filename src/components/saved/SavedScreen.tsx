import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { isPlace, useOrigin } from '../../hooks/useOrigin';
import { useStationLookup } from '../../hooks/useStationLookup';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { NoDataMessage } from '../station/NoDataMessage';
import { OfflineBanner } from '../station/OfflineBanner';
import { SavedTrips } from '../trip/SavedTrips';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { RemovalGuard } from '../ui/RemovalGuard';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { TabPage } from '../ui/TabPage';
import { Text } from '../ui/Text';
import { SavedCard } from './SavedCard';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const savedStations = useStoreValue('saved', (state) => state.stations);
  const hasFeed = useStoreValue('feed', (state) => state.status === 'ready');
  const { stations, isLoading } = useStationLookup(savedStations.map(({ id }) => id));

  // Without the feed, every saved station would wrongly read as no longer listed.
  const canShowCards = hasFeed && !isLoading;
  const entries = savedStations.map((saved, index) => ({ saved, station: stations[index] }));

  function renderEmptyState(): ReactElement {
    if (isLoading) return <Skeleton label={t('feed.loading')} />;
    if (savedStations.length > 0) return <NoDataMessage />;
    return (
      <StatusMessage icon={Bookmark} title={t('saved.empty')} detail={t('saved.emptyDetail')}>
        <Button label={t('common.findStations')} onPress={() => router.navigate('/')} />
      </StatusMessage>
    );
  }

  return (
    <TabPage title={t('tabs.saved')}>
      <RemovalGuard itemCount={savedStations.length}>
        <List
          data={canShowCards ? entries : []}
          keyExtractor={({ saved }) => saved.id}
          renderItem={({ item }) => <SavedCard {...item} />}
          bottomInset={clearance}
          ListHeaderComponent={
            <View className="gap-2 pb-2">
              <OfflineBanner />
              <SavedTrips />
              {canShowCards && stations.some(Boolean) && <OriginNote />}
            </View>
          }
          ListEmptyComponent={renderEmptyState()}
        />
      </RemovalGuard>
    </TabPage>
  );
}

/** Says where the cards' distances are measured from. */
function OriginNote(): ReactElement | null {
  const { t } = useTranslation();
  const origin = useOrigin();
  if (!origin) return null;
  return (
    <Text variant="secondary" color="muted" className="px-1">
      {isPlace(origin) ? t('saved.fromPlace', { place: origin.name }) : t('saved.fromUser')}
    </Text>
  );
}
