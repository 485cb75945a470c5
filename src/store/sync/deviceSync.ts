import type { StoreApi } from 'zustand/vanilla';
import { createFeedClient } from '../../api/feedClient';
import type { Services, Unsubscribe } from '../../services/services';
import type { FeedState } from '../feedStore';
import type { LocationState } from '../locationStore';
import type { NetworkState } from '../networkStore';
import type { OutboxState } from '../outboxStore';
import type { SavedState } from '../savedStore';
import { startFeedPolling } from './feedPolling';
import { startLiveUpdates } from './liveUpdates';

interface DeviceSyncStores {
  feed: StoreApi<FeedState>;
  location: StoreApi<LocationState>;
  network: StoreApi<NetworkState>;
  outbox: StoreApi<OutboxState>;
  saved: StoreApi<SavedState>;
}

/** Reacts to the start, to changes of connectivity, and to moves to and from the foreground. */
export function startDeviceSync(stores: DeviceSyncStores, services: Services): Unsubscribe {
  const { feed, location, network, outbox, saved } = stores;
  const client = createFeedClient(services.feedTransport);
  let isForeground = true;
  /** Sending before the monitor's first report could mark a submission as possibly sent while offline. */
  let isConnectivityKnown = false;
  let feedSubscriptions: Unsubscribe[] = [];

  function stopFeedSync(): void {
    feedSubscriptions.forEach((unsubscribe) => unsubscribe());
    feedSubscriptions = [];
  }

  /** Polling and the socket run only in the foreground, with a connection. */
  function restartFeedSync(): void {
    stopFeedSync();
    if (isForeground && network.getState().isConnected) {
      feedSubscriptions = [startFeedPolling(feed), startLiveUpdates(client, feed)];
    }
  }

  function enterForeground(): void {
    // Offline too, since the first refresh is what shows the cache.
    if (feed.getState().status !== 'ready') void feed.getState().refresh();
    void location.getState().refreshPosition();
    if (isConnectivityKnown) void outbox.getState().sendDue();
    // Reads storage only if the read at start-up failed.
    void saved.getState().load();
  }

  enterForeground();
  restartFeedSync();

  const subscriptions = [
    services.network.subscribe((isConnected) => {
      if (isConnected && !isConnectivityKnown) void outbox.getState().sendDue();
      isConnectivityKnown = true;
      if (isConnected === network.getState().isConnected) return;
      network.setState({ isConnected });
      if (isConnected) void outbox.getState().sendRetries();
      restartFeedSync();
    }),
    services.lifecycle.subscribe((isNowForeground) => {
      if (isNowForeground === isForeground) return;
      isForeground = isNowForeground;
      if (isForeground) enterForeground();
      // Timers pause in the background, and a user who leaves for directions may not return soon.
      else void outbox.getState().sendUndoPending();
      restartFeedSync();
    }),
    stopFeedSync,
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
