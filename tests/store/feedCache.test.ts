import { encodeStationFeed } from '../../dev/feedEncoding';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createFeedCache } from '../../src/store/persistence/feedCache';
import { KAVERI, findKey } from './harness';

const openCache = (storage) => createFeedCache({ storage, createUuid: () => crypto.randomUUID() });
const oldDocument = { text: 'a'.repeat(400_000), etag: 'old' };
const newDocument = { text: 'b'.repeat(400_000), etag: 'new' };

async function createFilledStorage() {
  const storage = createMemoryStorage();
  await openCache(storage).write(oldDocument);
  return storage;
}

const listValueSizes = ({ entries }) =>
  [...entries.values()].map((text) => Buffer.byteLength(text));

test('10,000 stations with three products take under 10 MB, in values under 500 KB', async () => {
  const stations = Array.from({ length: 10_000 }, (_, index) => ({
    ...KAVERI,
    id: `iocl-${100_000 + index}`,
    address: 'x'.repeat(80),
  }));
  const meta = { version: 'v1', generatedAt: '2027-01-10T00:00:00Z' };
  const document = { text: JSON.stringify(encodeStationFeed(stations, meta)), etag: null };
  const storage = createMemoryStorage();
  await openCache(storage).write(document);
  const sizes = listValueSizes(storage);
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(10_000_000);
  expect((await openCache(storage).read()).text === document.text).toBe(true);
});

test('chunks of Devanagari text stay under 500 KB', async () => {
  const storage = createMemoryStorage();
  await openCache(storage).write({ text: 'क'.repeat(400_000), etag: null });
  expect(Math.max(...listValueSizes(storage))).toBe(480_000);
});

test('no chunk boundary splits a surrogate pair', async () => {
  const storage = createMemoryStorage();
  await openCache(storage).write({ text: `a${'🚫'.repeat(200_000)}`, etag: null });
  expect([...storage.entries.values()].filter((text) => !text.isWellFormed())).toHaveLength(0);
});

test('a new version deletes the chunks of the old one', async () => {
  const storage = await createFilledStorage();
  await openCache(storage).write(newDocument);
  expect([(await openCache(storage).read()).etag, storage.entries.size]).toEqual(['new', 4]);
});

test('a missing chunk is a cache miss', async () => {
  const storage = await createFilledStorage();
  storage.entries.delete(findKey(storage.entries, /\.1$/));
  expect(await openCache(storage).read()).toBeNull();
});

describe.each([0, 1, 2, 3])('after %d of the 4 writes of a new version', (writeCount) => {
  function interruptWrites(storage, interrupt) {
    let remainingCount = writeCount;
    return {
      ...storage,
      setItem: (key, value) => (remainingCount-- > 0 ? storage.setItem(key, value) : interrupt()),
    };
  }

  test('a full disk keeps the old version and frees the new chunks', async () => {
    const storage = await createFilledStorage();
    const fullStorage = interruptWrites(storage, () => Promise.reject(new Error('Disk full')));
    await expect(openCache(fullStorage).write(newDocument)).rejects.toThrow('Cache write failed');
    expect([await openCache(storage).read(), storage.entries.size]).toEqual([oldDocument, 4]);
  });

  test('process termination keeps the old version, and the next write frees the rest', async () => {
    const storage = await createFilledStorage();
    await new Promise((onTermination) => {
      const hang = () => new Promise(() => onTermination(undefined));
      void openCache(interruptWrites(storage, hang)).write(newDocument);
    });
    expect(await openCache(storage).read()).toEqual(oldDocument);
    await openCache(storage).write(newDocument);
    expect(storage.entries.size).toBe(4);
  });
});
