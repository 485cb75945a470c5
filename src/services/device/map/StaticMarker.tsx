import { type ReactElement, use, useEffect, useRef, useState } from 'react';
import { type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';

import type { Coordinates } from '../../../domain/geo';
import { toLatLng } from './region';
import { ScreenReaderContext } from './ScreenReaderProvider';

/** Time for the children's text and SVG to be drawn after layout, on a slow phone. */
const TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface StaticMarkerProps extends Pick<MapMarkerProps, 'zIndex' | 'accessibilityLabel'> {
  coordinates: Coordinates;
  children: ReactElement;
  onPress?(): void;
}

/**
 * A marker whose children are drawn once: Google Maps otherwise rasterises every marker on every
 * frame. Change its `key` to change `children` or `zIndex`.
 */
export function StaticMarker({
  coordinates,
  children,
  onPress,
  accessibilityLabel,
  ...props
}: StaticMarkerProps): ReactElement {
  const isScreenReaderEnabled = use(ScreenReaderContext);
  const markerRef = useRef<MapMarker>(null);
  const [initialChildren] = useState(children);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function handlePress(): void {
    // This clears the native selection. Google Maps on iOS would otherwise keep the marker selected
    // after it is remounted, and pass nil to its deselection handler, which crashes.
    markerRef.current?.hideCallout();
    onPress?.();
  }

  return (
    <Marker
      {...props}
      ref={markerRef}
      onPress={handlePress}
      // The native marker receives `title`, never `accessibilityLabel`. A title also opens a
      // callout, so only a screen reader's user gets one.
      title={isScreenReaderEnabled ? accessibilityLabel : undefined}
      coordinate={toLatLng(coordinates)}
      anchor={CENTER_ANCHOR}
      tappable={onPress !== undefined}
      tracksViewChanges={isTracking}
    >
      {initialChildren}
    </Marker>
  );
}
