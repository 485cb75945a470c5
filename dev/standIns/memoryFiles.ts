import type { FileStorage } from '../../src/services/services';

export interface MemoryFiles extends FileStorage {
  entries: Map<string, string>;
  /** While true, `writeText` rejects, as on a full disk. */
  failWrites: boolean;
}

export function createMemoryFiles(entries = new Map<string, string>()): MemoryFiles {
  const files: MemoryFiles = {
    entries,
    failWrites: false,
    async readText(fileName) {
      const text = entries.get(fileName);
      if (text === undefined) throw new Error(`File ${fileName} does not exist`);
      return text;
    },
    async writeText(fileName, text) {
      if (files.failWrites) throw new Error(`Simulated write failure for ${fileName}`);
      entries.set(fileName, text);
    },
    async deleteFile(fileName) {
      entries.delete(fileName);
    },
    listFileNames: async () => [...entries.keys()],
  };
  return files;
}
