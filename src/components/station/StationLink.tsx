import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

interface Props {
  stationId: string;
  className?: string;
  children: ReactNode;
}

/** Opens the station's detail screen. */
export function StationLink({ stationId, className = '', children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('station.openHint')}
      onPress={() => router.navigate({ pathname: '/station/[id]', params: { id: stationId } })}
      className={`active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}
