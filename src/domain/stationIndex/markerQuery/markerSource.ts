import {
  containsPoint,
  intersectsBounds,
  type Bounds,
  type Coordinates,
  type VisibleRegion,
} from '../../geo';
import { FUEL_CATEGORIES } from '../../grade';
import {
  getStationMarkerKey,
  MIN_UNCLUSTERED_ZOOM,
  type ClusterMarker,
  type MapMarker,
} from '../../markers/mapMarker';
import { layOutMarkers } from '../../markers/markerLayout';
import type { PinnedStations } from '../../markers/pinnedStations';
import { countRows, type RowGroup } from '../rowGroup';
import type { Cluster, GroupsByCategory } from './cluster';
import { clusterSpecialtyStations } from './specialtyClusters';
import { clusterRegularStations } from './regularClusters';
import { createStationMarkers, fitsMarkerLimit, iterateRows } from './stationMarkers';

const MAX_MARKER_COUNT = 150;
/** The layout joins stations that are too close, so more than `MAX_MARKER_COUNT` can fit. */
const MAX_UNCLUSTERED_SPECIALTY_COUNT = 300;
/** Leaves room within `MAX_MARKER_COUNT` for the clusters of all other stations. */
const MAX_SAVED_MARKER_COUNT = 100;
const MAX_ZOOM = 22;
/** Clusters change only at multiples of this zoom step. */
const ZOOM_STEP = 0.5;
/** A map derives its zoom from its bounds, so a pan at zoom 10 can report 9.9999. */
const ZOOM_TOLERANCE = 0.001;

const NO_GROUPS: GroupsByCategory = { ethanolFree: [], flex: [], regular: [] };

/**
 * The markers of one selection. Specialty and regular (E20) stations are clustered
 * apart, so that a grey cluster never hides a specialty station.
 */
export class MarkerSource {
  private readonly specialtyGroups: RowGroup[];

  constructor(private readonly groups: GroupsByCategory) {
    this.specialtyGroups = [...groups.ethanolFree, ...groups.flex];
  }

  /** The most detailed set of at most 150 markers, in key order. */
  getMarkers({ viewport, bounds }: VisibleRegion, pinned: PinnedStations): MapMarker[] {
    const viewportZoom = Math.min(viewport.zoom, MAX_ZOOM);
    const zoom = Math.floor((viewportZoom + ZOOM_TOLERANCE) / ZOOM_STEP) * ZOOM_STEP;
    const visibleSaved = pinned.saved.filter(({ station }) =>
      containsPoint(bounds, station.lat, station.lng),
    );
    const visiblePinned = { ...pinned, saved: visibleSaved.slice(0, MAX_SAVED_MARKER_COUNT) };
    const detailedMarkers = zoom >= MIN_UNCLUSTERED_ZOOM && this.getDetailedMarkers(bounds, zoom);
    let markers = detailedMarkers ? layOutMarkers(detailedMarkers, zoom, visiblePinned) : null;
    for (
      let clusterZoom = zoom;
      !markers || markers.length > MAX_MARKER_COUNT;
      clusterZoom -= ZOOM_STEP
    ) {
      markers = layOutMarkers(this.getClusteredMarkers(bounds, clusterZoom), zoom, visiblePinned);
    }
    return markers;
  }

  /** Every station, or else every specialty station among grey clusters; null if neither fits. */
  private getDetailedMarkers(bounds: Bounds, zoom: number): MapMarker[] | null {
    const { groups, specialtyGroups } = this;
    if (fitsMarkerLimit([...specialtyGroups, ...groups.regular], bounds, MAX_MARKER_COUNT)) {
      return createStationMarkers(groups, bounds);
    }
    if (!fitsMarkerLimit(specialtyGroups, bounds, MAX_UNCLUSTERED_SPECIALTY_COUNT)) return null;

    const findObstacles = (area: Bounds): Coordinates[] =>
      Array.from(iterateRows(specialtyGroups, area), ({ block, row }) => ({
        lat: block.lats[row],
        lng: block.lngs[row],
      }));
    const clusters = clusterRegularStations(groups.regular, bounds, zoom, findObstacles);
    return createMarkers(clusters, { ...groups, regular: [] }, bounds);
  }

  private getClusteredMarkers(bounds: Bounds, zoom: number): MapMarker[] {
    const { ethanolFree, flex, regular } = this.groups;
    const specialtyClusters = clusterSpecialtyStations(ethanolFree, flex, bounds, zoom);

    const findObstacles = (area: Bounds): Coordinates[] =>
      specialtyClusters
        .map(({ coordinates }) => coordinates)
        .filter(({ lat, lng }) => containsPoint(area, lat, lng));
    const clusters = [
      ...specialtyClusters.filter((cluster) => intersectsBounds(cluster.bounds, bounds)),
      ...clusterRegularStations(regular, bounds, zoom, findObstacles),
    ];
    return createMarkers(clusters, NO_GROUPS, bounds);
  }
}

/** A cluster whose stations share one position becomes a station marker: no zoom would split it. */
function createMarkers(
  clusters: Cluster[],
  unclusteredGroups: GroupsByCategory,
  bounds: Bounds,
): MapMarker[] {
  const clusterMarkers: ClusterMarker[] = [];
  const stationGroups = { ...unclusteredGroups };
  for (const cluster of clusters) {
    const { south, west, north, east } = cluster.bounds;
    if (getStationMarkerKey(south, west) !== getStationMarkerKey(north, east)) {
      clusterMarkers.push(createClusterMarker(cluster));
      continue;
    }
    for (const category of FUEL_CATEGORIES) {
      stationGroups[category] = stationGroups[category].concat(cluster.groups[category]);
    }
  }
  return [...clusterMarkers, ...createStationMarkers(stationGroups, bounds)];
}

function createClusterMarker({ key, coordinates, bounds, groups }: Cluster): ClusterMarker {
  const categories = FUEL_CATEGORIES.filter((category) => groups[category].length > 0);
  const stationCount = countRows(categories.flatMap((category) => groups[category]));
  return {
    kind: 'cluster',
    key,
    coordinates,
    category: categories[0],
    isDot: false,
    stationCount,
    bounds,
  };
}
