import type { StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import { parseRoads } from '../domain/payloads/roadsParser';
import type { RoadNetwork } from '../domain/trip/roadNetwork';
import type { Services } from '../services/services';
import { createPayloadStore, type PayloadState } from './payloadStore';

export type RoadsState = PayloadState<RoadNetwork>;

export function createRoadsStore(services: Services, client: FeedClient): StoreApi<RoadsState> {
  return createPayloadStore(services, client, { name: 'roads', path: '/roads', parse: parseRoads });
}
