import type { KeyValueStorage } from '../../src/services/services';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, every read rejects. */
  failReads: boolean;
  /** While true, `setItem` rejects, as on a full disk. */
  failWrites: boolean;
}

export function createMemoryStorage(entries = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    entries,
    failReads: false,
    failWrites: false,
    async getItem(key) {
      if (storage.failReads) throw new Error(`Simulated read failure for ${key}`);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.failWrites) throw new Error(`Simulated write failure for ${key}`);
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async getAllKeys() {
      if (storage.failReads) throw new Error('Simulated read failure for the key list');
      return [...entries.keys()];
    },
  };
  return storage;
}
