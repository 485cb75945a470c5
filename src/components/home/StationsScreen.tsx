import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreValue } from '../../hooks/useAppContext';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { NoDataMessage } from '../station/NoDataMessage';
import { Skeleton } from '../ui/Skeleton';
import { StationBrowser } from './StationBrowser';

export function StationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const status = useStoreValue('feed', (state) => state.status);
  const insets = useSafeAreaInsets();
  if (status === 'ready') return <StationBrowser />;
  return (
    <ScrollView className="bg-canvas" contentContainerClassName="grow">
      <View className="grow px-4" style={{ paddingTop: insets.top + 16, paddingBottom: clearance }}>
        {status === 'loading' ? <Skeleton label={t('feed.loading')} /> : <NoDataMessage />}
      </View>
    </ScrollView>
  );
}
