import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FilterGrade } from '../../domain/filter';
import { parseQuery } from '../../domain/search/searchQuery';
import { useStoreValue } from '../../hooks/useAppContext';
import type { StationSearch } from '../../hooks/useStationSearch';
import { getFilterGradeLabel } from '../../i18n/labels';
import { PlaceRow } from '../search/PlaceRow';
import { PlacesStatus } from '../search/PlacesStatus';
import { RecentPlaces } from '../search/RecentPlaces';
import { Divided } from '../ui/Divided';
import { LinkRow } from '../ui/LinkRow';

/** Offers the recent places for an empty field, and otherwise the grade or places that its text may mean. */
export function SearchSuggestions({ search }: { search: StationSearch }): ReactElement | null {
  const { t } = useTranslation();
  const setGrades = useStoreValue('filter', (state) => state.setGrades);
  const arePlacesReady = useStoreValue('places', (state) => state.status === 'ready');
  if (search.query === '')
    return search.isOpen ? <RecentPlaces onSelect={search.choosePlace} /> : null;
  // An empty `selection` keeps the suggestions visible after the search closes.
  if (search.hasChosenOrigin || (!search.isOpen && search.selection.count > 0)) return null;

  const { brand, grade, words } = parseQuery(search.query);
  if (words.length > 0 && !arePlacesReady) return <PlacesStatus />;
  const offeredGrade = words.length === 0 && brand === null ? grade : null;
  if (!offeredGrade && search.suggestions.length === 0) return null;

  function selectGrade(selectedGrade: FilterGrade): void {
    setGrades([selectedGrade]);
    search.editQuery('');
    search.close();
  }

  return (
    <View className="rounded-card bg-surface px-4">
      <Divided>
        {offeredGrade && (
          <LinkRow
            icon={SlidersHorizontal}
            label={t('search.onlyGrade', { grade: getFilterGradeLabel(offeredGrade, t) })}
            onPress={() => selectGrade(offeredGrade)}
          />
        )}
        {search.suggestions.map(({ place }) => (
          <PlaceRow key={place.id} place={place} onSelect={search.choosePlace} />
        ))}
      </Divided>
    </View>
  );
}
