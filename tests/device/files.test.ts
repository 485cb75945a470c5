import { Directory, File, Paths } from 'expo-file-system';

import { createFileStorage } from '../../src/services/device/files';
import { setPlatform } from './platform';

// jest-expo replaces the native module with expo-file-system's own in-memory file system.
afterEach(() => {
  for (const parentDirectory of [Paths.cache, Paths.document]) {
    const directory = new Directory(parentDirectory, 'station-data');
    if (directory.exists) directory.delete();
  }
  jest.restoreAllMocks();
});

test('a second write replaces the text', async () => {
  const files = createFileStorage();
  await files.writeText('places.json', 'a longer first version');
  await files.writeText('places.json', 'बेंगलुरु');
  expect(await files.readText('places.json')).toBe('बेंगलुरु');
});

test('reading a missing file rejects', async () => {
  await expect(createFileStorage().readText('places.json')).rejects.toThrow();
});

test('the list is empty before the first write', async () => {
  expect(await createFileStorage().listFileNames()).toEqual([]);
});

test('a deleted file leaves the list', async () => {
  const files = createFileStorage();
  await files.writeText('e20-0.json', '[]');
  await files.writeText('e20-1.json', '[]');
  await files.deleteFile('e20-0.json');
  expect(await files.listFileNames()).toEqual(['e20-1.json']);
});

test('deleting a missing file resolves', async () => {
  await expect(createFileStorage().deleteFile('places.json')).resolves.toBeUndefined();
});

test.each([
  ['ios', 'cache'],
  ['android', 'document'],
])('on %s, files are in the %s directory', async (os, parentName) => {
  setPlatform(os);
  await createFileStorage().writeText('places.json', '[]');
  expect(new File(Paths[parentName], 'station-data', 'places.json').exists).toBe(true);
});
