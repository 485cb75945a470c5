import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DetourPump, ItineraryItem } from '../../domain/trip/tripPlan';
import { useStoreValue } from '../../hooks/useAppContext';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { isRouteTrip, type Trip, useTrip } from '../../hooks/useTrip';
import { getExtraDistanceLabel } from '../../i18n/tripLabels';
import { NoDataMessage } from '../station/NoDataMessage';
import { OfflineBanner } from '../station/OfflineBanner';
import { List } from '../ui/List';
import { RemovalGuard } from '../ui/RemovalGuard';
import { Skeleton } from '../ui/Skeleton';
import { TabPage } from '../ui/TabPage';
import { ItineraryRow } from './ItineraryRow';
import { PlanFooter } from './PlanFooter';
import { PumpCard } from './PumpCard';
import { SavedTrips } from './SavedTrips';
import { TripActions } from './TripActions';
import { TripForm } from './TripForm';
import { TripOutcome } from './TripOutcome';
import { TripSummary } from './TripSummary';

type Row = ItineraryItem | DetourPump;

function listRows(trip: Trip): Row[] {
  if (trip.status !== 'planned') return [];
  const { plan } = trip;
  if (plan.kind === 'route') return plan.itinerary;
  return plan.kind === 'short' ? plan.pumps : [];
}

export function TripScreen(): ReactElement {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const trip = useTrip();
  const { start, vias, destination } = useStoreValue('trip', (state) => state.draft);
  const listRef = useRef<FlashListRef<Row>>(null);

  // A saved trip opens on its verdict, wherever the previous trip was scrolled to.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [start, destination]);

  function renderRow(row: Row): ReactElement | null {
    if ('extraKm' in row) {
      return <PumpCard pump={row} distanceLabel={getExtraDistanceLabel(row.extraKm, t)} />;
    }
    return isRouteTrip(trip) ? <ItineraryRow item={row} trip={trip} /> : null;
  }

  return (
    <TabPage title={t('tabs.trip')} action={<TripActions trip={trip} />}>
      <RemovalGuard itemCount={vias.length}>
        <List
          ref={listRef}
          data={listRows(trip)}
          getItemType={(row) => ('extraKm' in row ? 'pump' : row.kind)}
          renderItem={({ item }) => renderRow(item)}
          bottomInset={clearance}
          ListHeaderComponent={<TripHeader trip={trip} />}
          ListFooterComponent={isRouteTrip(trip) ? <PlanFooter plan={trip.plan} /> : null}
        />
      </RemovalGuard>
    </TabPage>
  );
}

function TripHeader({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const feedStatus = useStoreValue('feed', (state) => state.status);
  const [isEditing, setEditing] = useState(false);
  if (feedStatus === 'loading') return <Skeleton label={t('feed.loading')} />;
  if (feedStatus === 'unavailable') return <NoDataMessage />;
  const isIncomplete = trip.status === 'incomplete';
  return (
    <View className="gap-2.5 pb-2.5 pt-1">
      <OfflineBanner />
      {isEditing || isIncomplete ? (
        <TripForm onClose={() => setEditing(false)} />
      ) : (
        <TripSummary onEdit={() => setEditing(true)} />
      )}
      {isIncomplete && <SavedTrips />}
      <TripOutcome trip={trip} />
    </View>
  );
}
