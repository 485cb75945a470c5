import { type ReactElement, useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import { compareMarkerKeys } from '../../../domain/markers/mapMarker';
import type { MapRoute, RouteLine } from '../../mapRoute';
import { toLatLng } from './region';
import { Z_INDEX } from './stackingOrder';
import { StaticMarker } from './StaticMarker';

interface Props {
  route: MapRoute;
  dashPattern: number[] | undefined;
}

export function RouteOverlay({ route, dashPattern }: Props): ReactElement {
  // A marker that changes position among its siblings is removed from the map and added again.
  const pins = [...route.pins].sort(compareMarkerKeys);
  return (
    <>
      {route.lines.map((line, index) => (
        <RoutePolyline key={line.key} line={line} zIndex={index} dashPattern={dashPattern} />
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

interface PolylineProps extends Pick<Props, 'dashPattern'> {
  line: RouteLine;
  zIndex: number;
}

function RoutePolyline({ line, zIndex, dashPattern }: PolylineProps): ReactElement {
  const { path, color, width, isDashed } = line;
  // Every pan renders the overlay, and a new array of thousands of points is compared in depth.
  const coordinates = useMemo(() => path.map(toLatLng), [path]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      // With a round cap, Android draws dots in place of dashes.
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? dashPattern : undefined}
    />
  );
}
