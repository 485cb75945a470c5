import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Bounds, Coordinates, Viewport, VisibleRegion } from '../../domain/geo';
import type { MapMarker } from '../../domain/markers/mapMarker';
import type { StationListing } from '../../domain/markers/pinnedStations';
import type { StationSelection } from '../../domain/stationIndex/stationIndex';
import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { useListings } from '../../hooks/useListings';
import { useTheme } from '../../hooks/useTheme';
import { getMarkerLabel } from '../../i18n/labels';
import type { StationMapHandle, StationMapProps } from '../../services/stationMap';
import { MarkerView } from './MarkerView';

const MAX_FIT_ZOOM = 15;
const MIN_CLUSTER_ZOOM_STEP = 2;

interface Props {
  /** Null while the map is covered, so that no markers are computed. */
  selection: StationSelection | null;
  selected: StationListing | null;
  onSelect(stationIds: string[]): void;
  onDeselect(): void;
  initialViewport: Viewport;
  /** The camera moves whenever this is a new object. */
  cameraBounds: Bounds | null;
  waypoints: Coordinates[];
  padding: StationMapProps['padding'];
  onRegionChange(region: VisibleRegion): void;
  /** Drawn over the map while `region` has no marker. */
  renderEmptyView(region: VisibleRegion): ReactNode;
}

/** Draws a selection's markers on the map service, and zooms into clusters when pressed. */
export function MapPane({
  selection,
  selected,
  onSelect,
  onDeselect,
  cameraBounds,
  onRegionChange,
  renderEmptyView,
  ...mapProps
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { StationMap, haptics } = useServices();
  const { scheme } = useTheme();
  const userPosition = useStoreValue('location', (state) => state.position);
  const savedStations = useStoreValue('saved', (state) => state.stations);
  const saved = useListings(useMemo(() => savedStations.map(({ id }) => id), [savedStations]));
  const isScreenFocused = useIsFocused();
  const mapRef = useRef<StationMapHandle>(null);
  const [region, setRegion] = useState<VisibleRegion | null>(null);

  useEffect(() => {
    if (cameraBounds) mapRef.current?.fitBounds(cameraBounds, MAX_FIT_ZOOM);
  }, [cameraBounds]);

  const markers = useMemo(
    () => (selection && region ? selection.getMarkers(region, { selected, saved }) : []),
    [selection, region, selected, saved],
  );

  function handleMarkerPress(marker: MapMarker): void {
    haptics.signalSelection();
    Keyboard.dismiss();
    if (marker.kind === 'station') return onSelect(marker.stationIds);
    const nextZoom = (region?.viewport.zoom ?? 0) + MIN_CLUSTER_ZOOM_STEP;
    mapRef.current?.fitBounds(marker.bounds, Math.max(MAX_FIT_ZOOM, nextZoom));
  }

  if (!StationMap) return null;
  return (
    <>
      <StationMap
        {...mapProps}
        ref={mapRef}
        isScreenFocused={isScreenFocused}
        markers={markers}
        userPosition={userPosition}
        colorScheme={scheme}
        renderMarker={renderMarker}
        getMarkerLabel={(marker) => getMarkerLabel(marker, t)}
        onMarkerPress={handleMarkerPress}
        onBackgroundPress={() => {
          Keyboard.dismiss();
          onDeselect();
        }}
        onRegionChange={(nextRegion) => {
          setRegion(nextRegion);
          onRegionChange(nextRegion);
        }}
      />
      {region && markers.length === 0 && renderEmptyView(region)}
    </>
  );
}

function renderMarker(marker: MapMarker): ReactElement {
  return <MarkerView marker={marker} />;
}
