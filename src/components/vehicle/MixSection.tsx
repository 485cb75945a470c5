import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFuelCategory } from '../../domain/grade';
import { getMixCost, getMixEthanolPercent, type Mix } from '../../domain/vehicle/cost';
import { useStoreValue } from '../../hooks/useAppContext';
import type { FuelPrice } from '../../hooks/useFuelPrice';
import { useTheme } from '../../hooks/useTheme';
import { formatRupees } from '../../i18n/format';
import { formatBlend, formatLitres } from '../../i18n/vehicleLabels';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const STEP_COUNT = 20;

interface Props {
  mix: Mix & { fuel: FuelPrice };
  onShareChange(share: number): void;
}

export function MixSection({ mix, onShareChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  const { fuel, share } = mix;
  const { color } = CATEGORY_STYLES[getFuelCategory(fuel.grade)];
  const cost = getMixCost(vehicle, mix);
  const fuelName = fuel.listedPrice?.productName ?? fuel.grade;
  // Rounded first, so that the two amounts add up to the tank.
  const fuelLitres = Math.round(vehicle.tankLitres * share * 10) / 10;
  const fuelAmount = `${formatLitres(fuelLitres, t)} ${fuelName}`;

  return (
    <Section title={t('vehicle.mix.title')}>
      <View className="py-4">
        <View className="flex-row justify-between gap-3">
          <View accessible className="shrink">
            <Text variant="title" color={color}>
              {formatBlend(getMixEthanolPercent(fuel.grade, share))}
            </Text>
            <Text variant="secondary" color="muted">
              {t('vehicle.mix.blend')}
            </Text>
          </View>
          <View accessible className="shrink items-end">
            <Text variant="title">{cost ? formatRupees(cost.bill) : '–'}</Text>
            <Text variant="secondary" color="muted" className="text-right">
              {t(cost ? 'vehicle.mix.bill' : 'vehicle.mix.noPrice')}
            </Text>
          </View>
        </View>
        <Slider
          // The native slider is not a `View`, which is what translates the `aria-*` props.
          accessibilityLabel={t('vehicle.mix.share', { fuel: fuelName })}
          accessibilityValue={{ text: fuelAmount }}
          aria-valuenow={Math.round(share * 100)}
          tapToSeek
          step={1}
          maximumValue={STEP_COUNT}
          value={share * STEP_COUNT}
          onValueChange={(step) => onShareChange(step / STEP_COUNT)}
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.regular}
          thumbSize={26}
          thumbTintColor={colors.ink}
          style={{ height: 48 }}
        />
        <View className="flex-row justify-between gap-3">
          <Text variant="badge" color={color} className="shrink">
            {fuelAmount}
          </Text>
          <Text variant="badge" color="regular" className="shrink text-right">
            {t('vehicle.mix.petrol', {
              litres: formatLitres(Math.max(0, vehicle.tankLitres - fuelLitres), t),
            })}
          </Text>
        </View>
      </View>
    </Section>
  );
}
