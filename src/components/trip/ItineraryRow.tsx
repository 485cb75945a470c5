import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItineraryItem, TripLeg, ItineraryWaypoint } from '../../domain/trip/tripPlan';
import type { RouteTrip } from '../../hooks/useTrip';
import { formatDistance, joinPhrases } from '../../i18n/format';
import { getLegWarning, getWaypointName } from '../../i18n/tripLabels';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StopCard } from './StopCard';
import { StopNumber } from './StopNumber';
import { WAYPOINT_ICONS } from './WaypointRow';

/** A smaller `offHighwayKm` is normal for leaving a town, and is not shown. */
const MIN_STATED_OFF_HIGHWAY_KM = 15;

interface Props<Item = ItineraryItem> {
  item: Item;
  trip: RouteTrip;
}

/** A point of the itinerary, below the leg that leads to it. */
export function ItineraryRow({ item, trip }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {item.leg && <Leg leg={item.leg} />}
      {item.kind === 'waypoint' ? (
        <WaypointName item={item} trip={trip} />
      ) : (
        <View className="flex-row gap-2.5">
          <Rail>
            <View
              accessible
              role="img"
              aria-label={t('trip.stop.label', { number: item.stopNumber })}
            >
              <StopNumber stop={item} />
            </View>
          </Rail>
          <StopCard stop={item} plan={trip.plan} />
        </View>
      )}
    </>
  );
}

function WaypointName({
  item: { waypointIndex },
  trip: { waypoints },
}: Props<ItineraryWaypoint>): ReactElement {
  const { t } = useTranslation();
  const laterRole = waypointIndex === waypoints.length - 1 ? 'destination' : 'stop';
  return (
    <View className="flex-row items-center gap-2.5 py-0.5">
      <View className="w-7 items-center">
        <Icon
          icon={WAYPOINT_ICONS[waypointIndex === 0 ? 'start' : laterRole]}
          color="accent"
          size={22}
        />
      </View>
      <Text variant="name" className="flex-1">
        {getWaypointName(waypoints[waypointIndex], t)}
      </Text>
    </View>
  );
}

function Leg({ leg }: { leg: TripLeg }): ReactElement {
  const { t } = useTranslation();
  const warning = getLegWarning(leg, t);
  const description = joinPhrases(
    formatDistance(leg.lengthKm, t),
    leg.roadNames.join(', '),
    leg.offHighwayKm >= MIN_STATED_OFF_HIGHWAY_KM &&
      t('trip.leg.offHighway', { distance: formatDistance(leg.offHighwayKm, t) }),
    leg.rangeLeftKm > 0 && t('trip.leg.left', { distance: formatDistance(leg.rangeLeftKm, t) }),
  );
  return (
    <View className="flex-row gap-2.5">
      <Rail isHighlighted={warning !== null} />
      <View className="flex-1 py-2">
        {warning ? (
          <Banner isSilent icon={TriangleAlert} message={warning} detail={description} />
        ) : (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

interface RailProps {
  isHighlighted?: boolean;
  children?: ReactNode;
}

function Rail({ isHighlighted, children }: RailProps): ReactElement {
  return (
    <View className="w-7 items-center justify-center">
      <View
        className={`absolute inset-y-0 ${isHighlighted ? 'w-1 bg-warning' : 'w-0.5 bg-border'}`}
      />
      {children}
    </View>
  );
}
