import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFuelCategory } from '../../domain/grade';
import type { TripPump } from '../../domain/trip/trip';
import { useStationActions } from '../../hooks/useStationActions';
import type { Trip } from '../../hooks/useTripPlan';
import { formatDistance } from '../../i18n/format';
import { getWaypointLabel } from '../../i18n/labels';
import type { Waypoint } from '../../domain/trip/waypoint';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { StationLink } from '../station/StationLink';
import { StationSummary } from '../station/StationSummary';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function TimelineStart({ trip }: { trip: Trip }): ReactElement {
  return (
    <View className="pt-2">
      <Terminus icon={CircleDot} waypoint={trip.waypoints[0]} />
    </View>
  );
}

export function TimelineEnd({ trip: { plan, waypoints } }: { trip: Trip }): ReactElement {
  return (
    <>
      <Gap gapKm={plan.finalGapKm} exceedsRange={plan.finalGapExceedsRange} />
      <Terminus icon={MapPin} waypoint={waypoints[waypoints.length - 1]} />
    </>
  );
}

export function TimelinePump({ pump }: { pump: TripPump }): ReactElement {
  const { t } = useTranslation();
  const { station, product } = pump;
  const { openDirections } = useStationActions(station);
  const { fill } = CATEGORY_STYLES[getFuelCategory(product.grade)];
  return (
    <>
      <Gap gapKm={pump.gapKm} exceedsRange={pump.exceedsRange} />
      <View className="flex-row gap-2">
        <Rail>
          <View className={`absolute top-5 h-4 w-4 rounded-full border-2 border-canvas ${fill}`} />
        </Rail>
        <View className="flex-1 gap-1 rounded-card bg-surface px-4 pb-3 pt-4">
          <StationLink stationId={station.id}>
            <StationSummary station={station} product={product} distanceLabel={null} />
          </StationLink>
          <View className="flex-row items-center gap-2">
            <Text variant="caption" className="flex-1">
              {t('trip.pumpPosition', {
                along: formatDistance(pump.routeKm, t),
                offset: formatDistance(pump.offsetKm, t),
              })}
            </Text>
            <IconButton
              variant="tonal"
              icon={Navigation}
              color="accent"
              label={t('trip.directionsTo', { name: station.name })}
              onPress={openDirections}
            />
          </View>
        </View>
      </View>
    </>
  );
}

function Terminus({ icon, waypoint }: { icon: LucideIcon; waypoint: Waypoint }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} color="accent" />
      <Text variant="name" className="flex-1">
        {getWaypointLabel(waypoint, t)}
      </Text>
    </View>
  );
}

function Gap({ gapKm, exceedsRange }: { gapKm: number; exceedsRange: boolean }): ReactElement {
  const { t } = useTranslation();
  const distance = formatDistance(gapKm, t);
  return (
    <View className="flex-row gap-2">
      <Rail isHighlighted={exceedsRange} />
      {exceedsRange ? (
        <View className="my-3 flex-1 flex-row items-center gap-2 rounded-button bg-warning-tint p-3">
          <Icon icon={TriangleAlert} color="warning" size={16} />
          <Text variant="emphasis" color="warning" className="flex-1">
            {t('trip.longGap', { distance })}
          </Text>
        </View>
      ) : (
        <Text variant="caption" color="muted" className="flex-1 px-1 py-2.5">
          {t('trip.gap', { distance })}
        </Text>
      )}
    </View>
  );
}

interface RailProps {
  isHighlighted?: boolean;
  children?: ReactNode;
}

function Rail({ isHighlighted, children }: RailProps): ReactElement {
  return (
    <View className="w-5 items-center">
      <View className={`flex-1 ${isHighlighted ? 'w-1 bg-warning' : 'w-0.5 bg-border'}`} />
      {children}
    </View>
  );
}
