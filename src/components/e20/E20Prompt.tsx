import Database from 'lucide-react-native/icons/database';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { E20Download } from './E20Download';

/** Says why E20 is selected but the national E20 stations are not showing yet. */
export function E20Prompt(): ReactElement | null {
  const { t } = useTranslation();
  const isSelected = useStoreValue('filter', (state) => state.grades.includes('E20'));
  const status = useStoreValue('e20', (state) => state.status);
  if (!isSelected) return null;
  if (status === 'loading') {
    return <Banner tone="accent" icon={Database} message={t('e20.loading')} />;
  }
  return status === 'absent' ? <OfferCard /> : null;
}

function OfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const [isDismissed, setDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View className="rounded-card border border-border bg-surface pb-3">
      <View className="flex-row items-center pl-4">
        <Text role="heading" variant="button" className="flex-1 py-2">
          {t('e20.promptTitle')}
        </Text>
        <IconButton
          icon={X}
          color="muted"
          label={t('e20.notNow')}
          onPress={() => setDismissed(true)}
        />
      </View>
      <View className="px-4">
        <E20Download />
      </View>
    </View>
  );
}
