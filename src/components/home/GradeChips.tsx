import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  DEFAULT_GRADES,
  type FilterGrade,
  getFilterGradeCategory,
  isDefaultGrades,
  toggleChip,
} from '../../domain/filter';
import { useStoreValue } from '../../hooks/useAppContext';
import { useScrollToActive } from '../../hooks/useScrollToActive';
import { getFilterGradeLabel } from '../../i18n/labels';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Chip } from '../ui/Chip';

const ALL_KEY = 'all';

/** The fuels come before the brands' products, so that all three fit on the narrowest phone. */
const CHIP_GRADES: FilterGrade[] = ['E0', 'E85', 'E100', 'XP100', 'Power 100', 'Speed 100', 'E20'];

export const GradeChips = memo(function GradeChips(): ReactElement {
  const { t } = useTranslation();
  const grades = useStoreValue('filter', (state) => state.grades);
  const setGrades = useStoreValue('filter', (state) => state.setGrades);
  const activeKeys = useMemo<string[]>(
    () => (isDefaultGrades(grades) ? [ALL_KEY] : grades),
    [grades],
  );
  const { scrollProps, getItemProps } = useScrollToActive(activeKeys);
  return (
    <ScrollView
      {...scrollProps}
      testID="grade-chips"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      <View {...getItemProps(ALL_KEY)}>
        <Chip
          label={t('filter.all')}
          isSelected={activeKeys.includes(ALL_KEY)}
          isFloating
          onPress={() => setGrades([...DEFAULT_GRADES])}
        />
      </View>
      {CHIP_GRADES.map((grade) => {
        const { icon, color, fill } = CATEGORY_STYLES[getFilterGradeCategory(grade)];
        return (
          <View key={grade} {...getItemProps(grade)}>
            <Chip
              label={grade}
              accessibilityLabel={getFilterGradeLabel(grade, t)}
              {...(icon ? { icon: { icon, color } } : { dotClassName: fill })}
              isSelected={activeKeys.includes(grade)}
              isFloating
              onPress={() => setGrades(toggleChip(grades, grade))}
            />
          </View>
        );
      })}
    </ScrollView>
  );
});
