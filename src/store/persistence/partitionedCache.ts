import * as v from 'valibot';
import { positiveCountSchema } from '../../domain/schemas';
import type { FileStorage, KeyValueStorage } from '../../services/services';
import { attemptStorage, createStoredValue } from './storedValue';

/** Tells a failed write apart from a failure of the download that feeds it. */
export class CacheWriteError extends Error {}

interface Manifest<Metadata> {
  /** Part of each part's name, so that a new version never overwrites the committed one. */
  generation: string;
  partCount: number;
  metadata: Metadata;
}

interface PartitionedCacheOptions<Metadata> {
  name: string;
  storage: KeyValueStorage;
  partStorage: FileStorage;
  metadataSchema: v.GenericSchema<unknown, Metadata>;
  createUuid(): string;
}

/**
 * A download stored as numbered parts and committed by one manifest write. The caller runs one
 * `replace` or `clear` at a time.
 */
export interface PartitionedCache<Metadata> {
  /** Resolves to null when nothing is committed or the manifest is unreadable. */
  readManifest(): Promise<Manifest<Metadata> | null>;
  readPart(manifest: Manifest<Metadata>, partIndex: number): Promise<string>;
  /** Commits the parts that `write` appends. If it rejects, the committed version is unchanged. */
  replace(
    write: (appendPart: (text: string) => Promise<void>) => Promise<Metadata>,
  ): Promise<Metadata>;
  updateMetadata(changes: Partial<Metadata>): Promise<void>;
  clear(): Promise<void>;
}

function throwWriteError(cause: unknown): never {
  throw new CacheWriteError('Cache write failed', { cause });
}

export function createPartitionedCache<Metadata>(
  options: PartitionedCacheOptions<Metadata>,
): PartitionedCache<Metadata> {
  const { name, storage, partStorage, metadataSchema, createUuid } = options;
  const partPrefix = `${name}.part.`;
  const storedManifest = createStoredValue<Manifest<Metadata> | null>({
    storage,
    key: `${name}.manifest`,
    schema: v.nullable(
      v.object({
        generation: v.string(),
        partCount: positiveCountSchema,
        metadata: metadataSchema,
      }),
    ),
    defaultValue: null,
  });

  let initialCleanup: Promise<boolean> | undefined;

  function getPartName(generation: string, partIndex: number): string {
    return `${partPrefix}${generation}.${partIndex}`;
  }

  async function deleteUncommittedParts(): Promise<void> {
    const manifest = await storedManifest.read();
    for (const partName of await partStorage.listFileNames()) {
      const isCommitted = manifest && partName.startsWith(`${partPrefix}${manifest.generation}.`);
      if (partName.startsWith(partPrefix) && !isCommitted) await partStorage.deleteFile(partName);
    }
  }

  /** Frees the space of a write that process termination cut short. */
  function cleanUpOnce(): Promise<boolean> {
    initialCleanup ??= attemptStorage(deleteUncommittedParts());
    return initialCleanup;
  }

  return {
    readManifest() {
      void cleanUpOnce();
      return storedManifest.read().catch(() => null);
    },

    readPart: (manifest, partIndex) =>
      partStorage.readText(getPartName(manifest.generation, partIndex)),

    async replace(write) {
      // Parts written beside an unreadable manifest could be neither committed nor deleted.
      await storedManifest.read().catch(throwWriteError);
      await cleanUpOnce();
      const generation = createUuid();
      let partCount = 0;
      try {
        const metadata = await write((text) =>
          partStorage.writeText(getPartName(generation, partCount++), text).catch(throwWriteError),
        );
        await storedManifest
          .update(() => ({ generation, partCount, metadata }))
          .catch(throwWriteError);
        return metadata;
      } finally {
        await attemptStorage(deleteUncommittedParts());
      }
    },

    async updateMetadata(changes) {
      await storedManifest.update(
        (manifest) => manifest && { ...manifest, metadata: { ...manifest.metadata, ...changes } },
      );
    },

    async clear() {
      await storedManifest.update(() => null);
      await attemptStorage(deleteUncommittedParts());
    },
  };
}
