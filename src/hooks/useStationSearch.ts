import { useDeferredValue, useLayoutEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Coordinates } from '../domain/geo';
import type { Place } from '../domain/search/places';
import {
  findSubmittedPlace,
  searchStations,
  selectTermStations,
  type SearchResult,
} from '../domain/search/stationSearch';
import { useStores, useStoreValue } from './useAppContext';
import { createPlaceQuery, getSearchCentre, usePlaceIndex } from './usePlaceSearch';
import type { StationFinder } from './useStationFinder';

export interface StationSearch extends SearchResult {
  /** The text that the result is for. It can lag behind the field. */
  query: string;
  /** Whether the user has chosen the origin, so that `query` only holds its name. */
  hasChosenOrigin: boolean;
  /** Whether suggestions or recent places are on offer. */
  isOpen: boolean;
  open(): void;
  close(): void;
  editQuery(query: string): void;
  /** The Search key. */
  submit(): void;
  choosePlace(place: Place): void;
}

/** The search field of the Stations tab: its result, and the origin that follows from it. */
export function useStationSearch(finder: StationFinder): StationSearch {
  const stores = useStores();
  const [isOpen, setOpen] = useState(false);
  // Fixed while a query is typed: its results move the map, which must not reorder them.
  const [near, setNear] = useState<Coordinates | null>(null);
  const { grades, hideLow, query: fieldText, setQuery } = useStoreValue('filter', (state) => state);
  // Deferring the query keeps typing responsive while all stations are searched.
  const query = useDeferredValue(fieldText);
  const stations = useStoreValue('stationIndex', (state) => state.index);
  const today = useStoreValue('clock', (state) => state.today);
  const hasChosenOrigin = useStoreValue(
    'origin',
    ({ place, isTyped }) => place !== null && !isTyped,
  );
  const places = usePlaceIndex(isOpen);

  const result = useMemo(() => {
    const input = { stations, places, filter: { grades, hideLow, query }, today, near };
    return hasChosenOrigin ? selectTermStations(input) : searchStations(input);
  }, [stations, places, grades, hideLow, query, today, near, hasChosenOrigin]);

  useLayoutEffect(() => {
    if (!hasChosenOrigin) stores.origin.setState({ place: result.typedPlace, isTyped: true });
  }, [stores, result.typedPlace, hasChosenOrigin]);

  function close(): void {
    Keyboard.dismiss();
    setOpen(false);
  }

  function choosePlace(place: Place): void {
    close();
    void stores.recentPlaces.getState().add([place]);
    const filter = { grades, hideLow, query: createPlaceQuery(fieldText, place) };
    // A state is an area and not a point, unless it has no station to show.
    const stateBounds = place.kind === 'state' && stations.select(filter, today).getBounds();
    if (stateBounds) {
      finder.setCameraBounds(stateBounds);
      stores.origin.setState({ isTyped: true });
    } else {
      finder.findNearPlace(place);
      stores.origin.setState({ isTyped: false });
    }
    setQuery(filter.query);
  }

  return {
    ...result,
    query,
    hasChosenOrigin,
    isOpen,
    close,
    choosePlace,
    open() {
      finder.closeCard();
      setOpen(true);
    },
    editQuery(nextQuery) {
      if (!isOpen || fieldText === '') setNear(getSearchCentre(stores));
      finder.clearResult();
      stores.origin.setState({ isTyped: true });
      setQuery(nextQuery);
      setOpen(true);
    },
    submit() {
      if (hasChosenOrigin) return close();
      const filter = { grades, hideLow, query: fieldText };
      const place = findSubmittedPlace(searchStations({ stations, places, filter, today, near }));
      if (place) return choosePlace(place);
      // Until the places are loaded, the text may still turn out to name one.
      if (places) close();
    },
  };
}
