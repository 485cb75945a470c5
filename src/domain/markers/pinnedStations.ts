import { containsPoint } from '../geo';
import { getFuelCategory } from '../grade';
import type { Product, Station } from '../station';
import { createStationMarker, type MapMarker, type StationMarker } from './mapMarker';

/** A station with the product that matched the filter. */
export interface StationListing {
  station: Station;
  product: Product;
}

/** The stations whose markers take precedence over all others. */
export interface PinnedStations {
  selected: StationListing | null;
  saved: StationListing[];
}

export const NO_PINNED_STATIONS: PinnedStations = { selected: null, saved: [] };

function createListingMarker({ station, product }: StationListing): StationMarker {
  return createStationMarker(station, getFuelCategory(product.grade));
}

/** Gives each of `saved` that lies inside a cluster of its colour a marker of its own. */
export function addSavedMarkers(markers: MapMarker[], saved: StationListing[]): MapMarker[] {
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  for (const savedMarker of saved.map(createListingMarker)) {
    const { key, category, coordinates } = savedMarker;
    const isClustered = markers.some(
      (marker) =>
        marker.kind === 'cluster' &&
        marker.category === category &&
        containsPoint(marker.bounds, coordinates.lat, coordinates.lng),
    );
    if (isClustered && !markersByKey.has(key)) markersByKey.set(key, savedMarker);
  }
  return [...markersByKey.values()];
}

/** Adds the labelled marker of `selected`, which replaces any marker at the same coordinates. */
export function addSelectedMarker(markers: MapMarker[], selected: StationListing): MapMarker[] {
  const marker = createListingMarker(selected);
  const replaced = markers.find(({ key }) => key === marker.key);
  const replacedIds = replaced?.kind === 'station' ? replaced.stationIds : [];
  const { grade, productName } = selected.product;
  return [
    ...markers.filter((other) => other !== replaced),
    {
      ...marker,
      stationIds: [...new Set([...marker.stationIds, ...replacedIds])],
      selectionLabel: marker.category === 'ethanolFree' ? productName : grade,
    },
  ];
}
