import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates, Viewport } from '../../../domain/geo';
import { projectCoordinates, TILE_SIZE, unprojectPoint } from '../../../domain/mercator';
import { getUnpaddedHeight, getVisibleRegion, type MapFrame } from './camera';

// A `Region` is the bounding box of the area inside the map's padding. It has no zoom level.

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toRegion(viewport: Viewport, frame: MapFrame): Region {
  const { south, west, north, east } = getVisibleRegion(viewport, {
    width: frame.width,
    height: getUnpaddedHeight(frame),
    padding: { top: 0, bottom: 0 },
  }).bounds;
  return {
    latitude: (south + north) / 2,
    longitude: viewport.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** Valid only without rotation and pitch. Null for the empty region of a map that has no size. */
export function toViewport(region: Region, frame: MapFrame): Viewport | null {
  // Android reports a negative span across the antimeridian.
  const longitudeSpan = (region.longitudeDelta + 360) % 360;
  if (longitudeSpan === 0) return null;

  const lng = region.longitude;
  const north = projectCoordinates({ lat: region.latitude + region.latitudeDelta / 2, lng }, 0);
  const south = projectCoordinates({ lat: region.latitude - region.latitudeDelta / 2, lng }, 0);
  const { lat } = unprojectPoint({ x: north.x, y: (north.y + south.y) / 2 }, 0);
  const zoom = Math.log2((360 * frame.width) / (TILE_SIZE * longitudeSpan));
  // Rounding error must not turn zoom 10 into 9.999, where markers are clustered.
  return { lat, lng, zoom: Math.round(zoom * 100) / 100 };
}
