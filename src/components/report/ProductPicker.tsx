import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFuelCategory } from '../../domain/grade';
import type { Product } from '../../domain/station';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Chip } from '../ui/Chip';
import { SectionTitle } from '../ui/Section';

interface Props {
  products: Product[];
  selected: Product | null;
  onChange(product: Product | null): void;
}

/** One chip per product that the station lists. Pressing the selected chip clears the choice. */
export function ProductPicker({ products, selected, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <SectionTitle title={t('report.productTitle')} />
      <View className="flex-row flex-wrap gap-x-2">
        {products.map((product) => {
          const isSelected = product.productName === selected?.productName;
          return (
            <Chip
              key={product.productName}
              label={product.productName}
              dotClassName={CATEGORY_STYLES[getFuelCategory(product.grade)].fill}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : product)}
            />
          );
        })}
      </View>
    </View>
  );
}
