import { fireEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { configureBuild, getAll, renderReadyMap } from './nativeMapHarness';

const PATH = [
  { lat: 19, lng: 73 },
  { lat: 13, lng: 77 },
];
const ROAD = { key: 'road', path: PATH, color: '#0B4F4A', width: 5, isDashed: false };

beforeEach(() => configureBuild('android', { android: true }));

test('a line is drawn along its path, above the lines before it', async () => {
  await renderReadyMap({ route: { lines: [{ ...ROAD, key: 'casing' }, ROAD], pins: [] } });

  expect(getAll('native-polyline')[1].props).toMatchObject({
    coordinates: [
      { latitude: 19, longitude: 73 },
      { latitude: 13, longitude: 77 },
    ],
    strokeColor: '#0B4F4A',
    zIndex: 1,
  });
});

test.each([
  ['Google Maps on Android', 'android', { android: true }, [16, 12]],
  ['Google Maps on iOS', 'ios', { ios: true }, undefined],
  ['Apple Maps', 'ios', { ios: false }, [8, 6]],
])('a dashed line uses the dash units of %s', async (_name, os, keys, expectedPattern) => {
  configureBuild(os, keys);

  await renderReadyMap({ route: { lines: [{ ...ROAD, isDashed: true }], pins: [] } });

  expect(getAll('native-polyline')[0].props.lineDashPattern).toEqual(expectedPattern);
});

test('a pin reports its press', async () => {
  const onPress = jest.fn();
  const symbol = <Text>1</Text>;
  const pin = { key: 'stop', coordinates: PATH[0], symbol, zIndex: 0, label: 'Stop 1', onPress };
  await renderReadyMap({ markers: [], route: { lines: [], pins: [pin] } });

  await fireEvent.press(getAll('native-marker')[0]);

  expect(onPress).toHaveBeenCalledTimes(1);
});
