import type { CSSProperties, ReactElement } from 'react';

import type { Coordinates } from '../../src/domain/geo';
import type { Point } from '../../src/domain/mercator';
import { Z_INDEX } from '../../src/services/device/map/stackingOrder';
import type { MapRoute } from '../../src/services/mapRoute';

interface Props {
  route: MapRoute;
  toViewPoint(coordinates: Coordinates): Point;
}

const LAYER_STYLE: CSSProperties = { position: 'absolute', inset: 0, pointerEvents: 'none' };

/** The preview map's counterpart of `RouteOverlay`. */
export function PreviewRoute({ route, toViewPoint }: Props): ReactElement {
  return (
    <>
      <svg aria-hidden width="100%" height="100%" style={LAYER_STYLE}>
        {route.lines.map(({ key, path, color, width, isDashed }) => (
          <polyline
            key={key}
            data-testid="map-route-line"
            points={path
              .map(toViewPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinejoin="round"
            strokeLinecap={isDashed ? 'butt' : 'round'}
            strokeDasharray={isDashed ? '8 6' : undefined}
          />
        ))}
      </svg>
      {route.pins.map(({ key, coordinates, symbol, zIndex, label, onPress }) => {
        const { x, y } = toViewPoint(coordinates);
        return (
          // As on Android, a pin is a picture: the itinerary is the screen reader's way to the stops.
          <div
            key={key}
            aria-hidden
            data-testid="map-route-pin"
            title={label}
            onClick={onPress}
            style={{
              position: 'absolute',
              left: Math.round(x),
              top: Math.round(y),
              zIndex: Z_INDEX.waypoint + 1 + zIndex,
              transform: 'translate(-50%, -50%)',
              cursor: 'pointer',
              pointerEvents: onPress ? 'auto' : 'none',
            }}
          >
            {symbol}
          </div>
        );
      })}
    </>
  );
}
