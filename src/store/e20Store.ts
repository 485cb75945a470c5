import { createStore, type StoreApi } from 'zustand/vanilla';
import type { E20Meta, FeedClient } from '../api/feedClient';
import { getRequestFailure, type RequestFailure } from '../api/requestFailure';
import type { GroupedBlock } from '../domain/stationIndex/stationIndex';
import { coalesceCalls, createSerialQueue } from './concurrency';
import type { E20Cache, E20Data, E20Metadata } from './persistence/e20Cache';
import { CacheWriteError } from './persistence/partitionedCache';
import { attemptStorage } from './persistence/storedValue';
import { isRevalidationDue } from './revalidation';

export type E20Transfer =
  | { kind: 'idle' }
  | { kind: 'checking' }
  | { kind: 'downloading'; progress: number }
  | { kind: 'failed'; cause: RequestFailure | 'storage' };

type DownloadOutcome = 'updated' | 'current' | 'failed' | 'cancelled';

/** No action rejects. */
export interface E20State {
  /** `stored`: on disk, but not read. */
  status: 'absent' | 'stored' | 'loading' | 'ready';
  blocks: GroupedBlock[];
  stored: Pick<E20Metadata, 'generatedAt' | 'stationCount' | 'sizeBytes'> | null;
  downloadInfo: Pick<E20Meta, 'stationCount' | 'downloadBytes' | 'uncompressedBytes'> | null;
  transfer: E20Transfer;
  /** Sets `status` and `stored` from the manifest, without reading a block. */
  loadManifest(): Promise<void>;
  /** Reads the stored blocks, unless they are absent or already read. */
  load(): Promise<void>;
  /** On the user's request, so a failure is shown in `transfer`. */
  fetchDownloadInfo(): Promise<void>;
  /** Without the user's request, so a failure is not shown. */
  prefetchDownloadInfo(): Promise<void>;
  clearFailure(): void;
  download(): Promise<DownloadOutcome>;
  /** Updates loaded data that was last checked a week ago or more. A failure is not shown. */
  refreshIfDue(): Promise<void>;
  cancel(): void;
  remove(): Promise<void>;
}

const IDLE: E20Transfer = { kind: 'idle' };

function toStoredSummary({
  generatedAt,
  stationCount,
  sizeBytes,
}: E20Metadata): E20State['stored'] {
  return { generatedAt, stationCount, sizeBytes };
}

export function createE20Store(client: FeedClient, cache: E20Cache): StoreApi<E20State> {
  const enqueue = createSerialQueue();
  let downloadController: AbortController | null = null;

  return createStore<E20State>()((set, get) => {
    function setData({ metadata, blocks }: E20Data): void {
      set({ status: 'ready', blocks, stored: toStoredSummary(metadata) });
    }

    function setAbsent(): void {
      set({ status: 'absent', blocks: [], stored: null });
    }

    async function readBlocks(): Promise<void> {
      if (get().status !== 'stored') return;
      set({ status: 'loading' });
      await cache.read().then(setData, setAbsent);
    }

    async function fetchMeta(signal?: AbortSignal): Promise<E20Meta> {
      const meta = await client.getE20Meta(signal);
      set({ downloadInfo: meta });
      return meta;
    }

    /** Rounds to whole percents, which bounds the number of renders. */
    function setProgress(fraction: number): void {
      const progress = Math.min(1, Math.floor(fraction * 100) / 100);
      const { transfer } = get();
      if (transfer.kind !== 'downloading' || transfer.progress !== progress) {
        set({ transfer: { kind: 'downloading', progress } });
      }
    }

    async function updateData(signal: AbortSignal): Promise<DownloadOutcome> {
      // Stored data counts as current only after it has proved readable.
      await readBlocks();
      const meta = await fetchMeta(signal);
      // Recorded before the transfer, so that a failing one does not repeat on every resume.
      await attemptStorage(cache.recordCheck());
      const isCurrent = (await cache.readMetadata())?.version === meta.version;
      if (isCurrent && get().status === 'ready') return 'current';
      setProgress(0);
      setData(await cache.download((bytes) => setProgress(bytes / meta.uncompressedBytes), signal));
      return 'updated';
    }

    const download = coalesceCalls(async (): Promise<DownloadOutcome> => {
      const controller = new AbortController();
      downloadController = controller;
      set({ transfer: { kind: 'checking' } });
      try {
        const outcome = await enqueue(() => updateData(controller.signal));
        set({ transfer: IDLE });
        return outcome;
      } catch (error) {
        const cause = error instanceof CacheWriteError ? 'storage' : getRequestFailure(error);
        set({ transfer: controller.signal.aborted ? IDLE : { kind: 'failed', cause } });
        return controller.signal.aborted ? 'cancelled' : 'failed';
      } finally {
        downloadController = null;
      }
    });

    return {
      status: 'absent',
      blocks: [],
      stored: null,
      downloadInfo: null,
      transfer: IDLE,

      async loadManifest() {
        const metadata = await cache.readMetadata();
        if (metadata && get().status === 'absent') {
          set({ status: 'stored', stored: toStoredSummary(metadata) });
        }
      },

      load: coalesceCalls(async () => {
        const { status } = get();
        if (status === 'stored' || status === 'loading') await enqueue(readBlocks);
      }),

      fetchDownloadInfo: coalesceCalls(async () => {
        if (downloadController) return;
        const checking: E20Transfer = { kind: 'checking' };
        set({ transfer: checking });
        const transfer = await fetchMeta().then(
          (): E20Transfer => IDLE,
          (error): E20Transfer => ({ kind: 'failed', cause: getRequestFailure(error) }),
        );
        // A download that started in the meantime owns `transfer`.
        if (get().transfer === checking) set({ transfer });
      }),

      prefetchDownloadInfo: coalesceCalls(async () => {
        if (!get().downloadInfo) await fetchMeta().then(get().clearFailure, () => undefined);
      }),

      clearFailure() {
        if (get().transfer.kind === 'failed') set({ transfer: IDLE });
      },

      download,

      async refreshIfDue() {
        const metadata = await cache.readMetadata();
        if (!metadata || !isRevalidationDue(metadata.checkedAtMs)) return;
        if (get().status !== 'ready' || downloadController) return;
        if ((await download()) === 'failed') get().clearFailure();
      },

      cancel: () => downloadController?.abort(),

      async remove() {
        get().cancel();
        if (await attemptStorage(enqueue(cache.clear))) {
          set({ transfer: IDLE });
          setAbsent();
        } else {
          set({ transfer: { kind: 'failed', cause: 'storage' } });
        }
      },
    };
  });
}
