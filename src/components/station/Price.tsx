import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOlderPriceDate, type Product } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { formatPrice, formatShortDate } from '../../i18n/format';
import { Text } from '../ui/Text';

const SIZE_STYLES = {
  small: { variant: 'secondary', color: 'muted' },
  medium: { variant: 'button', color: 'ink' },
  large: { variant: 'heading', color: 'ink' },
} as const;

interface Props {
  product: Product;
  size: keyof typeof SIZE_STYLES;
}

/** The price per litre, with its own date when that is older than the listing's. */
export function Price({ product, size }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  const { pricePerLitre } = product;
  const priceDate = getOlderPriceDate(product);
  if (pricePerLitre === null) {
    return (
      <Text variant="secondary" color="muted" className="shrink">
        {t('station.noPrice')}
      </Text>
    );
  }
  return (
    <View className={size === 'small' ? 'shrink flex-row flex-wrap gap-x-1.5' : 'shrink items-end'}>
      <Text {...SIZE_STYLES[size]}>
        {formatPrice(pricePerLitre)}
        <Text variant="secondary" color="muted">
          {t('units.perLitre')}
        </Text>
      </Text>
      {priceDate !== null && (
        <Text variant={size === 'small' ? 'secondary' : 'caption'} color="muted">
          {t('station.priceDate', { date: formatShortDate(priceDate, today, i18n.language) })}
        </Text>
      )}
    </View>
  );
}
