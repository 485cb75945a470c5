import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { advanceTime, launchApp, relaunchApp } from '../support/renderApp';
import { expectText, navigateTo, submitReport } from '../support/userActions';

// The real adapters and stores run. Only the native modules and the server are replaced.
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('../../src/services/device/map/selectStationMap', () => ({
  selectStationMap: () => null,
}));

const STATION_URL = '/station/iocl-900001';

function createListeners() {
  const listeners = new Set<(value) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(value) {
      await act(() => listeners.forEach((listener) => listener(value)));
      await advanceTime();
    },
  };
}

async function launchOnDevice() {
  await AsyncStorage.clear();
  let isConnected = true;
  const server = createMemoryFeed({ isConnected: () => isConnected });
  const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
  globalThis.WebSocket = jest.fn(() => ({ close() {} }));

  const netInfo = createListeners();
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener({ isConnected });
    return netInfo.add(listener);
  });
  const appState = createListeners();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_event, listener) => ({ remove: appState.add(listener) }));

  await launchApp(createDeviceServices(server.baseUrl), STATION_URL);
  return {
    server,
    fetch,
    setAppState: appState.emit,
    setConnected(isNowConnected: boolean) {
      isConnected = isNowConnected;
      return netInfo.emit({ isConnected });
    },
    relaunch: () => relaunchApp(createDeviceServices(server.baseUrl), STATION_URL),
  };
}

test('a report written offline is sent when NetInfo reports a connection', async () => {
  const device = await launchOnDevice();
  await device.setConnected(false);
  await submitReport('Wrong location');
  expect(device.server.submissions.size).toBe(0);

  await device.setConnected(true);

  expect([...device.server.submissions.values()]).toMatchObject([{ reason: 'wrong_location' }]);
});

test('a listing has aged when AppState reports a resume after 40 days', async () => {
  const device = await launchOnDevice();
  expectText(/High/);

  await device.setAppState('background');
  jest.setSystemTime(Date.now() + 40 * 24 * 3_600_000);
  await device.setAppState('active');

  expectText(/Low/);
});

test('a report whose send is cut by termination is stored once after the next launch', async () => {
  const device = await launchOnDevice();
  // The server commits the report, and the process ends before the response arrives.
  device.fetch.mockImplementation((url, init) => {
    const response = device.server.fetch(url, init);
    return url.endsWith('/reports') ? new Promise(() => {}) : response;
  });
  await submitReport('Wrong location');
  jest.clearAllTimers();
  device.fetch.mockImplementation(device.server.fetch);

  await device.relaunch();
  await advanceTime(60_000);

  expect(device.server.requests.filter(({ path }) => path === '/reports')).toHaveLength(2);
  expect(device.server.submissions.size).toBe(1);
  await navigateTo('/my-reports');
  expectText('Sent');
});
