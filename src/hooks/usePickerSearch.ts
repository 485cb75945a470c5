import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { FILTER_GRADES } from '../domain/filter';
import type { Place } from '../domain/search/places';
import {
  findSubmittedPlace,
  searchStations,
  selectTermStations,
} from '../domain/search/stationSearch';
import type { StationSelection } from '../domain/stationIndex/stationIndex';
import { useStores, useStoreValue } from './useAppContext';
import { createPlaceQuery, getSearchCentre, usePlaceIndex } from './usePlaceSearch';

interface PickerSearch {
  query: string;
  selection: StationSelection;
  /** The place that was typed or chosen, from which `selection` is to be listed. */
  place: Place | null;
  suggestions: Place[];
  editQuery(query: string): void;
  choosePlace(place: Place): void;
  /** The Search key. */
  submit(): void;
}

/** The main search over every grade, without changing the Stations tab's query or origin. */
export function usePickerSearch(initialQuery: string): PickerSearch {
  const stores = useStores();
  const [field, setField] = useState({ query: initialQuery, chosenPlace: null as Place | null });
  const { query, chosenPlace } = useDeferredValue(field);
  const stations = useStoreValue('stationIndex', (state) => state.index);
  const today = useStoreValue('clock', (state) => state.today);
  const places = usePlaceIndex(true);

  const result = useMemo(() => {
    const filter = { grades: [...FILTER_GRADES], hideLow: false, query };
    const input = { stations, places, filter, today, near: getSearchCentre(stores) };
    return chosenPlace ? selectTermStations(input) : searchStations(input);
  }, [stations, places, query, today, chosenPlace, stores]);

  function choosePlace(place: Place): void {
    Keyboard.dismiss();
    // A state is an area and not a point, and its name selects its stations.
    setField({
      query: createPlaceQuery(field.query, place),
      chosenPlace: place.kind === 'state' ? null : place,
    });
  }

  return {
    query: field.query,
    selection: result.selection,
    place: chosenPlace ?? result.typedPlace,
    suggestions: result.suggestions.map(({ place }) => place),
    editQuery: (nextQuery) => setField({ query: nextQuery, chosenPlace: null }),
    choosePlace,
    submit() {
      // While `result` lags behind the field, its place may be another one.
      const place = query === field.query && findSubmittedPlace(result);
      if (place) choosePlace(place);
    },
  };
}
