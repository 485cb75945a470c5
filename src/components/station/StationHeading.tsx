import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Station } from '../../domain/station';
import { formatArea } from '../../i18n/format';
import { Text } from '../ui/Text';

interface Props {
  station: Station;
  distanceLabel: string | null;
  /** By default the neighbourhood, city and state. */
  subtitle?: string;
}

/** A station's name and distance, above `subtitle`. */
export function StationHeading({
  station,
  distanceLabel,
  subtitle = formatArea(station),
}: Props): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="name" className="min-w-[65%] flex-1">
          {station.name}
        </Text>
        {distanceLabel && <Text variant="button">{distanceLabel}</Text>}
      </View>
      <Text variant="secondary" color="muted">
        {subtitle}
      </Text>
    </View>
  );
}
