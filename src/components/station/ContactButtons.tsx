import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ContactableStation, useStationActions } from '../../hooks/useStationActions';
import { Button } from '../ui/Button';

interface Props {
  station: ContactableStation;
  /** Shows Call as an icon and Directions as a word, so that one row holds them and `children`. */
  isCompact?: boolean;
  /** Further buttons for the same row. */
  children?: ReactNode;
}

export function ContactButtons({ station, isCompact, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { callStation, openDirections } = useStationActions(station);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tonal"
        icon={Phone}
        iconPosition={isCompact ? 'alone' : 'leading'}
        label={t('station.call')}
        onPress={callStation}
        className="grow"
      />
      <Button
        icon={isCompact ? undefined : Navigation}
        isCompact={isCompact}
        label={t('station.directions')}
        onPress={openDirections}
        className="grow-[2]"
      />
      {children}
    </View>
  );
}
