import type { FileStorage } from '../../src/services/services';

const CACHE_NAME = 'preview-files';

/** Files in the browser's Cache Storage, which survives a reload and has no 5 MB limit. */
export function createCacheFiles(): FileStorage {
  const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);
  const getKey = (fileName: string): string => `/${encodeURIComponent(fileName)}`;

  return {
    async readText(fileName) {
      const response = await (await openCache()).match(getKey(fileName));
      if (!response) throw new Error(`File ${fileName} does not exist.`);
      return response.text();
    },
    async writeText(fileName, text) {
      await (await openCache()).put(getKey(fileName), new Response(text));
    },
    async deleteFile(fileName) {
      await (await openCache()).delete(getKey(fileName));
    },
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    },
  };
}
