import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type MapViewProps, type Region } from 'react-native-maps';

import type { Viewport, VisibleRegion } from '../../../domain/geo';
import type { MapMarker } from '../../../domain/markers/mapMarker';
import type { StationMapProps } from '../../stationMap';
import { getVisibleRegion, type MapFrame } from './camera';
import { MAP_COLORS } from './mapColors';
import { MapOverlays } from './MapOverlays';
import type { MapProvider } from './mapProviders';
import { toViewport } from './region';
import { useCameraTarget } from './useCameraTarget';
import { useMapFrame } from './useMapFrame';

/** A flat, north-up map, as `toViewport` requires, without controls of its own. */
const FIXED_PROPS: MapViewProps = {
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  poiClickEnabled: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  zoomControlEnabled: false,
};

interface NativeStationMapProps extends StationMapProps {
  provider: MapProvider;
}

export function NativeStationMap({ ref, ...props }: NativeStationMapProps): ReactElement {
  const { frame, handleLayout } = useMapFrame(props.padding);
  const { target, releaseTarget } = useCameraTarget(ref, frame);
  const [viewport, setViewport] = useState(props.initialViewport);
  // Android detaches a covered screen's views. react-native-maps then creates a second map on every
  // return without destroying the first, and loses its markers if it was not yet ready.
  const isMapMounted = props.isScreenFocused || Platform.OS !== 'android';

  function handleRegionChange(region: VisibleRegion): void {
    setViewport(region.viewport);
    props.onRegionChange(region);
  }

  return (
    <View
      testID="station-map"
      style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[props.colorScheme].land }]}
      // Android does not expose markers' labels, so the list is TalkBack's route to the stations.
      importantForAccessibility="no-hide-descendants"
      onLayout={handleLayout}
      // Apple Maps does not say whether a camera move is a gesture.
      onTouchStart={releaseTarget}
    >
      {frame && isMapMounted && (
        <SizedMap
          {...props}
          initialViewport={viewport}
          onRegionChange={handleRegionChange}
          frame={frame}
          target={target}
          releaseTarget={releaseTarget}
        />
      )}
    </View>
  );
}

interface SizedMapProps extends Omit<NativeStationMapProps, 'ref'> {
  frame: MapFrame;
  target: Viewport | null;
  releaseTarget(): void;
}

function SizedMap({
  provider,
  frame,
  target,
  releaseTarget,
  ...props
}: SizedMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialProps] = useState(() => provider.getInitialProps(props.initialViewport, frame));
  const [isReady, setIsReady] = useState(false);

  // Android sets the initial camera before the padding, so it centres on the whole view, and before
  // the idle listener, so it reports no region.
  const applyInitialViewport = useEffectEvent(() => {
    if (mapRef.current) provider.moveCamera(mapRef.current, props.initialViewport, frame, false);
    props.onRegionChange(getVisibleRegion(props.initialViewport, frame));
  });
  useEffect(() => {
    if (isReady) applyInitialViewport();
  }, [isReady]);

  useEffect(() => {
    if (!isReady || !target) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (mapRef.current) provider.moveCamera(mapRef.current, target, frame, !isMotionReduced);
    });
  }, [isReady, target, provider, frame]);

  function handleCameraIdle(region: Region): void {
    const viewport = toViewport(region, frame);
    if (viewport) props.onRegionChange(getVisibleRegion(viewport, frame));
  }

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    // On Apple Maps, a marker's press also reaches the map.
    if (nativeEvent.action !== 'marker-press') props.onBackgroundPress();
  }

  function handleMarkerPress(marker: MapMarker): void {
    releaseTarget();
    props.onMarkerPress(marker);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      {...FIXED_PROPS}
      {...initialProps}
      {...provider.getAppearanceProps(props.colorScheme)}
      mapPadding={{ ...frame.padding, left: 0, right: 0 }}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && releaseTarget()}
      onRegionChangeComplete={handleCameraIdle}
      onPress={handleMapPress}
      onPoiClick={() => props.onBackgroundPress()}
    >
      <MapOverlays
        {...props}
        dashPattern={provider.getDashPattern()}
        onMarkerPress={handleMarkerPress}
      />
    </MapView>
  );
}
