import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getTripFuelRange, listWaypoints } from '../../domain/trip/tripDraft';
import { useStoreValue } from '../../hooks/useAppContext';
import { getFuelLabel, getViaLabel, getWaypointName } from '../../i18n/tripLabels';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The collapsed state of `TripForm`: its values, read-only. */
export function TripSummary({ onEdit }: { onEdit(): void }): ReactElement | null {
  const { t } = useTranslation();
  const draft = useStoreValue('trip', (state) => state.draft);
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  const waypoints = listWaypoints(draft);
  if (!waypoints) return null;
  const viaLabel = getViaLabel(waypoints, t);
  return (
    <Pressable
      role="button"
      onPress={onEdit}
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3.5 active:opacity-70"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="name" className="shrink">
            {getWaypointName(waypoints[0], t)}
          </Text>
          <Icon icon={ArrowRight} color="muted" size={16} />
          <Text variant="name" className="shrink">
            {getWaypointName(waypoints[waypoints.length - 1], t)}
          </Text>
        </View>
        {viaLabel && <Text variant="secondary">{viaLabel}</Text>}
        <Text variant="secondary" color="muted">
          {getFuelLabel({ ...getTripFuelRange(vehicle), startTankShare: draft.startTankShare }, t)}
        </Text>
      </View>
      <View role="img" aria-label={t('trip.form.edit')}>
        <Icon icon={Pencil} color="accent" />
      </View>
    </Pressable>
  );
}
