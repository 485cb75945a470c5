import * as v from 'valibot';
import type { FeedClient } from '../../api/feedClient';
import { E20PayloadParser } from '../../domain/payloads/e20PayloadParser';
import { countSchema } from '../../domain/schemas';
import type { GroupedBlock } from '../../domain/stationIndex/stationIndex';
import type { Services } from '../../services/services';
import { yieldToEventLoop } from '../concurrency';
import { createPartitionedCache } from './partitionedCache';

const metadataSchema = v.object({
  version: v.string(),
  generatedAt: v.string(),
  stationCount: countSchema,
  sizeBytes: countSchema,
  checkedAtMs: v.number(),
});

export type E20Metadata = v.InferOutput<typeof metadataSchema>;

export interface E20Data {
  metadata: E20Metadata;
  blocks: GroupedBlock[];
}

export interface E20Cache {
  readMetadata(): Promise<E20Metadata | null>;
  /** Rejects when the data is absent, unreadable or corrupt. */
  read(): Promise<E20Data>;
  /** Commits only a complete, valid payload. Rejects with `CacheWriteError` when storage fails. */
  download(onProgress: (receivedBytes: number) => void, signal: AbortSignal): Promise<E20Data>;
  recordCheck(): Promise<void>;
  clear(): Promise<void>;
}

async function parseAndYield(parser: E20PayloadParser, line: string): Promise<void> {
  // Started first, so that the timer's minimum delay elapses during the parse.
  const nextTurn = yieldToEventLoop();
  parser.parseLine(line);
  await nextTurn;
}

/** The body of `GET /stations/e20`, one file per line. */
export function createE20Cache(services: Services, client: FeedClient): E20Cache {
  const { storage, files, createUuid } = services;
  const cache = createPartitionedCache({
    name: 'e20',
    storage,
    partStorage: files,
    metadataSchema,
    createUuid,
  });

  return {
    readMetadata: async () => (await cache.readManifest())?.metadata ?? null,

    async read() {
      const manifest = await cache.readManifest();
      if (!manifest) throw new Error('E20 manifest is absent');
      const parser = new E20PayloadParser();
      let line = await cache.readPart(manifest, 0);
      for (let partIndex = 1; partIndex < manifest.partCount; partIndex++) {
        // The next part is read while the current one is parsed.
        [line] = await Promise.all([
          cache.readPart(manifest, partIndex),
          parseAndYield(parser, line),
        ]);
      }
      await parseAndYield(parser, line);
      return { metadata: manifest.metadata, blocks: parser.getPayload().blocks };
    },

    async download(onProgress, signal) {
      const parser = new E20PayloadParser();
      let sizeBytes = 0;
      const metadata = await cache.replace(async (appendPart) => {
        await client.streamE20Lines(
          {
            async onLine(line) {
              await parseAndYield(parser, line);
              await appendPart(line);
              if (signal.aborted) throw new Error('E20 download was aborted');
            },
            onProgress(receivedBytes) {
              sizeBytes = receivedBytes;
              onProgress(receivedBytes);
            },
          },
          signal,
        );
        const { version, generatedAt, stationCount } = parser.getPayload().header;
        return { version, generatedAt, stationCount, sizeBytes, checkedAtMs: Date.now() };
      });
      return { metadata, blocks: parser.getPayload().blocks };
    },

    recordCheck: () => cache.updateMetadata({ checkedAtMs: Date.now() }),
    clear: cache.clear,
  };
}
