import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Station } from '../../domain/station';
import { useStationActions } from '../../hooks/useStationActions';
import { Button } from '../ui/Button';

export function ContactButtons({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const { callStation, openDirections } = useStationActions(station);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tonal"
        icon={Phone}
        label={t('station.call')}
        onPress={callStation}
        className="grow"
      />
      <Button
        icon={Navigation}
        label={t('station.directions')}
        onPress={openDirections}
        className="grow-[2]"
      />
    </View>
  );
}
