import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DEFAULT_GRADES,
  FILTER_GRADES,
  type FilterGrade,
  getFilterGradeCategory,
  toggleGrade,
} from '../../domain/filter';
import { FUEL_CATEGORIES } from '../../domain/grade';
import type { FuelCategory } from '../../domain/station';
import { useStores } from '../../hooks/useAppContext';
import { useStationSelection } from '../../hooks/useStationSelection';
import { useUnlistedGrades } from '../../hooks/useUnlistedGrades';
import { GradeBadge } from '../station/GradeBadge';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Divided } from '../ui/Divided';
import { type DismissSheet, Sheet } from '../ui/Sheet';

const SHEET_HEIGHT = 636;

/** Edits a draft of the filter, which takes effect only when applied. */
export function FilterSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { filter } = useStores();
  const [grades, setGrades] = useState(filter.getState().grades);
  const [hideLow, setHideLow] = useState(filter.getState().hideLow);
  const { count } = useStationSelection({ grades, hideLow });
  const unlistedGrades = useUnlistedGrades();

  function resetDraft(): void {
    setGrades([...DEFAULT_GRADES]);
    setHideLow(false);
  }

  function renderApplyButton(dismiss: DismissSheet): ReactElement {
    if (grades.length === 0) return <Button label={t('filter.chooseGrade')} />;
    const applyDraft = (): void => {
      filter.getState().applyFilter({ grades, hideLow });
      dismiss();
    };
    return <Button label={t('filter.apply', { count })} onPress={applyDraft} />;
  }

  return (
    <Sheet
      title={t('filter.title')}
      height={SHEET_HEIGHT}
      onClose={onClose}
      headerAction={<Button variant="plain" label={t('filter.reset')} onPress={resetDraft} />}
      renderFooter={renderApplyButton}
      renderContent={() => (
        <Divided>
          <View className="gap-2">
            {FUEL_CATEGORIES.map((category) => (
              <GradeGroup
                key={category}
                category={category}
                selectedGrades={grades}
                unlistedGrades={unlistedGrades}
                onToggle={(grade) => setGrades(toggleGrade(grades, grade))}
              />
            ))}
          </View>
          <ChoiceRow
            role="switch"
            label={t('filter.hideLow')}
            isChecked={hideLow}
            onPress={() => setHideLow(!hideLow)}
          />
        </Divided>
      )}
    />
  );
}

interface GradeGroupProps {
  category: FuelCategory;
  selectedGrades: FilterGrade[];
  unlistedGrades: FilterGrade[];
  onToggle(grade: FilterGrade): void;
}

function GradeGroup({
  category,
  selectedGrades,
  unlistedGrades,
  onToggle,
}: GradeGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <GradeBadge category={category} label={t(`fuel.category.${category}`)} />
      <Divided>
        {FILTER_GRADES.filter((grade) => getFilterGradeCategory(grade) === category).map(
          (grade) => (
            <ChoiceRow
              key={grade}
              role="checkbox"
              label={grade}
              detail={t(
                unlistedGrades.includes(grade) ? 'filter.unlisted' : `filter.grade.${grade}`,
              )}
              isChecked={selectedGrades.includes(grade)}
              onPress={() => onToggle(grade)}
            />
          ),
        )}
      </Divided>
    </View>
  );
}
