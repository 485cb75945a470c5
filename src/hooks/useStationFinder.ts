import { useEffect, useRef, useState } from 'react';

import { type Bounds, type Coordinates, getBounds } from '../domain/geo';
import type { Place } from '../domain/search/places';
import {
  NEAR_ME_RADIUS_KM,
  type StationMatch,
  type StationSelection,
} from '../domain/stationIndex/stationIndex';
import type { LocationFailure } from '../services/services';
import { useStores } from './useAppContext';

/** The stations on the station card. `reason` says why the first one was chosen. */
export interface CardState {
  stationIds: string[];
  reason: 'marker' | 'nearest' | 'nearestBeyondRadius';
}

type NearMeFailure = LocationFailure | 'noMatch';

type NearMeOutcome = NearMeFailure | 'found' | 'superseded';

export interface StationFinder {
  card: CardState | null;
  setCard(card: CardState | null): void;
  /** A new object for every requested camera move. */
  cameraBounds: Bounds | null;
  setCameraBounds(bounds: Bounds | null): void;
  failure: NearMeFailure | null;
  /** Closes the station card and the failure message. */
  clearResult(): void;
  /** Resolves to `superseded` if the user started a search while the position was awaited. */
  findNearUser(): Promise<NearMeOutcome>;
  findNearPlace(place: Place): void;
}

/** Near Me, and its counterpart for a chosen town or PIN code. */
export function useStationFinder(): StationFinder {
  const stores = useStores();
  const [card, setCard] = useState<CardState | null>(null);
  const [cameraBounds, setCameraBounds] = useState<Bounds | null>(null);
  const [failure, setFailure] = useState<NearMeFailure | null>(null);

  const latestSearchId = useRef(0);

  // "Nearest" and "no match" hold only for the filter that produced them.
  useEffect(
    () =>
      stores.filter.subscribe((filter, previousFilter) => {
        if (filter.grades === previousFilter.grades && filter.hideLow === previousFilter.hideLow) {
          return;
        }
        setCard((current) => (current?.reason === 'marker' ? current : null));
        setFailure((current) => (current === 'noMatch' ? null : current));
      }),
    [stores],
  );

  // Reads the stores at call time: the filter and data can change while the position is awaited.
  function selectStations(): StationSelection {
    const { index } = stores.stationIndex.getState();
    return index.select({ ...stores.filter.getState(), query: '' }, stores.clock.getState().today);
  }

  function showNearest(origin: Coordinates, match: StationMatch | null): void {
    const isBeyondRadius = (match?.distanceKm ?? 0) > NEAR_ME_RADIUS_KM;
    const reason = isBeyondRadius ? 'nearestBeyondRadius' : 'nearest';
    setCard(match && { stationIds: [match.station.id], reason });
    setCameraBounds(getCenteredBounds(origin, match?.station ?? origin));
  }

  function clearResult(): void {
    latestSearchId.current += 1;
    setCard(null);
    setFailure(null);
  }

  function resetSearch(): void {
    latestSearchId.current += 1;
    stores.filter.getState().setQuery('');
    setFailure(null);
  }

  async function findNearUser(): Promise<NearMeOutcome> {
    resetSearch();
    const searchId = latestSearchId.current;
    const result = await stores.location.getState().locate();
    if (searchId !== latestSearchId.current) return 'superseded';
    if (result.status !== 'found') {
      setFailure(result.status);
      return result.status;
    }
    stores.origin.setState({ place: null });
    const match = selectStations().findNearest(result.position);
    showNearest(result.position, match);
    if (match) return 'found';
    setFailure('noMatch');
    return 'noMatch';
  }

  function findNearPlace(place: Place): void {
    resetSearch();
    stores.origin.setState({ place });
    showNearest(place, selectStations().listStations(place, 1)[0] ?? null);
  }

  return {
    card,
    setCard,
    cameraBounds,
    setCameraBounds,
    failure,
    clearResult,
    findNearUser,
    findNearPlace,
  };
}

/** The smallest bounds that are centered on `center` and contain `target`. */
function getCenteredBounds(center: Coordinates, target: Coordinates): Bounds {
  const mirroredTarget = { lat: 2 * center.lat - target.lat, lng: 2 * center.lng - target.lng };
  return getBounds([target, mirroredTarget]);
}
