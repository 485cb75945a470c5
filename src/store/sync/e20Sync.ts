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
 * While E20 is selected, reads its blocks after the main feed's first stations are shown. Blocks that
 * are in use, for the filter or for a trip, are revalidated while the main feed can be refreshed.
 */
export function startE20Sync({ feed, e20, filter }: E20SyncStores): Unsubscribe {
  async function prepareE20(): Promise<void> {
    if (feed.getState().status === 'loading') return;
    const { load, refreshIfDue } = e20.getState();
    if (filter.getState().grades.includes('E20')) await load();
    const { isRefreshing, failure } = feed.getState();
    if (!isRefreshing && !failure) await refreshIfDue();
  }

  const subscriptions = [
    feed.subscribe((state, previous) => {
      if (isRefreshSuccess(state, previous) || state.status !== previous.status) void prepareE20();
    }),
    e20.subscribe((state, previous) => {
      if (state.status === 'ready' && previous.status !== 'ready') void prepareE20();
    }),
    filter.subscribe((_, previous) => {
      if (!previous.grades.includes('E20')) void prepareE20();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
