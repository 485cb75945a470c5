import { createDictionaryColumn, TextColumn } from './columns';
import { foldAddress } from '../search/searchQuery';
import type { Station } from '../station';
import { createStationBlock, getOutletId, type StationBlock } from './stationBlock';
import { sortByZOrder } from './zOrder';

/** `feedStations` must not be empty. */
export function createMainFeedBlock(feedStations: Station[]): StationBlock {
  // The feed is in ID order. A query can skip a row group only when its stations are close together.
  const stations = sortByZOrder(feedStations);
  const joinColumn = (getValue: (station: Station) => string): string =>
    stations.map((station) => getValue(station).replaceAll('\n', ' ')).join('\n');
  let details: TextColumn | undefined;

  return createStationBlock(
    {
      count: stations.length,
      outletIds: new TextColumn(
        joinColumn(({ id }) => getOutletId(id)),
        stations.length,
      ),
      lats: new Float64Array(stations.map(({ lat }) => lat)),
      lngs: new Float64Array(stations.map(({ lng }) => lng)),
      listings: createDictionaryColumn(stations.map(getListingKey), (_, row) => stations[row]),
      getId: (row) => stations[row].id,
      getStation: (row) => stations[row],
      getDetails: () =>
        (details ??= new TextColumn(foldAddress(joinColumn(getDetailText)), stations.length)),
    },
    {
      names: joinColumn(({ name }) => name),
      cities: joinColumn(({ city }) => city),
      states: createDictionaryColumn(
        stations.map(({ state }) => state),
        (state) => state,
      ),
      brands: createDictionaryColumn(
        stations.map(({ brand }) => brand),
        (brand) => brand,
      ),
    },
  );
}

function getDetailText({ address, pincode, products }: Station): string {
  return `${address}, ${pincode ?? ''}, ${products.map(({ productName }) => productName).join(', ')}`;
}

function getListingKey({ products }: Station): string {
  return products
    .map(
      (product) =>
        `${product.grade} ${product.ethanolFree} ${product.lastVerifiedAt} ${product.productName}`,
    )
    .join('\n');
}
