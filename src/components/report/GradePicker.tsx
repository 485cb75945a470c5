import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFuelCategory } from '../../domain/grade';
import type { Grade, Product } from '../../domain/station';
import { getProductLabel } from '../../i18n/labels';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Chip } from '../ui/Chip';
import { SectionTitle } from '../ui/Section';

interface Props {
  products: Product[];
  grade: Grade | null;
  onChange(grade: Grade | null): void;
}

/** One chip per grade that the station lists. Pressing the selected chip clears the choice. */
export function GradePicker({ products, grade, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const labelsByGrade = new Map(
    products.map((product) => [product.grade, getProductLabel(product, t)]),
  );
  return (
    <View className="gap-1">
      <SectionTitle title={t('report.gradeTitle')} />
      <View className="flex-row flex-wrap gap-x-2">
        {[...labelsByGrade].map(([option, label]) => (
          <Chip
            key={option}
            label={label}
            dotClassName={CATEGORY_STYLES[getFuelCategory(option)].fill}
            isSelected={option === grade}
            onPress={() => onChange(option === grade ? null : option)}
          />
        ))}
      </View>
    </View>
  );
}
