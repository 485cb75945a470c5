import { fromEpochDay } from '../calendar';
import type { E20BlockRecord, E20Header } from '../payloads/e20Format';
import { decodeDeltas, isValidColumn } from '../payloads/integerColumns';
import type { Product, Station } from '../station';
import { TextColumn, toTypedArray } from './columns';

type ColumnName<Column> = {
  [Name in keyof E20BlockRecord]: E20BlockRecord[Name] extends Column ? Name : never;
}[keyof E20BlockRecord];

type IntegerColumnName = ColumnName<number[]>;

const UNITS_PER_DEGREE = 1e5;
const MAX_INT16 = 2 ** 15 - 1;
const MAX_UINT16 = 2 ** 16 - 1;
const MAX_INT32 = 2 ** 31 - 1;

/** The validated columns of one E20 block. A `Station` is built only when a screen needs it. */
export class E20Columns {
  readonly outletIds: TextColumn;
  readonly lats: Float64Array;
  readonly lngs: Float64Array;
  readonly stateIndexes: Uint16Array;
  readonly sourceIndexes: Uint16Array;
  private readonly confirmedDays: Uint16Array;
  private readonly names: TextColumn;
  private readonly addresses: TextColumn;
  private readonly cities: TextColumn;
  private readonly pincodes: TextColumn;
  private readonly phones: TextColumn;
  /** Row `r` owns the product columns from `productOffsets[r]` up to `productOffsets[r + 1]`. */
  private readonly productOffsets: Int32Array;
  private readonly productNameIndexes: Uint16Array;
  private readonly pricesPaise: Int32Array;
  private readonly verifiedDayOffsets: Int16Array;
  private readonly priceDayOffsets: Int16Array;
  private readonly stationsByRow = new Map<number, Station>();

  /** Throws when a column of `record` has the wrong length or a value out of range. */
  constructor(
    record: E20BlockRecord,
    private readonly header: E20Header,
  ) {
    const { count } = record;
    const { sources, states, productNames } = header;
    const readIntegers = (
      name: IntegerColumnName,
      length: number,
      min: number,
      max: number,
    ): number[] => checkColumn(name, record[name], length, min, max);
    const readDegrees = (name: IntegerColumnName, max: number): Float64Array =>
      checkColumn(name, decodeDeltas(record[name], UNITS_PER_DEGREE), count, -max, max);

    this.lats = readDegrees('latDeltas', 90);
    this.lngs = readDegrees('lngDeltas', 180);
    this.stateIndexes = toTypedArray(
      Uint16Array,
      readIntegers('stateIndexes', count, 0, states.length - 1),
    );
    this.sourceIndexes = toTypedArray(
      Uint16Array,
      readIntegers('sourceIndexes', count, 0, sources.length - 1),
    );
    this.confirmedDays = toTypedArray(
      Uint16Array,
      readIntegers('confirmedDays', count, 0, MAX_UINT16),
    );
    this.outletIds = readTextColumn(record, 'outletIds');
    this.names = readTextColumn(record, 'names');
    this.addresses = readTextColumn(record, 'addresses');
    this.cities = readTextColumn(record, 'cities');
    this.pincodes = readTextColumn(record, 'pincodes');
    this.phones = readTextColumn(record, 'phones');

    const productCounts = readIntegers('productCounts', count, 1, MAX_UINT16);
    this.productOffsets = toTypedArray(Int32Array, decodeDeltas([0].concat(productCounts), 1));
    const total = this.productOffsets[count];
    this.productNameIndexes = toTypedArray(
      Uint16Array,
      readIntegers('productNameIndexes', total, 0, productNames.length - 1),
    );
    this.pricesPaise = toTypedArray(Int32Array, readIntegers('pricesPaise', total, 0, MAX_INT32));
    this.verifiedDayOffsets = toTypedArray(
      Int16Array,
      readIntegers('verifiedDayOffsets', total, -MAX_INT16, MAX_INT16),
    );
    this.priceDayOffsets = toTypedArray(
      Int16Array,
      readIntegers('priceDayOffsets', total, -MAX_INT16, MAX_INT16),
    );
  }

  getId(row: number): string {
    return this.header.sources[this.sourceIndexes[row]].idPrefix + this.outletIds.getValue(row);
  }

  getStation(row: number): Station {
    const station = this.stationsByRow.get(row) ?? this.createStation(row);
    this.stationsByRow.set(row, station);
    return station;
  }

  /** For each row, the latest day on which one of its products was verified. */
  getLatestVerifiedDays(): Int32Array {
    const { productOffsets, verifiedDayOffsets } = this;
    const days = toTypedArray(Int32Array, this.confirmedDays);
    if (!verifiedDayOffsets.some(Boolean)) return days;
    for (let row = 0, index = 0; row < days.length; row++) {
      let minOffset = MAX_INT16;
      for (const end = productOffsets[row + 1]; index < end; index++) {
        if (verifiedDayOffsets[index] < minOffset) minOffset = verifiedDayOffsets[index];
      }
      days[row] -= minOffset;
    }
    return days;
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
      openingHours: null,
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
      riderUnavailableAt: null,
      areaWide: false,
    };
  }
}

function readTextColumn(record: E20BlockRecord, name: ColumnName<string>): TextColumn {
  const text = record[name];
  const valueCount = text.split('\n').length;
  if (valueCount !== record.count) {
    throw new Error(`E20 column ${name} has ${valueCount} values, expected ${record.count}`);
  }
  return new TextColumn(text, valueCount);
}

function checkColumn<T extends number[] | Float64Array>(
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
