import { fromEpochDay } from './calendar';
import { decodeDeltas, isValidColumn, TextColumn } from './columns';
import type { E20BlockRecord, E20Header } from './e20Format';
import type { Product, Station } from './station';

const UNITS_PER_DEGREE = 1e5;
const MAX_INT32 = 2 ** 31 - 1;
/** In the year 2243: keeps every date at four year digits. */
const MAX_DAY = 100_000;
const MAX_PRODUCTS_PER_STATION = 255;

/** The validated columns of one E20 block. A `Station` is built only when a screen needs it. */
export class E20Columns {
  readonly lats: Float64Array;
  readonly lngs: Float64Array;
  readonly stateIndexes: Int32Array;
  private readonly sourceIndexes: Int32Array;
  private readonly confirmedDays: Int32Array;
  private readonly outletIds: TextColumn;
  private readonly names: TextColumn;
  private readonly addresses: TextColumn;
  private readonly cities: TextColumn;
  private readonly pincodes: TextColumn;
  private readonly phones: TextColumn;
  /** Row `r` owns the product columns from `productOffsets[r]` up to `productOffsets[r + 1]`. */
  private readonly productOffsets: Float64Array;
  private readonly productNameIndexes: Int32Array;
  private readonly pricesPaise: Int32Array;
  private readonly verifiedDayOffsets: Int32Array;
  private readonly priceDayOffsets: Int32Array;
  private readonly stationsByRow = new Map<number, Station>();

  /** Throws when a column of `record` has the wrong length or a value out of range. */
  constructor(
    record: E20BlockRecord,
    private readonly header: E20Header,
  ) {
    const { count } = record;
    const readColumn = (
      name: IntegerColumnName,
      length: number,
      min: number,
      max: number,
    ): Int32Array => new Int32Array(checkColumn(name, record[name], length, min, max));

    this.lats = checkColumn(
      'latDeltas',
      decodeDeltas(record.latDeltas, UNITS_PER_DEGREE),
      count,
      -90,
      90,
    );
    this.lngs = checkColumn(
      'lngDeltas',
      decodeDeltas(record.lngDeltas, UNITS_PER_DEGREE),
      count,
      -180,
      180,
    );
    this.stateIndexes = readColumn('stateIndexes', count, 0, header.states.length - 1);
    this.sourceIndexes = readColumn('sourceIndexes', count, 0, header.sources.length - 1);
    this.confirmedDays = readColumn('confirmedDays', count, 0, MAX_DAY);
    this.outletIds = new TextColumn(record.outletIds, count);
    this.names = new TextColumn(record.names, count);
    this.addresses = new TextColumn(record.addresses, count);
    this.cities = new TextColumn(record.cities, count);
    this.pincodes = new TextColumn(record.pincodes, count);
    this.phones = new TextColumn(record.phones, count);

    checkColumn('productCounts', record.productCounts, count, 1, MAX_PRODUCTS_PER_STATION);
    this.productOffsets = decodeDeltas([0].concat(record.productCounts), 1);
    const productCount = this.productOffsets[count];
    const maxNameIndex = header.productNames.length - 1;
    this.productNameIndexes = readColumn('productNameIndexes', productCount, 0, maxNameIndex);
    this.pricesPaise = readColumn('pricesPaise', productCount, 0, MAX_INT32);
    this.verifiedDayOffsets = readColumn('verifiedDayOffsets', productCount, -MAX_DAY, MAX_DAY);
    this.priceDayOffsets = readColumn('priceDayOffsets', productCount, -MAX_DAY, MAX_DAY);
  }

  getId(row: number): string {
    return this.header.sources[this.sourceIndexes[row]].idPrefix + this.outletIds.getValue(row);
  }

  findStation(id: string): Station | undefined {
    for (const { idPrefix } of this.header.sources) {
      if (!id.startsWith(idPrefix) || id === idPrefix) continue;
      const rows = this.outletIds.findRows(id.slice(idPrefix.length));
      const row = rows.find((candidate) => this.getId(candidate) === id);
      if (row !== undefined) return this.getStation(row);
    }
    return undefined;
  }

  getStation(row: number): Station {
    const station = this.stationsByRow.get(row) ?? this.createStation(row);
    this.stationsByRow.set(row, station);
    return station;
  }

  /** For each row, the latest day on which one of its products was verified. */
  getLatestVerifiedDays(): Int32Array {
    const { productOffsets, verifiedDayOffsets } = this;
    return this.confirmedDays.map((confirmedDay, row) => {
      let minOffset = MAX_DAY;
      for (let index = productOffsets[row]; index < productOffsets[row + 1]; index++) {
        if (verifiedDayOffsets[index] < minOffset) minOffset = verifiedDayOffsets[index];
      }
      return confirmedDay - minOffset;
    });
  }

  private createStation(row: number): Station {
    const { brand, sourceName } = this.header.sources[this.sourceIndexes[row]];
    const phone = this.phones.getValue(row);
    const products: Product[] = [];
    for (let index = this.productOffsets[row]; index < this.productOffsets[row + 1]; index++) {
      products.push(this.createProduct(index, this.confirmedDays[row]));
    }
    return {
      id: this.getId(row),
      name: this.names.getValue(row),
      brand,
      lat: this.lats[row],
      lng: this.lngs[row],
      address: this.addresses.getValue(row),
      city: this.cities.getValue(row),
      state: this.header.states[this.stateIndexes[row]],
      pincode: this.pincodes.getValue(row) || null,
      phone: phone ? `+91${phone}` : null,
      sourceName,
      sourceConfirmedAt: fromEpochDay(this.confirmedDays[row]),
      products,
    };
  }

  private createProduct(index: number, confirmedDay: number): Product {
    const hasPrice = this.pricesPaise[index] > 0;
    return {
      grade: 'E20',
      productName: this.header.productNames[this.productNameIndexes[index]],
      ethanolFree: false,
      pricePerLitre: hasPrice ? this.pricesPaise[index] / 100 : null,
      priceUpdatedAt: hasPrice ? fromEpochDay(confirmedDay - this.priceDayOffsets[index]) : null,
      lastVerifiedAt: fromEpochDay(confirmedDay - this.verifiedDayOffsets[index]),
      riderConfirmedAt: null,
    };
  }
}

type IntegerColumnName = {
  [Name in keyof E20BlockRecord]: E20BlockRecord[Name] extends number[] ? Name : never;
}[keyof E20BlockRecord];

function checkColumn<T extends ArrayLike<number>>(
  name: IntegerColumnName,
  column: T,
  length: number,
  min: number,
  max: number,
): T {
  if (!isValidColumn(column, length, min, max)) {
    throw new Error(`E20 column ${name} must give ${length} values from ${min} to ${max}`);
  }
  return column;
}
