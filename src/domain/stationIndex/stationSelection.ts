import { findMatchingProduct, type ProductFilter } from '../filter';
import {
  containsPoint,
  getDistanceKm,
  intersectsBounds,
  type Bounds,
  type Coordinates,
  type VisibleRegion,
} from '../geo';
import { getFuelCategory, isSpecialty } from '../grade';
import type { MapMarker } from '../markers/mapMarker';
import { NO_PINNED_STATIONS, type PinnedStations } from '../markers/pinnedStations';
import { createRowFilter } from './columns';
import { listLocations, type StationLocation } from './locations';
import { MarkerSource } from './markerQuery/markerSource';
import { rankByDistance, rankByName } from './ranking';
import {
  countRows,
  filterByProducts,
  filterGroups,
  getGroupBounds,
  type RowGroup,
  type RowReference,
} from './rowGroup';
import type { FuelCategory, IsoDate, Product, Station } from '../station';

export type { StationLocation };

export interface StationMatch {
  station: Station;
  /** The station's best product that passes the filter. */
  product: Product;
  distanceKm: number | null;
}

/** The stations that pass one filter. */
export interface StationSelection {
  count: number;
  getBounds(): Bounds | null;
  selectWithin(bounds: Bounds): StationSelection;
  /** The first `limit` stations by distance from `origin`, or by name without one. */
  listStations(origin: Coordinates | null, limit: number): StationMatch[];
  /** The Near Me rule: considers only stations with an E0, E85 or E100 product. */
  listNearestSpecialty(origin: Coordinates, limit: number): StationMatch[];
  /** At most 150, of which none overlaps another. */
  getMarkers(region: VisibleRegion, pinned?: PinnedStations): MapMarker[];
  /** In no particular order. `getMatch` turns one into its station. */
  listLocations(bounds: Bounds): StationLocation[];
  /** `reference` must be a row of this selection. */
  getMatch(reference: RowReference, origin: Coordinates | null): StationMatch;
}

/** Every row of `groups` must have a product that passes `filter`. */
export function createStationSelection(
  groups: RowGroup[],
  filter: ProductFilter,
  today: IsoDate,
): StationSelection {
  let markerSource: MarkerSource | undefined;

  function getProduct(station: Station): Product {
    const product = findMatchingProduct(station, filter, today);
    if (!product) throw new Error(`selected station has no product in grades ${filter.grades}`);
    return product;
  }

  function getMatch({ block, row }: RowReference, origin: Coordinates | null): StationMatch {
    const station = block.getStation(row);
    const distanceKm = origin && getDistanceKm(origin, station);
    return { station, product: getProduct(station), distanceKm };
  }

  /** Matches each distinct set of products once, not once for each category. */
  function createMarkerSource(): MarkerSource {
    const categories = new Map<object, FuelCategory | undefined>();
    const filterByCategory = (category: FuelCategory): RowGroup[] =>
      filterByProducts(groups, (productSet) => {
        if (!categories.has(productSet)) {
          const product = findMatchingProduct(productSet, filter, today);
          categories.set(productSet, product && getFuelCategory(product.grade));
        }
        return categories.get(productSet) === category;
      });
    return new MarkerSource({
      ethanolFree: filterByCategory('ethanolFree'),
      flex: filterByCategory('flex'),
      regular: filterByCategory('regular'),
    });
  }

  return {
    count: countRows(groups),
    getMatch,
    listLocations: (bounds) => listLocations(groups, bounds),
    getBounds: () => (groups.length > 0 ? getGroupBounds(groups) : null),
    selectWithin(bounds) {
      const nearGroups = groups.filter((group) => intersectsBounds(group.bounds, bounds));
      const innerGroups = filterGroups(nearGroups, ({ lats, lngs }) =>
        createRowFilter((row) => containsPoint(bounds, lats[row], lngs[row])),
      );
      return createStationSelection(innerGroups, filter, today);
    },
    listStations(origin, limit) {
      const rows = origin ? rankByDistance(groups, origin, limit) : rankByName(groups, limit);
      return rows.map((reference) => getMatch(reference, origin));
    },
    listNearestSpecialty(origin, limit) {
      const candidates = filterByProducts(groups, ({ products }) =>
        products.some(({ grade }) => isSpecialty(grade)),
      );
      return rankByDistance(candidates, origin, limit).map((reference) =>
        getMatch(reference, origin),
      );
    },
    getMarkers(region, pinned = NO_PINNED_STATIONS) {
      markerSource ??= createMarkerSource();
      return markerSource.getMarkers(region, pinned);
    },
  };
}
