import Droplet from 'lucide-react-native/icons/droplet';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useSetFuelType } from '../../hooks/useSetFuelType';
import { useFuelPrice } from '../../hooks/useFuelPrice';
import { Page } from '../ui/Page';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { CostSection } from './CostSection';
import { MixSection } from './MixSection';
import { PriceSection } from './PriceSection';
import { SizeSection } from './SizeSection';

export function VehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const isFlexFuel = useStoreValue('preferences', (state) => state.vehicle.fuelType === 'flex');
  const petrol = useFuelPrice('E20');
  const fuel = useFuelPrice(isFlexFuel ? 'E85' : 'E0');
  const [share, setShare] = useState(0.5);
  const mix = { fuel, petrol, share };
  return (
    <Page title={t('vehicle.title')}>
      <FuelTypePicker />
      <SizeSection />
      <MixSection mix={mix} onShareChange={setShare} />
      <CostSection mix={mix} />
      <PriceSection prices={[petrol, fuel]} />
    </Page>
  );
}

function FuelTypePicker(): ReactElement {
  const { t } = useTranslation();
  const fuelType = useStoreValue('preferences', (state) => state.vehicle.fuelType);
  const setFuelType = useSetFuelType();
  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('vehicle.fuelType.title')}
        segments={[
          { value: 'petrol', label: t('vehicle.fuelType.petrol'), icon: Droplet },
          { value: 'flex', label: t('vehicle.fuelType.flex'), icon: Sprout },
        ]}
        value={fuelType}
        onChange={setFuelType}
      />
      {fuelType !== 'petrol' && (
        <Text variant="caption" color="muted" className="px-1">
          {t('vehicle.fuelType.hint')}
        </Text>
      )}
    </View>
  );
}
