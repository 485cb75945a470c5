import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/services';
import type { E20State } from '../e20Store';
import { type FeedState, isRefreshSuccess } from '../feedStore';
import type { FilterStoreState } from '../filterStore';

interface E20SyncStores {
  feed: StoreApi<FeedState>;
  e20: StoreApi<E20State>;
  filter: StoreApi<FilterStoreState>;
}

/**
 * While E20 is selected, reads its blocks after the main feed's first stations are shown, and
 * revalidates them after each successful refresh of the main feed.
 */
export function startE20Sync({ feed, e20, filter }: E20SyncStores): Unsubscribe {
  async function prepareE20(): Promise<void> {
    if (!filter.getState().grades.includes('E20') || feed.getState().status === 'loading') return;
    const { status, downloadInfo, load, fetchDownloadInfo, refreshIfDue } = e20.getState();
    if (status === 'absent') return downloadInfo ? undefined : fetchDownloadInfo();
    await load();
    const { isRefreshing, isOffline } = feed.getState();
    if (!isRefreshing && !isOffline) await refreshIfDue();
  }

  const subscriptions = [
    feed.subscribe((state, previous) => {
      if (isRefreshSuccess(state, previous) || state.status !== previous.status) void prepareE20();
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
