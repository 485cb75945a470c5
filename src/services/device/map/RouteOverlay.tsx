import type { ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapRoute } from '../../mapRoute';
import { toLatLng } from './region';
import { Z_INDEX } from './stackingOrder';
import { StaticMarker } from './StaticMarker';

interface Props {
  route: MapRoute;
  dashPattern: number[] | undefined;
}

export function RouteOverlay({ route, dashPattern }: Props): ReactElement {
  // A marker that changes position among its siblings is removed from the map and added again.
  const pins = [...route.pins].sort((a, b) => (a.key < b.key ? -1 : 1));
  return (
    <>
      {route.lines.map(({ key, path, color, width, isDashed }, index) => (
        <Polyline
          key={key}
          coordinates={path.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
          // With a round cap, Android draws dots in place of dashes.
          lineCap={isDashed ? 'butt' : 'round'}
          lineDashPattern={isDashed ? dashPattern : undefined}
        />
      ))}
      {pins.map(({ key, coordinates, symbol, zIndex, label, onPress }) => (
        <StaticMarker
          key={key}
          coordinates={coordinates}
          zIndex={Z_INDEX.waypoint + 1 + zIndex}
          accessibilityLabel={label}
          onPress={onPress}
        >
          {symbol}
        </StaticMarker>
      ))}
    </>
  );
}
