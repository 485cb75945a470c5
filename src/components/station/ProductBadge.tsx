import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFuelCategory } from '../../domain/grade';
import type { Product } from '../../domain/station';
import { joinPhrases } from '../../i18n/format';
import { GradeBadge } from './GradeBadge';

interface Props {
  product: Product;
  /** Omits "no ethanol", and shortens the flex-fuel warning. */
  isCompact?: boolean;
}

export function ProductBadge({ product: { grade, productName }, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const category = getFuelCategory(grade);
  const labels = {
    ethanolFree: joinPhrases(productName, !isCompact && t('fuel.noEthanol')),
    flex: joinPhrases(grade, t(isCompact ? 'fuel.flexOnlyShort' : 'fuel.flexOnly')),
    regular: joinPhrases(productName, grade),
  };
  return <GradeBadge category={category} label={labels[category]} />;
}
