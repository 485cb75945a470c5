import type { StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../../api/feedClient';
import type { Unsubscribe } from '../../services/services';
import { createTimer } from '../concurrency';
import type { FeedState } from '../feedStore';
import { getJitteredBackoffMs } from './backoff';

const RECONNECT_BASE_MS = 4_000;
const RECONNECT_MAX_MS = 5 * 60_000;

/** A connection that closes sooner than this counts as a failure. */
const STABLE_CONNECTION_MS = 60_000;

/** Spreads the requests of all the phones that receive one announcement. */
const REFRESH_JITTER_MS = 3_000;

/** A refresh can miss the announced version: it began earlier, or reached a lagging instance. */
const MAX_REFRESH_COUNT = 3;

/** Refreshes `feed` whenever the server announces a version other than the one shown. */
export function startLiveUpdates(client: FeedClient, feed: StoreApi<FeedState>): Unsubscribe {
  const reconnectTimer = createTimer(connectSocket);
  const refreshTimer = createTimer(() => void refreshToAnnouncedVersion());
  let closeSocket: Unsubscribe | undefined;
  let failureCount = 0;
  let announcement: { version: string; refreshCount: number } | null = null;

  function scheduleRefresh(): void {
    refreshTimer.schedule(Math.random() * REFRESH_JITTER_MS);
  }

  async function refreshToAnnouncedVersion(): Promise<void> {
    const { meta, failure, refresh } = feed.getState();
    if (!announcement || (announcement.version === meta?.version && !failure)) return;
    announcement.refreshCount += 1;
    await refresh();
    if (announcement && announcement.refreshCount < MAX_REFRESH_COUNT) scheduleRefresh();
  }

  function connectSocket(): void {
    const openedAtMs = Date.now();
    let hasAnnounced = false;
    closeSocket = client.listenForUpdates({
      onVersion(version) {
        hasAnnounced = true;
        announcement = { version, refreshCount: 0 };
        scheduleRefresh();
      },
      onClose() {
        if (hasAnnounced && Date.now() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
        reconnectTimer.schedule(
          getJitteredBackoffMs(failureCount++, RECONNECT_BASE_MS, RECONNECT_MAX_MS),
        );
      },
    });
  }

  connectSocket();
  return () => {
    announcement = null;
    closeSocket?.();
    reconnectTimer.cancel();
    refreshTimer.cancel();
  };
}
