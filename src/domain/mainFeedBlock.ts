import { createDictionaryColumn, TextColumn } from './columns';
import type { Station } from './station';
import { createStationBlock, getOutletId, type StationBlock } from './stationBlock';

/** `stations` must not be empty. */
export function createMainFeedBlock(stations: Station[]): StationBlock {
  const joinColumn = (getValue: (station: Station) => string): string =>
    stations.map((station) => getValue(station).replaceAll('\n', ' ')).join('\n');

  return createStationBlock(
    {
      count: stations.length,
      outletIds: new TextColumn(
        joinColumn(({ id }) => getOutletId(id)),
        stations.length,
      ),
      lats: Float64Array.from(stations, ({ lat }) => lat),
      lngs: Float64Array.from(stations, ({ lng }) => lng),
      listings: createDictionaryColumn(stations.map(getListingKey), (_, row) => stations[row]),
      getId: (row) => stations[row].id,
      getStation: (row) => stations[row],
    },
    {
      names: joinColumn(({ name }) => name),
      cities: joinColumn(({ city }) => city),
      states: createDictionaryColumn(
        stations.map(({ state }) => state),
        (state) => state,
      ),
    },
  );
}

function getListingKey({ products }: Station): string {
  return products
    .map(
      (product) =>
        `${product.grade} ${product.ethanolFree} ${product.lastVerifiedAt} ${product.productName}`,
    )
    .join('\n');
}
