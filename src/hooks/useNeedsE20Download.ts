import { useStoreValue } from './useAppContext';

/** For a station that the index lacks: whether only the absent E20 data can tell if it exists. */
export function useNeedsE20Download(stationId: string): boolean {
  const isE20Absent = useStoreValue('e20', (state) => state.status === 'absent');
  const isRemoved = useStoreValue('feed', (state) =>
    state.e20Changes.removedIds.includes(stationId),
  );
  return isE20Absent && !isRemoved;
}
