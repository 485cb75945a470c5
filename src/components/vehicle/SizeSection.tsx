import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { getRangeKm, MILEAGE_LIMITS, TANK_LIMITS } from '../../domain/vehicle/vehicle';
import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { useNumberInput } from '../../hooks/useNumberInput';
import { formatDistance } from '../../i18n/format';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { NumberField } from './NumberField';
import { NumberRow } from './NumberRow';

const QUANTITIES = {
  tank: { field: 'tankLitres', limits: TANK_LIMITS },
  mileage: { field: 'mileageKmPerLitre', limits: MILEAGE_LIMITS },
} as const;

export function SizeSection(): ReactElement {
  const { t } = useTranslation();
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  return (
    <Section footer={vehicle.isSizeKnown ? undefined : t('vehicle.assumed')}>
      <QuantityStepper quantity="tank" />
      <QuantityStepper quantity="mileage" />
      <RangeRow label={t('vehicle.range')} rangeKm={getRangeKm(vehicle)} />
      {vehicle.fuelType === 'flex' && (
        <RangeRow label={t('vehicle.flexRange')} rangeKm={getRangeKm(vehicle, 'E85')} />
      )}
    </Section>
  );
}

function QuantityStepper({ quantity }: { quantity: keyof typeof QUANTITIES }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  const updateVehicle = useStoreValue('preferences', (state) => state.updateVehicle);
  const { field, limits } = QUANTITIES[quantity];
  const value = vehicle[field];
  const label = t(`vehicle.${quantity}.label`);
  const unit = t(`vehicle.${quantity}.unit`);

  const setValue = (nextValue: number): void =>
    updateVehicle({ [field]: nextValue, isSizeKnown: true });
  const input = useNumberInput({
    text: String(value),
    limits,
    onChange: setValue,
    createRestorer: () => () => updateVehicle({ [field]: value, isSizeKnown: vehicle.isSizeKnown }),
  });

  function stepTo(nextValue: number): void {
    haptics.signalSelection();
    input.discardDraft();
    setValue(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue} ${unit}`);
  }

  return (
    <NumberRow label={label} error={input.error}>
      <IconButton
        icon={Minus}
        color="accent"
        label={t(`vehicle.${quantity}.decrease`)}
        isDisabled={value <= limits.min}
        onPress={() => stepTo(Math.ceil(value) - 1)}
      />
      <NumberField input={input} label={label} suffix={unit} />
      <View className="-mr-3">
        <IconButton
          icon={Plus}
          color="accent"
          label={t(`vehicle.${quantity}.increase`)}
          isDisabled={value >= limits.max}
          onPress={() => stepTo(Math.floor(value) + 1)}
        />
      </View>
    </NumberRow>
  );
}

function RangeRow({ label, rangeKm }: { label: string; rangeKm: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 py-4"
    >
      <Text variant="label" className="shrink">
        {label}
      </Text>
      <Text variant="price">{formatDistance(rangeKm, t)}</Text>
    </View>
  );
}
