import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';

import { createDeviceServices } from '../../src/services/device/deviceServices';
import { setPlatform } from './platform';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasGoogleMapsKey: { android: false, ios: true } } } },
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '6f1c2a3e-8b0d-4c57-9e21-7a4b5c6d7e8f' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'hi' }, { languageCode: null }, { languageCode: 'en' }],
}));

const createServices = () => createDeviceServices('https://api.example.invalid');

afterEach(() => jest.restoreAllMocks());

test('Android has no map without its own Google Maps key', () => {
  setPlatform('android');
  expect(createServices().StationMap).toBeNull();
});

test('values are stored in AsyncStorage', async () => {
  await createServices().storage.setItem('filter', '{}');
  expect(await AsyncStorage.getItem('filter')).toBe('{}');
});

test('device languages keep their order and omit unknown codes', () => {
  expect(createServices().getDeviceLanguages()).toEqual(['hi', 'en']);
});

test('UUIDs come from expo-crypto', () => {
  expect(createServices().createUuid()).toBe('6f1c2a3e-8b0d-4c57-9e21-7a4b5c6d7e8f');
});

test('copyText writes to the clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);
  await createServices().copyText('12.97,77.59');
  expect(setStringAsync).toHaveBeenCalledWith('12.97,77.59');
});

test('copyText rejects when the clipboard refuses the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await expect(createServices().copyText('12.97,77.59')).rejects.toThrow('clipboard');
});
