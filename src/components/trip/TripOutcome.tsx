import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShortTripPlan, TripFuel } from '../../domain/trip/tripPlan';
import { useStoreValue } from '../../hooks/useAppContext';
import type { PlannedTrip, Trip } from '../../hooks/useTrip';
import { formatDistance } from '../../i18n/format';
import { getWaypointName } from '../../i18n/tripLabels';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { UserPositionOption } from './UserPositionOption';
import { VerdictCard } from './VerdictCard';

const FAILURE_ICONS = { offline: WifiOff, failed: CloudOff, absent: RouteOff };

/** The verdict on the trip, or the reason why there is none. */
export function TripOutcome({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  switch (trip.status) {
    case 'incomplete':
      return <StatusMessage icon={Route} title={t('trip.empty')} detail={t('trip.emptyDetail')} />;
    case 'needsPosition':
      return (
        <>
          <StatusMessage
            icon={LocateFixed}
            title={t('trip.needsPosition')}
            detail={t('trip.needsPositionDetail')}
          />
          <UserPositionOption />
        </>
      );
    case 'planning':
      return <Skeleton label={t('trip.planning')} />;
    case 'failed':
      return (
        <StatusMessage icon={RouteOff} title={t('trip.failed')} detail={t('trip.failedDetail')} />
      );
    case 'planned':
      return <PlanOutcome trip={trip} />;
  }
}

function PlanOutcome({ trip }: { trip: PlannedTrip }): ReactElement {
  const { t } = useTranslation();
  const { plan, request, waypoints } = trip;
  switch (plan.kind) {
    case 'route':
      return <VerdictCard trip={{ ...trip, plan }} />;
    case 'short':
      return <ShortTripNote plan={plan} fuel={request.fuel} />;
    case 'noRoadData':
      return <MissingRoads />;
    case 'noRoad':
      return (
        <StatusMessage
          icon={RouteOff}
          title={t('trip.noRoad', { place: getWaypointName(waypoints[plan.waypointIndex], t) })}
          detail={t('trip.noRoadDetail')}
        />
      );
  }
}

function ShortTripNote({ plan, fuel }: { plan: ShortTripPlan; fuel: TripFuel }): ReactElement {
  const { t } = useTranslation();
  if (plan.pumps.length === 0) {
    const title = t('trip.short.none', { kind: t(`trip.pumpKind.${fuel}`) });
    return <StatusMessage icon={Route} title={title} detail={t('trip.short.noneDetail')} />;
  }
  return (
    <View className="gap-0.5 px-1 pt-2">
      <Text role="heading" variant="name">
        {t('trip.short.title')}
      </Text>
      <Text variant="secondary" color="muted">
        {t('trip.short.detail', { distance: formatDistance(plan.straightKm, t) })}
      </Text>
    </View>
  );
}

function MissingRoads(): ReactElement {
  const { t } = useTranslation();
  const { status, load } = useStoreValue('roads', (state) => state);
  if (status === 'ready') return <Skeleton label={t('trip.planning')} />;
  if (status === 'idle' || status === 'loading') {
    return <Skeleton label={t('trip.roads.loading')} />;
  }
  return (
    <StatusMessage
      icon={FAILURE_ICONS[status]}
      title={t(`trip.roads.${status}.title`)}
      detail={t(`trip.roads.${status}.detail`)}
    >
      <Button label={t('common.retry')} onPress={() => void load()} />
    </StatusMessage>
  );
}
