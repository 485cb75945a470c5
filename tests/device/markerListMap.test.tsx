import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { MarkerListMap } from '../../dev/maps/MarkerListMap';
import type { StationMapHandle } from '../../src/services/stationMap';
import { createMapProps, createPointBounds, STATION_MARKER } from './mapFixtures';

test('reports the initial viewport, then each camera command', async () => {
  const ref = createRef<StationMapHandle>();
  const onRegionChange = jest.fn();
  await render(<MarkerListMap {...createMapProps({ ref, onRegionChange })} />);
  await act(() => ref.current.fitBounds(createPointBounds(13, 77), 12));

  expect(onRegionChange.mock.calls.map(([region]) => region.viewport)).toEqual([
    { lat: 22, lng: 80, zoom: 4 },
    { lat: expect.closeTo(13), lng: expect.closeTo(77), zoom: 12 },
  ]);
});

test('shows the camera, the user position and the waypoints as text', async () => {
  const props = createMapProps({
    userPosition: { lat: 12.9716, lng: 77.5946 },
    waypoints: [{ lat: 19, lng: 73 }],
  });
  await render(<MarkerListMap {...props} />);

  expect(screen.getByTestId('map-center')).toHaveTextContent('22.0000,80.0000');
  expect(screen.getByTestId('map-zoom')).toHaveTextContent('4.0');
  expect(screen.getByTestId('map-user-position')).toHaveTextContent('12.9716,77.5946');
  expect(screen.getByTestId('map-waypoint')).toHaveTextContent('19.0000,73.0000');
});

test('a marker is a button with its label', async () => {
  const props = createMapProps();
  await render(<MarkerListMap {...props} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Marker station' }));
  expect(props.onMarkerPress).toHaveBeenCalledWith(STATION_MARKER);
});
