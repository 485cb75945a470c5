import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { type Trip, useTripPlan } from '../../hooks/useTripPlan';
import { E20Prompt } from '../e20/E20Prompt';
import { GradeChips } from '../home/GradeChips';
import { NoDataMessage } from '../station/NoDataMessage';
import { OfflineBanner } from '../station/OfflineBanner';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { TabPage } from '../ui/TabPage';
import { TimelineEnd, TimelinePump, TimelineStart } from './Timeline';
import { TripForm } from './TripForm';
import { TripSummary } from './TripSummary';

export function TripScreen(): ReactElement {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const hasFeed = useStoreValue('feed', (state) => state.status === 'ready');
  const hasWaypoint = useStoreValue('trip', (state) => Boolean(state.start ?? state.destination));
  const clearTrip = useStoreValue('trip', (state) => state.clearTrip);
  const plannedTrip = useTripPlan();
  const trip = hasFeed ? plannedTrip : null;

  return (
    <TabPage
      title={t('tabs.trip')}
      action={hasWaypoint && <Button variant="plain" label={t('trip.clear')} onPress={clearTrip} />}
    >
      <List
        data={trip?.plan.pumps ?? []}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <TimelinePump pump={item} />}
        bottomInset={clearance}
        ListHeaderComponent={<TripHeader trip={trip} />}
        ListFooterComponent={trip && <TimelineEnd trip={trip} />}
      />
    </TabPage>
  );
}

function TripHeader({ trip }: { trip: Trip | null }): ReactElement {
  const { t } = useTranslation();
  const status = useStoreValue('feed', (state) => state.status);
  if (status === 'loading') return <Skeleton label={t('feed.loading')} />;
  if (status === 'unavailable') return <NoDataMessage />;
  return (
    <View className="gap-2 pt-1">
      <OfflineBanner />
      <TripForm />
      <View className="-mx-4 -my-1">
        <GradeChips />
      </View>
      <E20Prompt />
      {trip ? (
        <>
          <TripSummary plan={trip.plan} />
          <TimelineStart trip={trip} />
        </>
      ) : (
        <StatusMessage icon={Route} title={t('trip.empty')} detail={t('trip.emptyDetail')} />
      )}
    </View>
  );
}
