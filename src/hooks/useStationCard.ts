import { useMemo, useState } from 'react';

import type { FilterGrade } from '../domain/filter';
import { getDistanceKm } from '../domain/geo';
import type { StationListing } from '../domain/markers/pinnedStations';
import { getTermText } from '../domain/search/searchQuery';
import { useStores, useStoreValue } from './useAppContext';
import { useListings } from './useListings';
import { type Origin, useOrigin } from './useOrigin';
import { useStationSelection } from './useStationSelection';

const NEAREST_COUNT = 5;
/** Once the origin has moved this far, the card returns to the nearest station. */
const MAX_ORIGIN_DRIFT_KM = 1;
const NO_STATION_IDS: string[] = [];

/** `specialty` is the Near Me rule. `any` also finds stations that list only E20. */
export type NearestScope = 'specialty' | 'any';

/** What the card shows. A `station` need not pass the filter, until the filter changes. */
export type CardRequest =
  { kind: 'marker' | 'station'; stationIds: string[] } | { kind: 'nearest'; scope: NearestScope };

export interface Card {
  request: CardRequest;
  /** Not empty. Next steps through them. */
  listings: StationListing[];
  index: number;
}

export interface StationCardState {
  request: CardRequest | null;
  /** Null without a request, and when no station satisfies it. */
  card: Card | null;
  openCard(request: CardRequest): void;
  closeCard(): void;
  showNextStation(): void;
}

interface CardPage {
  request: CardRequest;
  /** The filter's grades at the time of the request. */
  grades: FilterGrade[];
  /** The station that Next reached, and the origin at that time. */
  next?: { stationId: string; origin: Origin | null };
}

/** The card is derived from its request, so it follows the position, the filter and the data. */
export function useStationCard(): StationCardState {
  const origin = useOrigin();
  const { filter } = useStores();
  const [page, setPage] = useState<CardPage | null>(null);
  const request = page?.request ?? null;
  const isFilterUnchanged = useStoreValue('filter', ({ grades }) => grades === page?.grades);
  const listings = useRequestedListings(request, origin, isFilterUnchanged);

  const next = page?.next;
  const hasMoved =
    next?.origin && origin && getDistanceKm(next.origin, origin) > MAX_ORIGIN_DRIFT_KM;
  const nextIndex = listings.findIndex(({ station }) => station.id === next?.stationId);
  const index = hasMoved ? 0 : Math.max(0, nextIndex);

  return {
    request,
    card: request && listings.length > 0 ? { request, listings, index } : null,
    openCard: (nextRequest) => setPage({ request: nextRequest, grades: filter.getState().grades }),
    closeCard: () => setPage(null),
    showNextStation() {
      const stationId = listings[(index + 1) % listings.length].station.id;
      setPage(page && { ...page, next: { stationId, origin } });
    },
  };
}

function useRequestedListings(
  request: CardRequest | null,
  origin: Origin | null,
  isFilterUnchanged: boolean,
): StationListing[] {
  const query = useStoreValue('filter', (state) => getTermText(state.query));
  const selection = useStationSelection({ query });
  const namedListings = useListings(
    request && request.kind !== 'nearest' ? request.stationIds : NO_STATION_IDS,
    request?.kind === 'station' && isFilterUnchanged,
  );
  return useMemo(() => {
    if (request?.kind !== 'nearest' || !origin) return namedListings;
    return request.scope === 'specialty'
      ? selection.listNearestSpecialty(origin, NEAREST_COUNT)
      : selection.listStations(origin, NEAREST_COUNT);
  }, [request, origin, selection, namedListings]);
}
