import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import { parseJson } from '../api/json';
import { getRequestFailure, type RequestFailure } from '../api/requestFailure';
import { parseStationFeed } from '../domain/payloads/feedParser';
import { type E20Changes, type FeedMeta, NO_E20_CHANGES, type Station } from '../domain/station';
import { coalesceCalls } from './concurrency';
import type { NetworkState } from './networkStore';
import type { FeedCache } from './persistence/feedCache';
import { attemptStorage } from './persistence/storedValue';

/** Shorter than the default, because the user has no stations to look at in the meantime. */
const FIRST_DOWNLOAD_TIMEOUT_MS = 10_000;

/** After `storage`, the download is shown but lasts only for the session. */
export type RefreshOutcome = 'updated' | 'current' | RequestFailure | 'storage';

export interface FeedState {
  status: 'loading' | 'ready' | 'unavailable';
  meta: FeedMeta | null;
  stations: Station[];
  e20Changes: E20Changes;
  droppedCount: number;
  isRefreshing: boolean;
  /** `network` without a connection; otherwise why the last refresh failed, if it did. */
  failure: RequestFailure | null;
  /** Shows the cache first if nothing is shown yet, then revalidates. Never rejects. */
  refresh(): Promise<RefreshOutcome>;
}

/** Whether the change from `previous` to `state` is the end of a successful refresh. */
export function isRefreshSuccess(state: FeedState, previous: FeedState): boolean {
  return previous.isRefreshing && !state.isRefreshing && !state.failure;
}

export function createFeedStore(
  client: FeedClient,
  cache: FeedCache,
  network: StoreApi<NetworkState>,
): StoreApi<FeedState> {
  /** Set only while the data shown is also cached, so that a failed write is repeated. */
  let cachedEtag: string | null = null;
  let refreshFailure: RequestFailure | null = null;

  const store = createStore<FeedState>()(() => ({
    status: 'loading',
    meta: null,
    stations: [],
    e20Changes: NO_E20_CHANGES,
    droppedCount: 0,
    isRefreshing: false,
    failure: null,
    refresh: coalesceCalls(refresh),
  }));

  function getFailure(): RequestFailure | null {
    return network.getState().isConnected ? refreshFailure : 'network';
  }

  async function loadCache(): Promise<void> {
    const document = await cache.read();
    const payload = document && parseStationFeed(parseJson(document.text));
    if (!payload) return;
    cachedEtag = document.etag;
    store.setState({ ...payload, status: 'ready' });
  }

  async function downloadFeed(): Promise<RefreshOutcome> {
    if (!network.getState().isConnected) return 'network';
    const timeoutMs = store.getState().status === 'loading' ? FIRST_DOWNLOAD_TIMEOUT_MS : undefined;
    const document = await client.getDocument('/stations', cachedEtag, timeoutMs);
    if (document === null) return 'current';
    const payload = parseStationFeed(parseJson(document.text));
    if (!payload) return 'server';

    // Android's HTTP cache can present a revalidation as a 200 with the same version.
    const isNewVersion = payload.meta.version !== store.getState().meta?.version;
    if (isNewVersion) store.setState({ ...payload, status: 'ready' });
    if (isNewVersion || document.etag !== cachedEtag) {
      const isStored = await attemptStorage(cache.write(document));
      cachedEtag = isStored ? document.etag : null;
      if (!isStored) return 'storage';
    }
    return isNewVersion ? 'updated' : 'current';
  }

  async function refresh(): Promise<RefreshOutcome> {
    store.setState({ isRefreshing: true });
    if (store.getState().status !== 'ready') await loadCache();
    const outcome = await downloadFeed().catch(getRequestFailure);
    refreshFailure = outcome === 'network' || outcome === 'server' ? outcome : null;
    store.setState(({ meta }) => ({
      status: meta ? 'ready' : 'unavailable',
      isRefreshing: false,
      failure: getFailure(),
    }));
    return outcome;
  }

  network.subscribe(() => store.setState({ failure: getFailure() }));
  return store;
}
