import type { Unsubscribe } from '../../services/services';
import type { AppStores } from '../appStores';

/**
 * Drives the E20 data and the places file. Both yield to the main feed: they are refreshed after
 * each of its successful refreshes, and E20 blocks are read after its first stations are shown.
 */
export function startSecondaryData({ dataset, e20, filter, places }: AppStores): Unsubscribe {
  function isE20Selected(): boolean {
    return filter.getState().grades.includes('E20');
  }

  async function prepareE20(): Promise<void> {
    if (!isE20Selected() || dataset.getState().status === 'loading') return;
    const { status, offer, load, fetchOffer, refreshIfDue } = e20.getState();
    if (status === 'absent') return offer ? undefined : fetchOffer();
    await load();
    const { isRefreshing, isOffline } = dataset.getState();
    if (!isRefreshing && !isOffline) await refreshIfDue();
  }

  const subscriptions = [
    dataset.subscribe((state, previous) => {
      const hasRefreshed = previous.isRefreshing && !state.isRefreshing && !state.isOffline;
      if (hasRefreshed) void places.getState().refreshIfDue();
      if (hasRefreshed || state.status !== previous.status) void prepareE20();
    }),
    filter.subscribe((_, previous) => {
      if (!previous.grades.includes('E20')) void prepareE20();
    }),
    e20.subscribe((state, previous) => {
      if (state.status === 'absent' && previous.status !== 'absent') void prepareE20();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
