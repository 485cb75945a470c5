import { fromEpochDay } from '../calendar';
import type { FilterableProduct } from '../filter';
import type { E20BlockRecord, E20Header } from '../payloads/e20Format';
import { createDictionaryColumn } from './columns';
import { E20Columns } from './e20Columns';
import { groupRows, type GroupedBlock } from './rowGroup';
import { createSearchColumns } from './searchColumns';

/** Throws when a column of `record` has the wrong length or a value out of range. */
export function createE20Block(record: E20BlockRecord, header: E20Header): GroupedBlock {
  const columns = new E20Columns(record, header);
  // Built now, one block per step: all blocks at once would delay the first keystroke.
  const searchColumns = createSearchColumns({
    rowCount: record.count,
    names: record.names,
    cities: record.cities,
    states: { values: header.states, indexes: columns.stateIndexes },
    brands: { values: header.sources.map(({ brand }) => brand), indexes: columns.sourceIndexes },
  });
  return groupRows({
    count: record.count,
    outletIds: columns.outletIds,
    lats: columns.lats,
    lngs: columns.lngs,
    productSets: createDictionaryColumn(columns.getLatestVerifiedDays(), createProductSet),
    getId: (row) => columns.getId(row),
    getStation: (row) => columns.getStation(row),
    getSearchColumns: () => searchColumns,
  });
}

/** No filter reads an E20 product's name, so a station's latest product stands for all of them. */
function createProductSet(verifiedDay: number): { products: FilterableProduct[] } {
  const lastVerifiedAt = fromEpochDay(verifiedDay);
  return { products: [{ grade: 'E20', productName: '', ethanolFree: false, lastVerifiedAt }] };
}
