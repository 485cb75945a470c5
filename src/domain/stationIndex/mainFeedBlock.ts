import type { Station } from '../station';
import { createDictionaryColumn, TextColumn, toTypedArray } from './columns';
import { createSearchColumns, type SearchColumns } from './searchColumns';
import { getOutletId, type StationBlock } from './stationBlock';
import { sortByZOrder } from './zOrder';

/** `feedStations` must not be empty. */
export function createMainFeedBlock(feedStations: Station[]): StationBlock {
  // The feed is in ID order. A query can skip a row group only when its stations are close together.
  const stations = sortByZOrder(feedStations);
  // The first screen is the map, which reads no text.
  let searchColumns: SearchColumns | undefined;

  return {
    count: stations.length,
    outletIds: new TextColumn(
      joinLines(stations.map(({ id }) => getOutletId(id))),
      stations.length,
    ),
    lats: toTypedArray(
      Float64Array,
      stations.map(({ lat }) => lat),
    ),
    lngs: toTypedArray(
      Float64Array,
      stations.map(({ lng }) => lng),
    ),
    productSets: createDictionaryColumn(stations.map(getProductSetKey), (_, row) => stations[row]),
    getId: (row) => stations[row].id,
    getStation: (row) => stations[row],
    getSearchColumns: () => (searchColumns ??= createFeedSearchColumns(stations)),
  };
}

function createFeedSearchColumns(stations: Station[]): SearchColumns {
  return createSearchColumns({
    rowCount: stations.length,
    names: joinLines(stations.map(({ name }) => name)),
    cities: joinLines(stations.map(({ city }) => city)),
    details: joinLines(stations.map(getDetailText)),
    states: createDictionaryColumn(
      stations.map(({ state }) => state),
      (state) => state,
    ),
    brands: createDictionaryColumn(
      stations.map(({ brand }) => brand),
      (brand) => brand,
    ),
  });
}

function joinLines(values: string[]): string {
  return values.map((value) => value.replaceAll('\n', ' ')).join('\n');
}

function getDetailText({ address, pincode, products }: Station): string {
  return `${address}, ${pincode ?? ''}, ${products.map(({ productName }) => productName).join(', ')}`;
}

function getProductSetKey({ products }: Station): string {
  return products
    .map(
      (product) =>
        `${product.grade} ${product.ethanolFree} ${product.lastVerifiedAt} ${product.productName}`,
    )
    .join('\n');
}
