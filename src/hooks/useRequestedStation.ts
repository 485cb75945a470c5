import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Station } from '../domain/station';
import { useStoreValue } from './useAppContext';

/** Returns to the Stations tab, whose `useRequestedStation` then receives the station. */
export function showStationOnMap(stationId: string): void {
  router.dismissTo({ pathname: '/', params: { stationId } });
}

/** Calls `onRequest` once for the station in the route's `stationId`. */
export function useRequestedStation(onRequest: (station: Station) => void): void {
  const navigation = useNavigation<{ setParams(params: { stationId: undefined }): void }>();
  const { stationId } = useLocalSearchParams<{ stationId?: string }>();
  const index = useStoreValue('stationIndex', (state) => state.index);
  const handleRequest = useEffectEvent((requestedId: string) => {
    navigation.setParams({ stationId: undefined });
    const station = index.getStation(requestedId);
    if (station) onRequest(station);
  });
  useEffect(() => {
    if (stationId) handleRequest(stationId);
  }, [stationId]);
}
