import { useDeferredValue, useMemo, useState } from 'react';

import { FILTER_GRADES } from '../domain/filter';
import type { Place } from '../domain/search/places';
import { getTermText } from '../domain/search/searchQuery';
import { searchStations, selectTermStations } from '../domain/search/stationSearch';
import type { StationSelection } from '../domain/stationIndex/stationIndex';
import { useStores, useStoreValue } from './useAppContext';
import { getSearchCentre, usePlaceIndex } from './usePlaceSearch';

interface PickerSearch {
  query: string;
  selection: StationSelection;
  /** The place that was typed or chosen, from which `selection` is to be listed. */
  place: Place | null;
  suggestions: Place[];
  editQuery(query: string): void;
  choosePlace(place: Place): void;
}

/** The main search over every grade, without changing the Stations tab's query or origin. */
export function usePickerSearch(initialQuery: string): PickerSearch {
  const stores = useStores();
  const [field, setField] = useState({ query: initialQuery, chosenPlace: null as Place | null });
  const { query, chosenPlace } = useDeferredValue(field);
  const stations = useStoreValue('stationIndex', (state) => state.index);
  const today = useStoreValue('clock', (state) => state.today);
  const places = usePlaceIndex(true);

  const { selection, typedPlace, suggestions } = useMemo(() => {
    const filter = { grades: [...FILTER_GRADES], hideLow: false, query };
    const input = { stations, places, filter, today, near: getSearchCentre(stores) };
    return chosenPlace ? selectTermStations(input) : searchStations(input);
  }, [stations, places, query, today, chosenPlace, stores]);

  return {
    query: field.query,
    selection,
    place: chosenPlace ?? typedPlace,
    // A state is an area and not a point, and its name already selects its stations.
    suggestions: suggestions.map(({ place }) => place).filter(({ kind }) => kind !== 'state'),
    editQuery: (nextQuery) => setField({ query: nextQuery, chosenPlace: null }),
    choosePlace: (place) =>
      setField({ query: `${getTermText(field.query)} ${place.name}`.trim(), chosenPlace: place }),
  };
}
