import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import { parseJson } from '../api/json';
import { parsePlaces, type PlaceIndex } from '../domain/search/places';
import type { Services } from '../services/services';
import { coalesceCalls, createSerialQueue } from './concurrency';
import { createPartitionedCache } from './persistence/partitionedCache';
import { attemptStorage } from './persistence/storedValue';
import { isRevalidationDue } from './revalidation';

/** No action rejects. */
export interface PlacesState {
  status: 'idle' | 'loading' | 'ready' | 'unavailable';
  index: PlaceIndex | null;
  /** Builds `index` from the cached file, or from a download when there is no usable one. */
  load(): Promise<void>;
  /** Downloads the file when it is missing or was last checked a week ago or more. */
  refreshIfDue(): Promise<void>;
}

export function createPlacesStore(services: Services, client: FeedClient): StoreApi<PlacesState> {
  const cache = createPartitionedCache({
    name: 'places',
    storage: services.storage,
    partStorage: services.files,
    metadataSchema: v.object({ etag: v.nullable(v.string()), checkedAtMs: v.number() }),
    createUuid: services.createUuid,
  });

  const enqueue = createSerialQueue();

  return createStore<PlacesState>()((set, get) => {
    /** Resolves to whether `index` is ready. */
    async function loadCache(): Promise<boolean> {
      const manifest = await cache.readManifest();
      const text = manifest ? await cache.readPart(manifest, 0).catch(() => '') : '';
      const index = get().index ?? parsePlaces(parseJson(text));
      if (index) set({ status: 'ready', index });
      return index !== null;
    }

    async function downloadPlaces(etag: string | null): Promise<void> {
      const document = await client.getDocument('/places', etag).catch(() => undefined);
      if (document === null) {
        await attemptStorage(cache.updateMetadata({ checkedAtMs: Date.now() }));
        return;
      }
      const index = document && parsePlaces(parseJson(document.text));
      if (!index) return;
      // Before the first `load`, the index served only to validate the download.
      if (get().status !== 'idle') set({ status: 'ready', index });
      await attemptStorage(
        cache.replace(async (appendPart) => {
          await appendPart(document.text);
          return { etag: document.etag, checkedAtMs: Date.now() };
        }),
      );
    }

    return {
      status: 'idle',
      index: null,

      load: coalesceCalls(async () => {
        if (get().status === 'ready') return;
        set({ status: 'loading' });
        if (await loadCache()) return;
        // Queued behind a background download, which may supply the file in the meantime.
        await enqueue(async () => {
          if (!(await loadCache())) await downloadPlaces(null);
        });
        if (get().status !== 'ready') set({ status: 'unavailable' });
      }),

      refreshIfDue: coalesceCalls(() =>
        enqueue(async () => {
          const metadata = (await cache.readManifest())?.metadata;
          if (!metadata || get().status === 'unavailable') await downloadPlaces(null);
          else if (isRevalidationDue(metadata.checkedAtMs)) await downloadPlaces(metadata.etag);
        }),
      ),
    };
  });
}
