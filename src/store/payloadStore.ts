import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DocumentPath, FeedClient } from '../api/feedClient';
import { getRequestFailure } from '../api/requestFailure';
import { ResponseError } from '../api/responseError';
import type { Steps } from '../domain/steps';
import type { Services } from '../services/services';
import { coalesceCalls, createSerialQueue } from './concurrency';
import { createPartitionedCache } from './persistence/partitionedCache';
import { attemptStorage } from './persistence/storedValue';
import { isRevalidationDue } from './revalidation';
import { runStepsInSlices } from './stepRunner';

/**
 * - `offline`: no server answered.
 * - `failed`: the server answered with an error or an unusable body.
 * - `absent`: the server has no such payload.
 */
const PAYLOAD_FAILURES = ['offline', 'failed', 'absent'] as const;

type PayloadFailure = (typeof PAYLOAD_FAILURES)[number];

/** No action rejects. */
export interface PayloadState<Value> {
  status: 'idle' | 'loading' | 'ready' | PayloadFailure;
  value: Value | null;
  /** Builds `value` from the cached file, or from a download when there is no usable one. */
  load(): Promise<void>;
  /** Downloads the file when it is missing or was last checked a week ago or more. */
  refreshIfDue(): Promise<void>;
}

interface PayloadOptions<Value> {
  /** The prefix of the cache's key and file. */
  name: string;
  path: DocumentPath;
  /** Returns null when `text` is corrupt or has an unknown format. */
  parse(text: string): Steps<Value | null>;
}

export function isPayloadFailure(status: string): status is PayloadFailure {
  return PAYLOAD_FAILURES.some((failure) => failure === status);
}

function getFailure(error: unknown): PayloadFailure {
  if (getRequestFailure(error) === 'network') return 'offline';
  return error instanceof ResponseError && error.status === 404 ? 'absent' : 'failed';
}

/** A file that is downloaded in the background, and read only when a screen needs it. */
export function createPayloadStore<Value>(
  services: Services,
  client: FeedClient,
  { name, path, parse }: PayloadOptions<Value>,
): StoreApi<PayloadState<Value>> {
  const cache = createPartitionedCache({
    name,
    storage: services.storage,
    partStorage: services.files,
    metadataSchema: v.object({ etag: v.nullable(v.string()), checkedAtMs: v.number() }),
    createUuid: services.createUuid,
  });

  const enqueue = createSerialQueue();

  return createStore<PayloadState<Value>>()((set, get) => {
    /** Resolves to whether `value` is ready. */
    async function loadCache(): Promise<boolean> {
      const manifest = await cache.readManifest();
      const text = manifest && (await cache.readPart(manifest, 0).catch(() => null));
      const value = text && !get().value ? await runStepsInSlices(parse(text)) : null;
      // A download that finished in the meantime is newer than the file that was read.
      if (value && !get().value) set({ status: 'ready', value });
      return get().status === 'ready';
    }

    /** Resolves to null on success. */
    async function downloadPayload(etag: string | null): Promise<PayloadFailure | null> {
      const document = await client.getDocument(path, etag).catch(getFailure);
      if (typeof document === 'string') return document;
      if (document === null) {
        await attemptStorage(cache.updateMetadata({ checkedAtMs: Date.now() }));
        return null;
      }
      const value = await runStepsInSlices(parse(document.text));
      if (!value) return 'failed';
      await attemptStorage(
        cache.replace(async (appendPart) => {
          await appendPart(document.text);
          return { etag: document.etag, checkedAtMs: Date.now() };
        }),
      );
      // Before the first `load`, `value` served only to validate the download.
      if (get().status !== 'idle') set({ status: 'ready', value });
      return null;
    }

    async function downloadMissingPayload(): Promise<void> {
      const failure = await downloadPayload(null);
      if (failure) set({ status: failure });
    }

    return {
      status: 'idle',
      value: null,

      load: coalesceCalls(async () => {
        if (get().status === 'ready') return;
        set({ status: 'loading' });
        if (await loadCache()) return;
        // Queued behind a background download, which may supply the file in the meantime.
        await enqueue(async () => {
          if (!(await loadCache())) await downloadMissingPayload();
        });
      }),

      refreshIfDue: coalesceCalls(() =>
        enqueue(async () => {
          const metadata = (await cache.readManifest())?.metadata;
          if (isPayloadFailure(get().status)) await downloadMissingPayload();
          else if (!metadata) await downloadPayload(null);
          else if (isRevalidationDue(metadata.checkedAtMs)) await downloadPayload(metadata.etag);
        }),
      ),
    };
  });
}
