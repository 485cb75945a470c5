import { useEffect } from 'react';

import type { Station } from '../domain/station';
import { useStoreValue } from './useAppContext';

interface StationLookup {
  /** One entry per ID, undefined where the ID is unknown. */
  stations: (Station | undefined)[];
  /** True while an unknown ID may still appear. */
  isLoading: boolean;
}

/** Finds stations by ID, and reads the stored E20 data only if the main feed lacks one. */
export function useStationLookup(stationIds: string[]): StationLookup {
  const index = useStoreValue('stationIndex', (state) => state.index);
  const feedStatus = useStoreValue('feed', (state) => state.status);
  const e20Status = useStoreValue('e20', (state) => state.status);
  const loadE20 = useStoreValue('e20', (state) => state.load);

  const stations = stationIds.map((stationId) => index.getStation(stationId));
  const hasUnknownId = stations.includes(undefined);
  const needsE20 = hasUnknownId && feedStatus === 'ready' && e20Status === 'stored';
  useEffect(() => {
    if (needsE20) void loadE20();
  }, [needsE20, loadE20]);

  const isPending = feedStatus === 'loading' || e20Status === 'loading' || needsE20;
  return { stations, isLoading: hasUnknownId && isPending };
}
