import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Bounds, Coordinates, Viewport, VisibleRegion } from '../../domain/geo';
import { createStationMarker, type MapMarker } from '../../domain/markers/mapMarker';
import type { Station } from '../../domain/station';
import type { StationSelection } from '../../domain/stationIndex/stationIndex';
import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import { getMarkerLabel } from '../../i18n/labels';
import type { StationMapHandle, StationMapProps } from '../../services/stationMap';
import { MarkerView } from './MarkerView';

const MAX_FIT_ZOOM = 15;
const MIN_CLUSTER_ZOOM_STEP = 2;

interface Props {
  /** Null while the map is covered, so that no markers are computed. */
  selection: StationSelection | null;
  selectedStation: Station | undefined;
  /** An empty `stationIds` clears the selection. */
  onSelect(stationIds: string[]): void;
  initialViewport: Viewport;
  /** The camera moves whenever this is a new object. */
  cameraBounds: Bounds | null;
  waypoints: Coordinates[];
  padding: StationMapProps['padding'];
  onViewportChange?(viewport: Viewport): void;
}

/** Draws a selection's markers on the map service, and zooms into clusters when pressed. */
export function MapPane({
  selection,
  selectedStation,
  onSelect,
  cameraBounds,
  onViewportChange,
  ...mapProps
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { StationMap, haptics } = useServices();
  const { scheme } = useTheme();
  const userPosition = useStoreValue('location', (state) => state.position);
  const isScreenFocused = useIsFocused();
  const mapRef = useRef<StationMapHandle>(null);
  const [region, setRegion] = useState<VisibleRegion | null>(null);

  useEffect(() => {
    if (cameraBounds) mapRef.current?.fitBounds(cameraBounds, MAX_FIT_ZOOM);
  }, [cameraBounds]);

  const regionMarkers = useMemo(
    () => (selection && region ? selection.getMarkers(region) : []),
    [selection, region],
  );
  const { markers, selectedMarkerKey } = includeStation(regionMarkers, selectedStation);

  function handleMarkerPress(marker: MapMarker): void {
    haptics.signalSelection();
    Keyboard.dismiss();
    if (marker.kind === 'station') return onSelect(marker.stationIds);
    const nextZoom = (region?.viewport.zoom ?? 0) + MIN_CLUSTER_ZOOM_STEP;
    mapRef.current?.fitBounds(marker.bounds, Math.max(MAX_FIT_ZOOM, nextZoom));
  }

  if (!StationMap) return null;
  return (
    <StationMap
      {...mapProps}
      ref={mapRef}
      isScreenFocused={isScreenFocused}
      markers={markers}
      selectedMarkerKey={selectedMarkerKey}
      userPosition={userPosition}
      colorScheme={scheme}
      renderMarker={renderMarker}
      getMarkerLabel={(marker) => getMarkerLabel(marker, t)}
      onMarkerPress={handleMarkerPress}
      onBackgroundPress={() => {
        Keyboard.dismiss();
        onSelect([]);
      }}
      onRegionChange={(nextRegion) => {
        setRegion(nextRegion);
        onViewportChange?.(nextRegion.viewport);
      }}
    />
  );
}

function renderMarker(marker: MapMarker, isSelected: boolean): ReactElement {
  return <MarkerView marker={marker} isSelected={isSelected} />;
}

/** Adds a marker for `station` when it is inside a cluster, so that the selection stays visible. */
function includeStation(
  markers: MapMarker[],
  station: Station | undefined,
): Pick<StationMapProps, 'markers' | 'selectedMarkerKey'> {
  if (!station) return { markers, selectedMarkerKey: null };
  const existingMarker = markers.find(
    (marker) => marker.kind === 'station' && marker.stationIds.includes(station.id),
  );
  if (existingMarker) return { markers, selectedMarkerKey: existingMarker.key };
  const addedMarker = createStationMarker(station);
  return { markers: [...markers, addedMarker], selectedMarkerKey: addedMarker.key };
}
