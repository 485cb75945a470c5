import * as v from 'valibot';
import type { FeedDocument } from '../../api/feedClient';
import { countSchema } from '../../domain/schemas';
import type { FileStorage, KeyValueStorage, Services } from '../../services/services';
import { createPartitionedCache } from './partitionedCache';

/** At most 480 KB as UTF-8. Android cannot read an AsyncStorage value above about 2 MB. */
const CHUNK_LENGTH = 160_000;

export interface FeedCache {
  /** Resolves to null when the cache is absent or unreadable. */
  read(): Promise<FeedDocument | null>;
  write(document: FeedDocument): Promise<void>;
}

function createChunkStorage(storage: KeyValueStorage): FileStorage {
  return {
    async readText(key) {
      const text = await storage.getItem(key);
      if (text === null) throw new Error(`Storage key ${key} does not exist`);
      return text;
    },
    writeText: (key, text) => storage.setItem(key, text),
    deleteFile: (key) => storage.removeItem(key),
    listFileNames: async () => [...(await storage.getAllKeys())],
  };
}

/** Never splits a surrogate pair, because half of one does not survive encoding as UTF-8. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** The body of `GET /stations`, as received, in AsyncStorage. */
export function createFeedCache({
  storage,
  createUuid,
}: Pick<Services, 'storage' | 'createUuid'>): FeedCache {
  const cache = createPartitionedCache({
    name: 'stations',
    storage,
    partStorage: createChunkStorage(storage),
    metadataSchema: v.object({ etag: v.nullable(v.string()), textLength: countSchema }),
    createUuid,
  });

  return {
    async read() {
      const manifest = await cache.readManifest();
      if (!manifest) return null;
      try {
        const chunks = await Promise.all(
          Array.from({ length: manifest.partCount }, (_, index) => cache.readPart(manifest, index)),
        );
        const text = chunks.join('');
        const { etag, textLength } = manifest.metadata;
        return text.length === textLength ? { text, etag } : null;
      } catch {
        return null;
      }
    },

    async write({ text, etag }) {
      await cache.replace(async (appendPart) => {
        for (const chunk of splitIntoChunks(text)) await appendPart(chunk);
        return { etag, textLength: text.length };
      });
    },
  };
}
