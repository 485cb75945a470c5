import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Waypoint } from '../../domain/trip/waypoint';
import { useStoreValue } from '../../hooks/useAppContext';
import { getWaypointLabel } from '../../i18n/labels';
import { MAX_STOP_COUNT, type WaypointRole } from '../../store/tripStore';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { VehicleLink } from '../vehicle/VehicleLink';

function openPlacePicker(role: WaypointRole): void {
  router.navigate({ pathname: '/trip-place', params: { role } });
}

export function TripForm(): ReactElement {
  const { t } = useTranslation();
  const { start, stops, destination, removeStop, reverseTrip } = useStoreValue(
    'trip',
    (state) => state,
  );
  return (
    <Section>
      <WaypointRow icon={CircleDot} role="start" waypoint={start}>
        <IconButton
          icon={ArrowUpDown}
          color="accent"
          label={t('trip.reverse')}
          onPress={reverseTrip}
        />
      </WaypointRow>
      {stops.map((stop, stopIndex) => (
        <WaypointRow key={stopIndex} icon={Circle} role="stop" waypoint={stop}>
          <IconButton
            icon={X}
            color="muted"
            label={t('trip.removeStop', { place: getWaypointLabel(stop, t) })}
            onPress={() => removeStop(stopIndex)}
          />
        </WaypointRow>
      ))}
      <WaypointRow icon={MapPin} role="destination" waypoint={destination}>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('trip.choose.stop')}
          isDisabled={stops.length >= MAX_STOP_COUNT}
          onPress={() => openPlacePicker('stop')}
        />
      </WaypointRow>
      <VehicleLink />
    </Section>
  );
}

interface WaypointRowProps {
  icon: LucideIcon;
  role: WaypointRole;
  waypoint: Waypoint | null;
  /** The button at the row's end. */
  children: ReactNode;
}

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 py-2';

function WaypointRow({ icon, role, waypoint, children }: WaypointRowProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon icon={icon} color="accent" />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {t(`trip.role.${role}`)}
        </Text>
        <Text variant="label" color={waypoint ? 'ink' : 'accent'}>
          {waypoint ? getWaypointLabel(waypoint, t) : t(`trip.choose.${role}`)}
        </Text>
      </View>
    </>
  );
  return (
    <View className="-mr-2 flex-row items-center">
      {role === 'stop' ? (
        <View className={CONTENT_CLASSES}>{content}</View>
      ) : (
        <Pressable
          role="button"
          onPress={() => openPlacePicker(role)}
          className={`${CONTENT_CLASSES} active:opacity-70`}
        >
          {content}
        </Pressable>
      )}
      {children}
    </View>
  );
}
