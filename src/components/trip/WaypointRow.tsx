import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Waypoint } from '../../domain/trip/waypoint';
import { joinPhrases } from '../../i18n/format';
import { getWaypointName } from '../../i18n/tripLabels';
import type { WaypointRole } from '../../store/tripStore';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const WAYPOINT_ICONS = { start: CircleDot, stop: Circle, destination: MapPin };

const CONTENT_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

export function openPlacePicker(role: WaypointRole): void {
  router.navigate({ pathname: '/trip-place', params: { role } });
}

interface Props {
  role: WaypointRole;
  waypoint: Waypoint | null;
  /** The buttons at the row's end. */
  children: ReactNode;
}

export function WaypointRow({ role, waypoint, children }: Props): ReactElement {
  const { t } = useTranslation();
  const place = waypoint?.kind === 'userPosition' ? null : waypoint;
  const content = (
    <>
      <Icon icon={WAYPOINT_ICONS[role]} color="accent" />
      <View className="shrink">
        <Text variant="caption" color="muted">
          {joinPhrases(t(`trip.role.${role}`), place?.city || place?.state)}
        </Text>
        <Text variant="label" color={waypoint ? 'ink' : 'accent'}>
          {waypoint ? getWaypointName(waypoint, t) : t(`trip.choose.${role}`)}
        </Text>
      </View>
    </>
  );
  return (
    <View className="-mr-2 flex-row flex-wrap items-center justify-end">
      {role === 'stop' ? (
        <View className={`${CONTENT_CLASSES} shrink grow`}>{content}</View>
      ) : (
        <Pressable
          role="button"
          onPress={() => openPlacePicker(role)}
          className={`${CONTENT_CLASSES} flex-1 active:opacity-70`}
        >
          {content}
        </Pressable>
      )}
      <View className="flex-row">{children}</View>
    </View>
  );
}
