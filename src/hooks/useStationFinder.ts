import { useRef, useState } from 'react';

import { type Bounds, getBounds } from '../domain/geo';
import type { Place } from '../domain/search/places';
import type { Station } from '../domain/station';
import type { LocationFailure } from '../services/services';
import { useStores } from './useAppContext';
import { useOrigin } from './useOrigin';
import { type NearestScope, type StationCardState, useStationCard } from './useStationCard';

type NearMeFailure = LocationFailure | 'noMatch';

type NearMeOutcome = LocationFailure | 'found' | 'superseded';

export interface StationFinder extends StationCardState {
  /** A new object for every requested camera move. */
  cameraBounds: Bounds | null;
  setCameraBounds(bounds: Bounds | null): void;
  failure: NearMeFailure | null;
  /** That of the latest `findNearUser`, for a retry. */
  lastScope: NearestScope;
  /** Closes the station card and the failure message. */
  clearResult(): void;
  /** Resolves to `superseded` if the user started a search while the position was awaited. */
  findNearUser(scope: NearestScope): Promise<NearMeOutcome>;
  findNearPlace(place: Place): void;
  /** Opens the card of `station` and moves the camera to `bounds`, by default to the station. */
  showStation(station: Station, bounds?: Bounds): void;
}

/** Near Me, and its counterparts for a chosen place and a chosen station. */
export function useStationFinder(): StationFinder {
  const stores = useStores();
  const origin = useOrigin();
  const cardState = useStationCard();
  const { request, card, openCard, closeCard } = cardState;
  const [cameraBounds, setCameraBounds] = useState<Bounds | null>(null);
  const [locationFailure, setLocationFailure] = useState<LocationFailure | null>(null);
  const [lastScope, setLastScope] = useState<NearestScope>('specialty');
  const latestSearchId = useRef(0);

  function clearResult(): void {
    latestSearchId.current += 1;
    closeCard();
    setLocationFailure(null);
  }

  function resetSearch(): void {
    latestSearchId.current += 1;
    stores.filter.getState().setQuery('');
    setLocationFailure(null);
  }

  async function findNearUser(scope: NearestScope): Promise<NearMeOutcome> {
    resetSearch();
    setLastScope(scope);
    const searchId = latestSearchId.current;
    const result = await stores.location.getState().locate();
    if (searchId !== latestSearchId.current) return 'superseded';
    if (result.status === 'found') {
      stores.origin.setState({ place: null });
      openCard({ kind: 'nearest', scope });
    } else {
      closeCard();
      setLocationFailure(result.status);
    }
    return result.status;
  }

  function findNearPlace(place: Place): void {
    resetSearch();
    stores.origin.setState({ place });
    openCard({ kind: 'nearest', scope: 'any' });
  }

  function showStation(station: Station, bounds = getBounds([station])): void {
    resetSearch();
    openCard({ kind: 'station', stationIds: [station.id] });
    setCameraBounds(bounds);
  }

  const isNearMe = request?.kind === 'nearest' && request.scope === 'specialty';
  return {
    ...cardState,
    cameraBounds,
    setCameraBounds,
    failure: locationFailure ?? (isNearMe && origin && !card ? 'noMatch' : null),
    lastScope,
    clearResult,
    findNearUser,
    findNearPlace,
    showStation,
  };
}
