import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileStorage } from '../services';

const DIRECTORY_NAME = 'station-data';

export function createFileStorage(): FileStorage {
  // iOS backs up the document directory, and expo-file-system cannot exclude a file from that.
  // Android has backup disabled, and its cache directory is what storage cleaners delete first.
  const parentDirectory = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  const directory = new Directory(parentDirectory, DIRECTORY_NAME);

  return {
    async readText(fileName) {
      return new File(directory, fileName).text();
    },
    async writeText(fileName, text) {
      directory.create({ idempotent: true });
      await new File(directory, fileName).write(text);
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    async listFileNames() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
  };
}
