import type { ReactElement } from 'react';

import {
  compareMarkerKeys,
  countMarkerStations,
  getSelectionLabel,
  type MapMarker,
} from '../../../domain/markers/mapMarker';
import type { StationMapProps } from '../../stationMap';
import { RouteOverlay } from './RouteOverlay';
import { ScreenReaderProvider } from './ScreenReaderProvider';
import { getMarkerZIndex, Z_INDEX } from './stackingOrder';
import { StaticMarker } from './StaticMarker';
import { UserDot } from './UserDot';
import { WaypointDot } from './WaypointDot';

interface MapOverlaysProps extends Omit<StationMapProps, 'ref'> {
  dashPattern: number[] | undefined;
}

export function MapOverlays(props: MapOverlaysProps): ReactElement {
  const { colorScheme, userPosition, waypoints } = props;
  // A marker that changes position among its siblings is removed from the map and added again.
  const markers = [...props.markers].sort(compareMarkerKeys);

  return (
    <ScreenReaderProvider>
      {props.route && <RouteOverlay route={props.route} dashPattern={props.dashPattern} />}
      {waypoints.map((waypoint, index) => (
        <StaticMarker
          key={`${colorScheme}:${index}`}
          coordinates={waypoint}
          zIndex={Z_INDEX.waypoint}
        >
          <WaypointDot colorScheme={colorScheme} />
        </StaticMarker>
      ))}
      {/* Not `showsUserLocation`, which keeps requesting positions while the map is open. */}
      {userPosition && (
        <StaticMarker key={colorScheme} coordinates={userPosition} zIndex={Z_INDEX.user}>
          <UserDot colorScheme={colorScheme} />
        </StaticMarker>
      )}
      {markers.map((marker) => (
        <StaticMarker
          key={getAppearanceKey(marker)}
          coordinates={marker.coordinates}
          zIndex={getMarkerZIndex(marker)}
          accessibilityLabel={props.getMarkerLabel(marker)}
          onPress={() => props.onMarkerPress(marker)}
        >
          {props.renderMarker(marker)}
        </StaticMarker>
      ))}
    </ScreenReaderProvider>
  );
}

function getAppearanceKey(marker: MapMarker): string {
  const { key, category, isDot } = marker;
  // A dot shows no count.
  return [key, category, isDot || countMarkerStations(marker), getSelectionLabel(marker)].join(':');
}
