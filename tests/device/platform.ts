import { Platform } from 'react-native';

/** Lasts until `jest.restoreAllMocks`. */
export function setPlatform(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
}
