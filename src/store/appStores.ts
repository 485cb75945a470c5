import type { StoreApi } from 'zustand/vanilla';
import { createFeedClient } from '../api/feedClient';
import type { Services, Unsubscribe } from '../services/services';
import { createClockStore, startClock, type ClockState } from './clockStore';
import { createFeedStore, type FeedState } from './feedStore';
import { createE20Store, type E20State } from './e20Store';
import { createFilterStore, type FilterStoreState } from './filterStore';
import { createLocationStore, type LocationState } from './locationStore';
import { createNetworkStore, type NetworkState } from './networkStore';
import { createOutboxStore, type OutboxState } from './outboxStore';
import { createE20Cache } from './persistence/e20Cache';
import { createFeedCache } from './persistence/feedCache';
import { createPlacesStore, type PlacesState } from './placesStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createRecentPlacesStore, type RecentPlacesState } from './recentPlacesStore';
import { createRoadsStore, type RoadsState } from './roadsStore';
import { createSavedStore, type SavedState } from './savedStore';
import { createSavedTripsStore, type SavedTripsState } from './savedTripsStore';
import { createStationIndexStore, type StationIndexState } from './stationIndexStore';
import { startDeviceSync } from './sync/deviceSync';
import { startE20Sync } from './sync/e20Sync';
import { startOutboxRetries } from './sync/outboxRetries';
import { startPayloadSync } from './sync/payloadSync';
import { startSavedSync } from './sync/savedSync';
import { createTripStore, type TripState } from './tripStore';

export interface AppStores {
  preferences: StoreApi<PreferencesState>;
  filter: StoreApi<FilterStoreState>;
  clock: StoreApi<ClockState>;
  network: StoreApi<NetworkState>;
  feed: StoreApi<FeedState>;
  e20: StoreApi<E20State>;
  stationIndex: StoreApi<StationIndexState>;
  places: StoreApi<PlacesState>;
  recentPlaces: StoreApi<RecentPlacesState>;
  roads: StoreApi<RoadsState>;
  location: StoreApi<LocationState>;
  outbox: StoreApi<OutboxState>;
  saved: StoreApi<SavedState>;
  trip: StoreApi<TripState>;
  savedTrips: StoreApi<SavedTripsState>;
}

/** Performs no I/O and starts no timer. */
export function createAppStores(services: Services): AppStores {
  const client = createFeedClient(
    services.feedTransport,
    () => void outbox.getState().sendRetries(),
  );
  const network = createNetworkStore();
  const outbox = createOutboxStore(services, client, network);
  const feed = createFeedStore(client, createFeedCache(services), network);
  const e20 = createE20Store(client, createE20Cache(services, client));
  const trip = createTripStore(services.storage);
  return {
    preferences: createPreferencesStore(services.storage),
    filter: createFilterStore(services.storage),
    clock: createClockStore(),
    network,
    feed,
    e20,
    stationIndex: createStationIndexStore(feed, e20),
    places: createPlacesStore(services, client),
    recentPlaces: createRecentPlacesStore(services.storage),
    roads: createRoadsStore(services, client),
    location: createLocationStore(services.location),
    outbox,
    saved: createSavedStore(services.storage),
    trip,
    savedTrips: createSavedTripsStore(services.storage, trip),
  };
}

/** Reads the small values that the first screen depends on. Never rejects. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.preferences.getState().load(),
    stores.filter.getState().load(),
    stores.outbox.getState().load(),
    stores.saved.getState().load(),
    stores.recentPlaces.getState().load(),
    stores.trip.getState().load(),
    stores.savedTrips.getState().load(),
    stores.e20.getState().loadManifest(),
  ]);
}

/** Starts all background work. Call it after `loadAppStores` has resolved. */
export function startAppStores(stores: AppStores, services: Services): Unsubscribe {
  const subscriptions = [
    startClock(stores.clock, services.lifecycle),
    startOutboxRetries(stores.outbox),
    startPayloadSync(stores.feed, [stores.places, stores.roads]),
    startSavedSync(stores.stationIndex, stores.saved),
    startE20Sync(stores),
    startDeviceSync(stores, services),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
