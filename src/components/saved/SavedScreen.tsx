import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useStationLookup } from '../../hooks/useStationLookup';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { NoDataMessage } from '../station/NoDataMessage';
import { OfflineBanner } from '../station/OfflineBanner';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { TabPage } from '../ui/TabPage';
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
      <List
        data={canShowCards ? entries : []}
        keyExtractor={({ saved }) => saved.id}
        renderItem={({ item }) => <SavedCard {...item} />}
        bottomInset={clearance}
        ListHeaderComponent={
          <View className="pb-2">
            <OfflineBanner />
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </TabPage>
  );
}
