import { type Point, projectCoordinates, unprojectPoint } from '../mercator';
import { createDotFootprint, createFootprint, type Footprint, FootprintIndex } from './footprint';
import { compareMarkerKeys, type MapMarker, MIN_UNCLUSTERED_ZOOM } from './mapMarker';
import { addSavedMarkers, addSelectedMarker, type PinnedStations } from './pinnedStations';

/** Markers are placed in this order. The first three never give way to a station that follows. */
const RANKS = { selected: 0, saved: 1, flex: 2, ethanolFree: 3, regular: 4 };
/** Within a rank, clusters follow stations, because only a cluster's position is approximate. */
const CLUSTER_RANK_OFFSET = 0.5;

/** A marker that must move tries `RING_POINT_COUNT` points on rings this many points apart. */
const RING_SPACING = 12;
const RING_POINT_COUNT = 8;
const MAX_FULL_CLUSTER_OFFSET = 24;

interface Candidate {
  marker: MapMarker;
  point: Point;
  rank: number;
}

/**
 * Sizes `markers` so that none overlaps another at `zoom` or above, and every station stays in one.
 * A station without room becomes a dot; without room for that, it joins the marker that covers it.
 * A cluster without room moves aside, and becomes a dot if it has to move far.
 */
export function layOutMarkers(
  markers: MapMarker[],
  zoom: number,
  pinned: PinnedStations,
): MapMarker[] {
  const candidates = rankMarkers(markers, zoom, pinned);

  const dotsByCategory = {
    ethanolFree: new FootprintIndex(),
    flex: new FootprintIndex(),
    regular: new FootprintIndex(),
  };
  for (const { marker, point } of candidates) {
    if (marker.kind === 'cluster') continue;
    dotsByCategory[marker.category].addFootprint(createDotFootprint(marker, point));
  }

  const placed = new FootprintIndex();
  const placedMarkers: MapMarker[] = [];
  const joinedIdsByKey = new Map<string, string[]>();

  /** The free footprint nearest to `point`, if there is one within `maxOffset` points. */
  function findFreeFootprint(
    marker: MapMarker,
    point: Point,
    maxOffset: number,
  ): Footprint | undefined {
    const footprint = createFootprint(marker, point);
    if (!placed.findOverlap(footprint)) return footprint;
    for (let offset = RING_SPACING; offset <= maxOffset; offset += RING_SPACING) {
      const freePoint = listRingPoints(point, offset).find(
        (ringPoint) => !placed.findOverlap(createFootprint(marker, ringPoint)),
      );
      if (!freePoint) continue;
      return createFootprint(
        { ...marker, coordinates: unprojectPoint(freePoint, zoom) },
        freePoint,
      );
    }
    return undefined;
  }

  function findFullFootprint({ marker, point, rank }: Candidate): Footprint | undefined {
    if (marker.kind === 'cluster') return findFreeFootprint(marker, point, MAX_FULL_CLUSTER_OFFSET);
    const footprint = findFreeFootprint(marker, point, 0);
    if (!footprint || rank <= RANKS.flex) return footprint;
    return dotsByCategory[marker.category].findOverlap(footprint) ? undefined : footprint;
  }

  for (const candidate of candidates) {
    const { marker, point } = candidate;
    const footprint = findFullFootprint(candidate) ?? createFootprint(toDot(marker), point);
    const cover = footprint.marker.isDot ? placed.findOverlap(footprint) : undefined;
    if (cover?.kind === 'station' && marker.kind === 'station') {
      const joinedIds = joinedIdsByKey.get(cover.key) ?? cover.stationIds;
      joinedIdsByKey.set(cover.key, [...joinedIds, ...marker.stationIds]);
      continue;
    }
    const freeFootprint =
      (cover && findFreeFootprint(footprint.marker, point, Infinity)) ?? footprint;
    placed.addFootprint(freeFootprint);
    placedMarkers.push(freeFootprint.marker);
  }

  return placedMarkers.sort(compareMarkerKeys).map((marker) => {
    const stationIds = joinedIdsByKey.get(marker.key);
    return stationIds ? { ...marker, stationIds } : marker;
  });
}

/** `markers` and those of the `pinned` stations, in the order of placement. */
function rankMarkers(
  markers: MapMarker[],
  zoom: number,
  { selected, saved }: PinnedStations,
): Candidate[] {
  const withSaved = zoom >= MIN_UNCLUSTERED_ZOOM ? addSavedMarkers(markers, saved) : markers;
  const allMarkers = selected ? addSelectedMarker(withSaved, selected) : withSaved;
  const savedIds = new Set(saved.map(({ station }) => station.id));

  function getRank(marker: MapMarker): number {
    if (marker.kind === 'cluster') return RANKS[marker.category] + CLUSTER_RANK_OFFSET;
    if (marker.selectionLabel !== null) return RANKS.selected;
    return marker.stationIds.some((id) => savedIds.has(id)) ? RANKS.saved : RANKS[marker.category];
  }

  return allMarkers
    .map((marker) => ({
      marker,
      point: projectCoordinates(marker.coordinates, zoom),
      rank: getRank(marker),
    }))
    .sort((a, b) => a.rank - b.rank || compareMarkerKeys(a.marker, b.marker));
}

function toDot(marker: MapMarker): MapMarker {
  return { ...marker, isDot: true };
}

function listRingPoints({ x, y }: Point, radius: number): Point[] {
  return Array.from({ length: RING_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_POINT_COUNT;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}
