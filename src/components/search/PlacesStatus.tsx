import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import { isPayloadFailure } from '../../store/payloadStore';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

/** Says why no place is on offer while the places are not loaded. */
export function PlacesStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, load } = useStoreValue('places', (state) => state);
  if (status === 'ready') return null;
  if (isPayloadFailure(status)) {
    const isOffline = status === 'offline';
    return (
      <Banner
        icon={isOffline ? WifiOff : CloudOff}
        message={t(isOffline ? 'search.placesOffline' : 'search.placesFailed')}
        action={{ label: t('common.retry'), onPress: () => void load() }}
      />
    );
  }
  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-card bg-surface px-4 py-1.5">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="secondary" color="muted" className="flex-1">
        {t('search.placesLoading')}
      </Text>
    </View>
  );
}
