import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  DEFAULT_GRADES,
  FILTER_GRADES,
  getFilterGradeCategory,
  isDefaultGrades,
  toggleChip,
} from '../../domain/filter';
import { useStoreValue } from '../../hooks/useAppContext';
import { getFilterGradeLabel } from '../../i18n/labels';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Chip } from '../ui/Chip';

export function GradeChips({ isFloating }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const grades = useStoreValue('filter', (state) => state.grades);
  const setGrades = useStoreValue('filter', (state) => state.setGrades);
  const isDefault = isDefaultGrades(grades);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      <Chip
        label={t('filter.all')}
        isSelected={isDefault}
        isFloating={isFloating}
        onPress={() => setGrades([...DEFAULT_GRADES])}
      />
      {FILTER_GRADES.map((grade) => (
        <Chip
          key={grade}
          label={getFilterGradeLabel(grade, t)}
          dotClassName={CATEGORY_STYLES[getFilterGradeCategory(grade)].fill}
          isSelected={!isDefault && grades.includes(grade)}
          isFloating={isFloating}
          onPress={() => setGrades(toggleChip(grades, grade))}
        />
      ))}
    </ScrollView>
  );
}
