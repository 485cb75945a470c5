import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getAreaName } from '../../domain/stationArea';
import type { RoutePlan, TripStop } from '../../domain/trip/tripPlan';
import { useStationActions } from '../../hooks/useStationActions';
import { joinPhrases } from '../../i18n/format';
import { getCallFirstLabel, getStopInstruction } from '../../i18n/tripLabels';
import { ListingStatus } from '../station/ListingStatus';
import { ProductBadge } from '../station/ProductBadge';
import { StationLink } from '../station/StationLink';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SwapSheet } from './SwapSheet';

export const StopCard = memo(function StopCard({
  stop,
  plan,
}: {
  stop: TripStop;
  plan: RoutePlan;
}): ReactElement {
  const { t } = useTranslation();
  const { station, product } = stop;
  const { openDirections, callStation } = useStationActions(station);
  const [swappedStop, setSwappedStop] = useState<TripStop | null>(null);
  const callFirstLabel = getCallFirstLabel(stop, t);
  const instruction = getStopInstruction(stop, plan, t);

  return (
    <View className="flex-1 rounded-card bg-surface px-3 pt-3">
      <View className="flex-row gap-2">
        <StationLink stationId={station.id} className="flex-1">
          <Text variant="name">{station.name}</Text>
          <Text variant="secondary" color="muted">
            {joinPhrases(station.brand, getAreaName(station), station.city)}
          </Text>
        </StationLink>
        <IconButton
          variant="tonal"
          icon={Navigation}
          color="accent"
          label={t('trip.directionsTo', { name: station.name })}
          onPress={openDirections}
        />
      </View>
      <View className="gap-1.5 pt-1.5">
        <ListingStatus showsOpenHours station={station} product={product} />
        {instruction && <Text variant="emphasis">{instruction}</Text>}
      </View>
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full py-2">
          <ProductBadge isCompact product={product} />
        </View>
        {callFirstLabel && (
          <StopAction icon={Phone} color="warning" label={callFirstLabel} onPress={callStation} />
        )}
        {stop.alternatives.length > 0 && (
          <StopAction
            icon={ArrowLeftRight}
            color="accent"
            label={t('trip.stop.others', { count: stop.alternatives.length })}
            onPress={() => setSwappedStop(stop)}
          />
        )}
      </View>
      {swappedStop && <SwapSheet stop={swappedStop} onClose={() => setSwappedStop(null)} />}
    </View>
  );
});

interface StopActionProps {
  icon: LucideIcon;
  color: 'accent' | 'warning';
  label: string;
  onPress?(): void;
}

function StopAction({ icon, color, label, onPress }: StopActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={!onPress}
      onPress={onPress}
      className="min-h-12 max-w-full flex-row items-center gap-1.5 active:opacity-70"
    >
      {onPress && <Icon icon={icon} color={color} size={14} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
