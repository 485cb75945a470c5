import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { FilterGrade } from '../../domain/filter';
import { parseQuery } from '../../domain/search/searchQuery';
import type { Place } from '../../domain/search/places';
import { useStores } from '../../hooks/useAppContext';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { getFilterGradeLabel, getPlaceLabel } from '../../i18n/labels';
import { Divided } from '../ui/Divided';
import { LinkRow } from '../ui/LinkRow';

interface Props {
  query: string;
  placeLimit: number;
  onSelectPlace(place: Place): void;
}

/** Offers the grade filter, towns and PIN code that `query` may mean. */
export function SearchSuggestions({
  query,
  placeLimit,
  onSelectPlace,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { filter } = useStores();
  const places = usePlaceSearch(query, placeLimit);
  const parsed = parseQuery(query);
  const grade = parsed.words.length === 0 && parsed.brand === null ? parsed.grade : null;
  if (!grade && places.length === 0) return null;

  function selectGrade(selectedGrade: FilterGrade): void {
    Keyboard.dismiss();
    filter.getState().setGrades([selectedGrade]);
    filter.getState().setQuery('');
  }

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    onSelectPlace(place);
  }

  return (
    <View className="self-stretch rounded-card bg-surface px-4">
      <Divided>
        {grade && (
          <LinkRow
            icon={SlidersHorizontal}
            label={t('search.onlyGrade', { grade: getFilterGradeLabel(grade, t) })}
            onPress={() => selectGrade(grade)}
          />
        )}
        {places.map((place) => (
          <LinkRow
            key={place.id}
            icon={MapPin}
            label={t('search.nearPlace', { place: getPlaceLabel(place) })}
            onPress={() => selectPlace(place)}
          />
        ))}
      </Divided>
    </View>
  );
}
