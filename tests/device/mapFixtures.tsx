import { Text } from 'react-native';

import type { ClusterMarker, StationMarker } from '../../src/domain/markers/mapMarker';
import type { StationMapProps } from '../../src/services/stationMap';

export const STATION_MARKER: StationMarker = {
  kind: 'station',
  key: 'station',
  name: 'Lakeview Service Station',
  stationIds: ['iocl-1'],
  isDot: false,
  selectionLabel: null,
  category: 'ethanolFree',
  coordinates: { lat: 12.97, lng: 77.59 },
};

export const CLUSTER_MARKER: ClusterMarker = {
  kind: 'cluster',
  key: 'cluster',
  stationCount: 24,
  isDot: false,
  category: 'flex',
  coordinates: { lat: 19, lng: 73 },
  bounds: { south: 18, west: 72, north: 20, east: 74 },
};

/** Fitting these bounds centres the camera on one point, at the maximum zoom. */
export function createPointBounds(lat: number, lng: number) {
  return { south: lat, west: lng, north: lat, east: lng };
}

export function createMapProps(overrides: Partial<StationMapProps> = {}): StationMapProps {
  return {
    initialViewport: { lat: 22, lng: 80, zoom: 4 },
    isScreenFocused: true,
    markers: [STATION_MARKER],
    userPosition: null,
    waypoints: [],
    padding: { top: 100, bottom: 100 },
    colorScheme: 'light',
    renderMarker: (marker) => <Text>{marker.category}</Text>,
    getMarkerLabel: (marker) => `Marker ${marker.key}`,
    onMarkerPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    onRegionChange: jest.fn(),
    ...overrides,
  };
}
