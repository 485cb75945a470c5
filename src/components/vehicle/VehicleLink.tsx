import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { getVehicleLabel } from '../../i18n/vehicleLabels';
import { LinkRow } from '../ui/LinkRow';

export function VehicleLink(): ReactElement {
  const { t } = useTranslation();
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  return (
    <LinkRow
      icon={Gauge}
      label={t('vehicle.title')}
      value={getVehicleLabel(vehicle, t)}
      onPress={() => router.navigate('/vehicle')}
    />
  );
}
