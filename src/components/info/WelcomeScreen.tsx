import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreValue } from '../../hooks/useAppContext';
import { SCREEN_MARGIN } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CaveatsCard } from './CaveatsCard';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const acknowledgeCaveats = useStoreValue('preferences', (state) => state.acknowledgeCaveats);
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + SCREEN_MARGIN }}
    >
      <ScrollView contentContainerClassName="grow justify-center gap-6 p-4">
        <View className="h-[72px] w-[72px] items-center justify-center rounded-sheet bg-accent">
          <Icon icon={Fuel} color="on-accent" size={36} />
        </View>
        <View className="gap-2">
          <Text role="heading" variant="display">
            {t('welcome.title')}
          </Text>
          <Text color="muted">{t('welcome.subtitle')}</Text>
        </View>
        <CaveatsCard />
      </ScrollView>
      <Button label={t('welcome.action')} onPress={acknowledgeCaveats} className="mx-4 mt-2" />
    </View>
  );
}
