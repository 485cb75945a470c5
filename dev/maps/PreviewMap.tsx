import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates, Viewport } from '../../src/domain/geo';
import { getSelectionLabel } from '../../src/domain/markers/mapMarker';
import { type Point, projectCoordinates } from '../../src/domain/mercator';
import { getFrameOrigin, type MapFrame } from '../../src/services/device/map/camera';
import { getMarkerZIndex, Z_INDEX } from '../../src/services/device/map/stackingOrder';
import { useMapFrame } from '../../src/services/device/map/useMapFrame';
import { UserDot } from '../../src/services/device/map/UserDot';
import { WaypointDot } from '../../src/services/device/map/WaypointDot';
import type { StationMapProps } from '../../src/services/stationMap';
import { Basemap } from './Basemap';
import { PreviewRoute } from './PreviewRoute';
import { usePointerGestures } from './usePointerGestures';
import { usePreviewCamera } from './usePreviewCamera';

/** How far outside the view a marker's centre can lie while part of it shows. */
const MARKER_RADIUS = 80;

/** The `StationMap` for the browser preview. It needs no tile server. */
export function PreviewMap(props: StationMapProps): ReactElement {
  const { frame, handleLayout } = useMapFrame(props.padding);
  const camera = usePreviewCamera(props, frame);
  const gestureHandlers = usePointerGestures(camera);

  return (
    <View testID="station-map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div style={SURFACE_STYLE} {...gestureHandlers}>
        {frame && <MapLayers map={props} viewport={camera.viewport} frame={frame} />}
      </div>
    </View>
  );
}

interface MapLayersProps {
  map: StationMapProps;
  viewport: Viewport;
  frame: MapFrame;
}

function MapLayers({ map, viewport, frame }: MapLayersProps): ReactElement {
  const { colorScheme, userPosition } = map;
  const origin = getFrameOrigin(viewport, frame);

  function toViewPoint(coordinates: Coordinates): Point {
    const { x, y } = projectCoordinates(coordinates, viewport.zoom);
    return { x: x - origin.x, y: y - origin.y };
  }

  const waypointPoints = map.waypoints.map(toViewPoint);

  return (
    <>
      <svg aria-hidden width="100%" height="100%" onClick={() => map.onBackgroundPress()}>
        <Basemap origin={origin} zoom={viewport.zoom} colorScheme={colorScheme} />
      </svg>
      {map.route && <PreviewRoute route={map.route} toViewPoint={toViewPoint} />}
      {userPosition && (
        <div
          data-testid="map-user-position"
          style={getDotStyle(toViewPoint(userPosition), Z_INDEX.user)}
        >
          <UserDot colorScheme={colorScheme} />
        </div>
      )}
      {waypointPoints.map((point, index) => (
        <div key={index} data-testid="map-waypoint" style={getDotStyle(point, Z_INDEX.waypoint)}>
          <WaypointDot colorScheme={colorScheme} />
        </div>
      ))}
      {map.markers.map((marker) => {
        const point = toViewPoint(marker.coordinates);
        if (!isInFrame(point, frame)) return null;
        return (
          <div key={marker.key} style={getPositionStyle(point, getMarkerZIndex(marker))}>
            {/* As on a native map, the marker is a picture: its "1.2k" is not the button's text. */}
            <div aria-hidden>{map.renderMarker(marker)}</div>
            <button
              type="button"
              data-testid="map-marker"
              aria-label={map.getMarkerLabel(marker)}
              aria-current={getSelectionLabel(marker) !== null}
              style={BUTTON_STYLE}
              onClick={() => map.onMarkerPress(marker)}
            />
          </div>
        );
      })}
    </>
  );
}

function isInFrame({ x, y }: Point, { width, height }: MapFrame): boolean {
  return (
    Math.abs(x - width / 2) < width / 2 + MARKER_RADIUS &&
    Math.abs(y - height / 2) < height / 2 + MARKER_RADIUS
  );
}

function getPositionStyle({ x, y }: Point, zIndex: number): CSSProperties {
  return {
    position: 'absolute',
    left: Math.round(x),
    top: Math.round(y),
    zIndex,
    transform: 'translate(-50%, -50%)',
  };
}

function getDotStyle(point: Point, zIndex: number): CSSProperties {
  return { ...getPositionStyle(point, zIndex), pointerEvents: 'none' };
}

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

const BUTTON_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  border: 0,
  padding: 0,
  background: 'none',
  cursor: 'pointer',
};
