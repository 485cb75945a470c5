import Gauge from 'lucide-react-native/icons/gauge';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { formatDistance } from '../../i18n/format';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const RANGE_STEP_KM = 25;
const MIN_RANGE_KM = 50;
const MAX_RANGE_KM = 1_000;

export function RangeStepper(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const rangeKm = useStoreValue('preferences', (state) => state.rangeKm);
  const setRangeKm = useStoreValue('preferences', (state) => state.setRangeKm);

  function changeRange(changeKm: number): void {
    haptics.signalSelection();
    setRangeKm(rangeKm + changeKm);
    AccessibilityInfo.announceForAccessibility(formatDistance(rangeKm + changeKm, t));
  }

  return (
    <View className="-mr-2 min-h-14 flex-row items-center">
      <Icon icon={Gauge} color="accent" />
      <View accessible className="flex-1 py-2 pl-3">
        <Text variant="caption" color="muted">
          {t('trip.range')}
        </Text>
        <Text variant="label">{formatDistance(rangeKm, t)}</Text>
      </View>
      <IconButton
        icon={Minus}
        color="accent"
        label={t('trip.decreaseRange')}
        isDisabled={rangeKm <= MIN_RANGE_KM}
        onPress={() => changeRange(-RANGE_STEP_KM)}
      />
      <IconButton
        icon={Plus}
        color="accent"
        label={t('trip.increaseRange')}
        isDisabled={rangeKm >= MAX_RANGE_KM}
        onPress={() => changeRange(RANGE_STEP_KM)}
      />
    </View>
  );
}
