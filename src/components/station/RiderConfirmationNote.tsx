import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRiderConfirmationAgeDays } from '../../domain/confidence';
import type { Product } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { formatAge, joinPhrases } from '../../i18n/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RiderConfirmationNote({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  const ageDays = getRiderConfirmationAgeDays(product, today);
  if (ageDays === null) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={ThumbsUp} color="accent" size={16} />
      <Text variant="caption" color="muted" className="flex-1">
        {joinPhrases(
          t('confirmation.found', { age: formatAge(ageDays, t) }),
          t('confirmation.unverified'),
        )}
      </Text>
    </View>
  );
}
