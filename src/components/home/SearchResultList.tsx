import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { isPlace, useOrigin } from '../../hooks/useOrigin';
import type { StationSearch } from '../../hooks/useStationSearch';
import { joinPhrases } from '../../i18n/format';
import { Text } from '../ui/Text';
import { EmptyResult } from './EmptyResult';
import { SearchSuggestions } from './SearchSuggestions';
import { StationList } from './StationList';

interface Props {
  search: StationSearch;
  bottomInset: number;
}

/** The list, with the search's suggestions, count and empty message. */
export function SearchResultList({ search, bottomInset }: Props): ReactElement {
  const { t } = useTranslation();
  const origin = useOrigin();
  const filterKey = useStoreValue('filter', ({ grades, hideLow }) => `${grades.join()}|${hideLow}`);
  const place = origin && isPlace(origin) ? origin : null;
  const areaSelection = useMemo(
    () => (place?.kind === 'mapArea' ? search.selection.selectWithin(place.bounds) : null),
    [search.selection, place],
  );
  // An empty `areaSelection` falls back to the nearest stations outside the area.
  const selection = areaSelection?.count ? areaSelection : search.selection;

  function describeOrder(): string {
    if (selection === areaSelection) return t('search.inArea');
    if (place) return t('search.nearestTo', { place: place.name });
    return t(origin ? 'stations.byDistance' : 'stations.byName');
  }

  return (
    <StationList
      selection={selection}
      criteriaKey={`${filterKey}|${place?.lat}|${place?.lng}|${search.query}`}
      bottomInset={bottomInset}
      header={
        <View className="gap-2 py-2">
          <SearchSuggestions search={search} />
          <Text variant="secondary" color="muted" className="px-1">
            {joinPhrases(t('stations.count', { count: selection.count }), describeOrder())}
          </Text>
        </View>
      }
      emptyMessage={
        <View className="py-2">
          <SearchSuggestions search={search} />
          <EmptyResult search={search} />
        </View>
      }
    />
  );
}
