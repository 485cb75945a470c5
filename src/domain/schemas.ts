import * as v from 'valibot';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const positiveCountSchema = v.pipe(countSchema, v.minValue(1));

/** `isoTimestamp` also accepts offsets that `Date` cannot parse, such as "+05". */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

/** Checks a whole column at once: a schema for each item is too slow for a million values. */
export const integerColumnSchema = v.custom<number[]>(
  isInt32Column,
  'Expected an array of 32-bit integers',
);

/** On Hermes, `every(Number.isInteger)` is three times slower. */
function isInt32Column(column: unknown): boolean {
  if (!Array.isArray(column)) return false;
  for (let row = 0, rowCount = column.length; row < rowCount; row++) {
    const value: unknown = column[row];
    if (typeof value !== 'number' || (value | 0) !== value) return false;
  }
  return true;
}

/** An array schema that drops invalid items and keeps the others. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform((items) => items.filter((item): item is Item => item !== null)),
  );
}
