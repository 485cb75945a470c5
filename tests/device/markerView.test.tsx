import { render, screen } from '@testing-library/react-native';

import { MarkerView } from '../../src/components/home/MarkerView';
import { CLUSTER_MARKER, STATION_MARKER } from './mapFixtures';

const getDisc = () => screen.root.children[0];

test.each([
  [999, '999'],
  [1000, '1k'],
  [1299, '1.2k'],
  [9999, '9.9k'],
  [103_456, '103k'],
])('a cluster of %i stations is labelled %s', async (stationCount, expectedLabel) => {
  await render(<MarkerView marker={{ ...CLUSTER_MARKER, stationCount }} />);
  expect(screen.getByText(expectedLabel)).toHaveProp('allowFontScaling', false);
});

test.each([
  [2, 28],
  [186, 40],
  [103_456, 42],
])('a cluster of %i stations is %i points wide', async (stationCount, width) => {
  await render(<MarkerView marker={{ ...CLUSTER_MARKER, stationCount }} />);
  expect(getDisc()).toHaveStyle({ width });
});

test.each([
  ['ethanolFree', '#137236', 30],
  ['flex', '#1A56C4', 30],
  ['regular', '#59656D', 22],
])(
  'a station in category %s is %s and %i points wide',
  async (category, backgroundColor, width) => {
    await render(<MarkerView marker={{ ...STATION_MARKER, category }} />);
    expect(getDisc()).toHaveStyle({ backgroundColor, width });
  },
);

test('the selected station names its product', async () => {
  await render(<MarkerView marker={{ ...STATION_MARKER, selectionLabel: 'XP100' }} />);
  expect(getDisc()).toHaveTextContent('XP100');
});

test('a dot has a fixed touch target of twice its width', async () => {
  await render(<MarkerView marker={{ ...STATION_MARKER, isDot: true }} />);
  expect(getDisc()).toHaveStyle({ width: 12 });
  expect(screen.root).toHaveStyle({ width: 24, height: 24 });
});

test('several stations at one point show their count', async () => {
  const marker = { ...STATION_MARKER, stationIds: ['iocl-1', 'iocl-2', 'hpcl-3'] };
  await render(<MarkerView marker={marker} />);
  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('a single station shows no count', async () => {
  await render(<MarkerView marker={STATION_MARKER} />);
  expect(screen.queryByText('1')).toBeNull();
});
