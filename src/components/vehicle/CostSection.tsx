import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFuelCategory } from '../../domain/grade';
import {
  getBreakEvenPrice,
  getMixCost,
  getMixEthanolPercent,
  type Mix,
} from '../../domain/vehicle/cost';
import { useStoreValue } from '../../hooks/useAppContext';
import { formatPrice } from '../../i18n/format';
import { formatBlend } from '../../i18n/vehicleLabels';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function CostSection({ mix }: { mix: Mix }): ReactElement {
  const { t } = useTranslation();
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  const { grade } = mix.fuel;
  const blend = formatBlend(getMixEthanolPercent(grade, mix.share));
  const { fill } = CATEGORY_STYLES[getFuelCategory(grade)];
  const bars = [
    { share: 0, label: t('vehicle.grade.E20'), fill: CATEGORY_STYLES.regular.fill },
    { share: mix.share, label: t('vehicle.cost.mix', { blend }), fill: 'bg-accent' },
    { share: 1, label: t(`vehicle.grade.${grade}`), fill },
  ].map((bar) => ({ ...bar, cost: getMixCost(vehicle, { ...mix, share: bar.share })?.costPerKm }));
  const maxCost = Math.max(...bars.map(({ cost }) => cost ?? 0));

  return (
    <Section title={t('vehicle.cost.title')} footer={t('vehicle.cost.note')}>
      <View className="gap-3 py-4">
        {bars.map(({ label, fill: barFill, cost }) => (
          <View key={barFill} accessible className="gap-1.5">
            <View className="flex-row justify-between gap-3">
              <Text className="shrink">{label}</Text>
              <Text variant="button">{cost ? formatPrice(cost) : '–'}</Text>
            </View>
            <View className="h-2 rounded-full bg-regular-tint">
              <View
                className={`h-2 rounded-full ${barFill}`}
                style={{ width: `${cost ? (100 * cost) / maxCost : 0}%` }}
              />
            </View>
          </View>
        ))}
        {getFuelCategory(grade) === 'flex' && <CostComparison mix={mix} />}
      </View>
    </Section>
  );
}

/** Compares cost per kilometre, which can be higher for flex fuel despite a lower `pricePerLitre`. */
function CostComparison({ mix: { fuel, petrol } }: { mix: Mix }): ReactElement | null {
  const { t } = useTranslation();
  if (fuel.pricePerLitre === null || petrol.pricePerLitre === null) return null;
  const breakEvenPrice = getBreakEvenPrice(fuel.grade, petrol.pricePerLitre);
  const extraPercent = Math.round((fuel.pricePerLitre / breakEvenPrice - 1) * 100);
  const values = { fuel: fuel.grade, percent: Math.abs(extraPercent) };
  if (extraPercent <= 0) {
    return (
      <Text variant="emphasis">
        {t(extraPercent === 0 ? 'vehicle.cost.same' : 'vehicle.cost.less', values)}
      </Text>
    );
  }
  return (
    <Text variant="emphasis" color="warning">
      {`${t('vehicle.cost.more', values)} ${t('vehicle.cost.breakEven', { price: formatPrice(breakEvenPrice) })}`}
    </Text>
  );
}
