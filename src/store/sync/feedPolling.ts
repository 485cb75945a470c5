import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/services';
import { createTimer } from '../concurrency';
import type { FeedState } from '../feedStore';
import { getJitteredBackoffMs } from './backoff';

const POLL_INTERVAL_MS = 30 * 60_000;
const RETRY_BASE_MS = 15_000;
const RETRY_MAX_MS = 5 * 60_000;

/** Refreshes `feed` now, then periodically, and sooner after a failure. Needs no socket. */
export function startFeedPolling(feed: StoreApi<FeedState>): Unsubscribe {
  const refresh = (): void => void feed.getState().refresh();
  const timer = createTimer(refresh);
  let failureCount = 0;

  const unsubscribe = feed.subscribe((state, previous) => {
    if (state.isRefreshing || !previous.isRefreshing) return;
    if (state.failure) {
      timer.schedule(getJitteredBackoffMs(failureCount++, RETRY_BASE_MS, RETRY_MAX_MS));
    } else {
      failureCount = 0;
      timer.schedule(POLL_INTERVAL_MS);
    }
  });

  refresh();
  return () => {
    unsubscribe();
    timer.cancel();
  };
}
