import type { Bounds, Viewport, VisibleRegion } from '../../../domain/geo';
import { type Point, projectCoordinates, unprojectPoint } from '../../../domain/mercator';
import type { StationMapProps } from '../../stationMap';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 350;

/** Keeps a marker on the edge of fitted bounds fully visible, the selected one's label too. */
const FIT_MARGIN = { x: 68, y: 36 };
/** The least extent, in points, that bounds are fitted into when controls cover most of the map. */
const MIN_FIT_EXTENT = 64;

/** A map view's size and padding. A viewport's coordinates lie at the centre of the unpadded area. */
export interface MapFrame {
  width: number;
  height: number;
  padding: StationMapProps['padding'];
}

/** The projected position of the view's top-left corner. */
export function getFrameOrigin(viewport: Viewport, { width, height, padding }: MapFrame): Point {
  const center = projectCoordinates(viewport, viewport.zoom);
  return { x: center.x - width / 2, y: center.y - (height + padding.top - padding.bottom) / 2 };
}

/** The bounds span the whole view, because the map also shows between the floating controls. */
export function getVisibleRegion(viewport: Viewport, frame: MapFrame): VisibleRegion {
  const { x, y } = getFrameOrigin(viewport, frame);
  const northWest = unprojectPoint({ x, y }, viewport.zoom);
  const southEast = unprojectPoint({ x: x + frame.width, y: y + frame.height }, viewport.zoom);
  return {
    viewport,
    bounds: {
      south: southEast.lat,
      west: northWest.lng,
      north: northWest.lat,
      east: southEast.lng,
    },
  };
}

export function getUnpaddedHeight({ height, padding }: MapFrame): number {
  return Math.max(MIN_FIT_EXTENT, height - padding.top - padding.bottom);
}

export function getFittingViewport(bounds: Bounds, maxZoom: number, frame: MapFrame): Viewport {
  const northWest = projectCoordinates({ lat: bounds.north, lng: bounds.west }, 0);
  const southEast = projectCoordinates({ lat: bounds.south, lng: bounds.east }, 0);
  const getFittingZoom = (extent: number, projectedSpan: number): number =>
    Math.log2(Math.max(MIN_FIT_EXTENT, extent) / projectedSpan);
  const zoom = Math.min(
    maxZoom,
    getFittingZoom(frame.width - 2 * FIT_MARGIN.x, southEast.x - northWest.x),
    getFittingZoom(getUnpaddedHeight(frame) - 2 * FIT_MARGIN.y, southEast.y - northWest.y),
  );
  const center = { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 };
  return { ...unprojectPoint(center, 0), zoom: Math.max(MIN_ZOOM, zoom) };
}
