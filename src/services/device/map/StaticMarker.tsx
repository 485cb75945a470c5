import { type ReactElement, useEffect, useState } from 'react';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import type { Coordinates } from '../../../domain/geo';
import { toLatLng } from './region';

/** Time for the children's text and SVG to be drawn after layout, on a slow phone. */
const TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface StaticMarkerProps extends Pick<
  MapMarkerProps,
  'zIndex' | 'accessibilityLabel' | 'onPress'
> {
  coordinates: Coordinates;
  children: ReactElement;
}

/**
 * A marker whose children are drawn once: Google Maps otherwise rasterises every marker on every
 * frame. Change its `key` to change `children` or `zIndex`.
 */
export function StaticMarker({ coordinates, children, ...props }: StaticMarkerProps): ReactElement {
  const [initialChildren] = useState(children);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      {...props}
      coordinate={toLatLng(coordinates)}
      anchor={CENTER_ANCHOR}
      tappable={props.onPress !== undefined}
      tracksViewChanges={isTracking}
    >
      {initialChildren}
    </Marker>
  );
}
