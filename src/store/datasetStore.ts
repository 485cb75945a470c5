import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import { parseJson } from '../api/json';
import { parseStationFeed } from '../domain/payloads/feedParser';
import type { DatasetMeta, Station } from '../domain/station';
import { coalesceCalls } from './concurrency';
import type { NetworkState } from './networkStore';
import type { FeedCache } from './persistence/feedCache';
import { attemptStorage } from './persistence/storedValue';

export type RefreshOutcome = 'updated' | 'current' | 'failed';

export interface DatasetState {
  status: 'loading' | 'ready' | 'unavailable';
  meta: DatasetMeta | null;
  stations: Station[];
  droppedCount: number;
  isRefreshing: boolean;
  /** True when there is no link, or the last refresh failed. */
  isOffline: boolean;
  /** Shows the cache first if nothing is shown yet, then revalidates. Never rejects. */
  refresh(): Promise<RefreshOutcome>;
}

export function createDatasetStore(
  client: FeedClient,
  cache: FeedCache,
  network: StoreApi<NetworkState>,
): StoreApi<DatasetState> {
  /** Set only while the data shown is also cached, so that a failed write is repeated. */
  let cachedEtag: string | null = null;
  let hasRefreshFailed = false;

  const store = createStore<DatasetState>()(() => ({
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
    const feed = document && parseStationFeed(parseJson(document.text));
    if (!feed) return;
    cachedEtag = document.etag;
    store.setState({ ...feed, status: 'ready' });
  }

  async function downloadFeed(): Promise<RefreshOutcome> {
    if (!network.getState().isConnected) return 'failed';
    const document = await client.getDocument('/stations', cachedEtag).catch(() => undefined);
    if (document === null) return 'current';
    const feed = document && parseStationFeed(parseJson(document.text));
    if (!feed) return 'failed';

    // Android's HTTP cache can present a revalidation as a 200 with the same version.
    const isNewVersion = feed.meta.version !== store.getState().meta?.version;
    if (isNewVersion) store.setState({ ...feed, status: 'ready' });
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
