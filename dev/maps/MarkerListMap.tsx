import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { Coordinates } from '../../src/domain/geo';
import { getSelectionLabel } from '../../src/domain/markers/mapMarker';
import { getVisibleRegion } from '../../src/services/device/map/camera';
import { useCameraTarget } from '../../src/services/device/map/useCameraTarget';
import type { StationMapProps } from '../../src/services/stationMap';

const PHONE_SIZE = { width: 390, height: 844 };

/**
 * The `StationMap` for tests: one button per marker, and the map's state as text.
 *
 * | Test ID             | Content                                        |
 * | ------------------- | ---------------------------------------------- |
 * | `station-map`       | Everything below                               |
 * | `map-background`    | Press it to tap the empty map                  |
 * | `map-marker`        | One per marker, labelled by `getMarkerLabel`   |
 * | `map-center`        | `12.9716,77.5946`                              |
 * | `map-zoom`          | `13.0`                                         |
 * | `map-user-position` | `12.9716,77.5946`; absent without a position   |
 * | `map-waypoint`      | `12.9716,77.5946`; one per waypoint            |
 * | `map-route-line`    | The key of each line of `route`                |
 * | `map-route-pin`     | One per pin of `route`, with its label         |
 */
export function MarkerListMap({ ref, padding, ...props }: StationMapProps): ReactElement {
  const { top, bottom } = padding;
  const frame = useMemo(() => ({ ...PHONE_SIZE, padding: { top, bottom } }), [top, bottom]);
  const [initialViewport] = useState(props.initialViewport);
  const viewport = useCameraTarget(ref, frame).target ?? initialViewport;

  const reportRegion = useEffectEvent(props.onRegionChange);
  useEffect(() => {
    reportRegion(getVisibleRegion(viewport, frame));
  }, [viewport, frame]);

  return (
    <View testID="station-map">
      <Pressable testID="map-background" onPress={() => props.onBackgroundPress()} />
      <Text testID="map-center">{formatCoordinates(viewport)}</Text>
      <Text testID="map-zoom">{viewport.zoom.toFixed(1)}</Text>
      {props.userPosition && (
        <Text testID="map-user-position">{formatCoordinates(props.userPosition)}</Text>
      )}
      {props.waypoints.map((waypoint, index) => (
        <Text key={index} testID="map-waypoint">
          {formatCoordinates(waypoint)}
        </Text>
      ))}
      {props.route?.lines.map(({ key }) => (
        <Text key={key} testID="map-route-line">
          {key}
        </Text>
      ))}
      {props.route?.pins.map(({ key, label, symbol, onPress }) => (
        <Pressable
          key={key}
          testID="map-route-pin"
          role="button"
          aria-label={label}
          onPress={onPress}
        >
          {symbol}
        </Pressable>
      ))}
      {props.markers.map((marker) => (
        <Pressable
          key={marker.key}
          testID="map-marker"
          role="button"
          aria-label={props.getMarkerLabel(marker)}
          aria-selected={getSelectionLabel(marker) !== null}
          onPress={() => props.onMarkerPress(marker)}
        >
          {props.renderMarker(marker)}
        </Pressable>
      ))}
    </View>
  );
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)},${lng.toFixed(4)}`;
}
