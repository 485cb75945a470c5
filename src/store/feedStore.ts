import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import { parseJson } from '../api/json';
import { parseStationFeed } from '../domain/payloads/feedParser';
import type { FeedMeta, Station } from '../domain/station';
import { coalesceCalls } from './concurrency';
import type { NetworkState } from './networkStore';
import type { FeedCache } from './persistence/feedCache';
import { attemptStorage } from './persistence/storedValue';

export type RefreshOutcome = 'updated' | 'current' | 'failed';

export interface FeedState {
  status: 'loading' | 'ready' | 'unavailable';
  meta: FeedMeta | null;
  stations: Station[];
  droppedCount: number;
  isRefreshing: boolean;
  /** True when there is no connection, or the last refresh failed. */
  isOffline: boolean;
  /** Shows the cache first if nothing is shown yet, then revalidates. Never rejects. */
  refresh(): Promise<RefreshOutcome>;
}

/** Whether the change from `previous` to `state` is the end of a successful refresh. */
export function isRefreshSuccess(state: FeedState, previous: FeedState): boolean {
  return previous.isRefreshing && !state.isRefreshing && !state.isOffline;
}

export function createFeedStore(
  client: FeedClient,
  cache: FeedCache,
  network: StoreApi<NetworkState>,
): StoreApi<FeedState> {
  /** Set only while the data shown is also cached, so that a failed write is repeated. */
  let cachedEtag: string | null = null;
  let hasRefreshFailed = false;

  const store = createStore<FeedState>()(() => ({
    status: 'loading',
    meta: null,
    stations: [],
    droppedCount: 0,
    isRefreshing: false,
    isOffline: false,
    refresh: coalesceCalls(refresh),
  }));

  function isOffline(): boolean {
    return hasRefreshFailed || !network.getState().isConnected;
  }

  async function loadCache(): Promise<void> {
    const document = await cache.read();
    const payload = document && parseStationFeed(parseJson(document.text));
    if (!payload) return;
    cachedEtag = document.etag;
    store.setState({ ...payload, status: 'ready' });
  }

  async function downloadFeed(): Promise<RefreshOutcome> {
    if (!network.getState().isConnected) return 'failed';
    const document = await client.getDocument('/stations', cachedEtag).catch(() => undefined);
    if (document === null) return 'current';
    const payload = document && parseStationFeed(parseJson(document.text));
    if (!payload) return 'failed';

    // Android's HTTP cache can present a revalidation as a 200 with the same version.
    const isNewVersion = payload.meta.version !== store.getState().meta?.version;
    if (isNewVersion) store.setState({ ...payload, status: 'ready' });
    if (isNewVersion || document.etag !== cachedEtag) {
      cachedEtag = (await attemptStorage(cache.write(document))) ? document.etag : null;
    }
    return isNewVersion ? 'updated' : 'current';
  }

  async function refresh(): Promise<RefreshOutcome> {
    store.setState({ isRefreshing: true });
    if (store.getState().status !== 'ready') await loadCache();
    const outcome = await downloadFeed();
    hasRefreshFailed = outcome === 'failed';
    store.setState(({ meta }) => ({
      status: meta ? 'ready' : 'unavailable',
      isRefreshing: false,
      isOffline: isOffline(),
    }));
    return outcome;
  }

  network.subscribe(() => store.setState({ isOffline: isOffline() }));
  return store;
}
