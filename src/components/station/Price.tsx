import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPrice } from '../../i18n/format';
import { Text } from '../ui/Text';

export function Price({ pricePerLitre }: { pricePerLitre: number | null }): ReactElement {
  const { t } = useTranslation();
  if (pricePerLitre === null) {
    return (
      <Text variant="secondary" color="muted" className="shrink">
        {t('station.noPrice')}
      </Text>
    );
  }
  return (
    <Text variant="price">
      {formatPrice(pricePerLitre)}
      <Text variant="secondary" color="muted">
        {t('units.perLitre')}
      </Text>
    </Text>
  );
}
