import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFuelCategory } from '../../domain/grade';
import type { Product } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { formatShortDate } from '../../i18n/format';
import { GradeBadge } from '../station/GradeBadge';
import { Price } from '../station/Price';
import { Text } from '../ui/Text';

/** One line for a product without a card: grade, name, date of verification and price. */
export function ProductRow({ product }: { product: Product }): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  const date = formatShortDate(product.lastVerifiedAt, today, i18n.language);
  return (
    <View accessible className="flex-row flex-wrap items-start justify-between gap-x-2">
      <View className="min-w-[50%] flex-1 flex-row flex-wrap items-center gap-x-2">
        <GradeBadge category={getFuelCategory(product.grade)} label={product.grade} />
        <Text className="shrink">{product.productName}</Text>
        <Text variant="caption" color="muted">
          {t('station.verifiedOn', { date })}
        </Text>
      </View>
      <Price product={product} size="medium" />
    </View>
  );
}
