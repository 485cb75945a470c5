import type { StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import { parseJson } from '../api/json';
import { parsePlaces } from '../domain/payloads/placesParser';
import type { PlaceIndex } from '../domain/search/places';
import type { Services } from '../services/services';
import { createPayloadStore, type PayloadState } from './payloadStore';

export type PlacesState = PayloadState<PlaceIndex>;

export function createPlacesStore(services: Services, client: FeedClient): StoreApi<PlacesState> {
  return createPayloadStore(services, client, {
    name: 'places',
    path: '/places',
    *parse(text) {
      const payload = parseJson(text);
      return yield* parsePlaces(payload);
    },
  });
}
