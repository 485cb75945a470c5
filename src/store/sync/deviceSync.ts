import { createFeedClient } from '../../api/feedClient';
import type { Services, Unsubscribe } from '../../services/services';
import type { AppStores } from '../appStores';
import { startDatasetPolling } from './datasetPolling';
import { startLiveUpdates } from './liveUpdates';

/** Reacts to the start, to changes of connectivity, and to moves to and from the foreground. */
export function startDeviceSync(stores: AppStores, services: Services): Unsubscribe {
  const { dataset, location, network, outbox, saved } = stores;
  const client = createFeedClient(services.feedTransport);
  let isForeground = true;
  /** Sending before the monitor's first report could use an attempt while offline. */
  let isLinkKnown = false;
  let feedSubscriptions: Unsubscribe[] = [];

  function stopFeedSync(): void {
    feedSubscriptions.forEach((unsubscribe) => unsubscribe());
    feedSubscriptions = [];
  }

  /** Polling and the socket run only in the foreground, with a link. */
  function restartFeedSync(): void {
    stopFeedSync();
    if (isForeground && network.getState().isConnected) {
      feedSubscriptions = [startDatasetPolling(dataset), startLiveUpdates(client, dataset)];
    }
  }

  function enterForeground(): void {
    // Offline too, since the first refresh is what shows the cache.
    if (dataset.getState().status !== 'ready') void dataset.getState().refresh();
    void location.getState().refreshPosition();
    if (isLinkKnown) void outbox.getState().sendDue();
    // Reads storage only if the read at start-up failed.
    void saved.getState().load();
  }

  enterForeground();
  restartFeedSync();

  const subscriptions = [
    services.network.subscribe((isConnected) => {
      if (isConnected && !isLinkKnown) void outbox.getState().sendDue();
      isLinkKnown = true;
      if (isConnected === network.getState().isConnected) return;
      network.setState({ isConnected });
      if (isConnected) void outbox.getState().sendAll();
      restartFeedSync();
    }),
    services.lifecycle.subscribe((isNowForeground) => {
      if (isNowForeground === isForeground) return;
      isForeground = isNowForeground;
      if (isForeground) enterForeground();
      restartFeedSync();
    }),
    stopFeedSync,
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
