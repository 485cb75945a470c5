import type { ReactElement } from 'react';

import type { MapMarker } from '../../../domain/markers/mapMarker';
import type { StationMapProps } from '../../stationMap';
import { RouteOverlay } from './RouteOverlay';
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
  const markers = [...props.markers].sort((a, b) => (a.key < b.key ? -1 : 1));

  return (
    <>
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
      {markers.map((marker) => {
        const isSelected = marker.key === props.selectedMarkerKey;
        return (
          <StaticMarker
            key={getAppearanceKey(marker, isSelected)}
            coordinates={marker.coordinates}
            zIndex={getMarkerZIndex(marker, isSelected)}
            accessibilityLabel={props.getMarkerLabel(marker)}
            onPress={() => props.onMarkerPress(marker)}
          >
            {props.renderMarker(marker, isSelected)}
          </StaticMarker>
        );
      })}
    </>
  );
}

function getAppearanceKey(marker: MapMarker, isSelected: boolean): string {
  const stationCount = marker.kind === 'cluster' ? marker.stationCount : marker.stationIds.length;
  return [marker.key, marker.kind, marker.category, stationCount, isSelected].join(':');
}
