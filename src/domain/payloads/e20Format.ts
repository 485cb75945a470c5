import * as v from 'valibot';

import { countSchema, integerColumnSchema, positiveCountSchema, timestampSchema } from '../schemas';

const MAX_BLOCK_SIZE = 2048;
/** A brand code and its hyphen, which `getOutletId` relies on. */
const ID_PREFIX_PATTERN = /^([^-]*-)?$/;

/** `E20Header` in server/openapi.yaml. */
export const e20HeaderSchema = v.object({
  formatVersion: v.literal(1),
  version: v.string(),
  generatedAt: timestampSchema,
  stationCount: countSchema,
  blockCount: countSchema,
  sources: v.array(
    v.object({
      idPrefix: v.pipe(v.string(), v.regex(ID_PREFIX_PATTERN)),
      brand: v.string(),
      sourceName: v.string(),
    }),
  ),
  states: v.array(v.string()),
  productNames: v.array(v.string()),
});

/** `E20Block` in server/openapi.yaml. */
export const e20BlockSchema = v.object({
  count: v.pipe(positiveCountSchema, v.maxValue(MAX_BLOCK_SIZE)),
  sourceIndexes: integerColumnSchema,
  outletIds: v.string(),
  names: v.string(),
  addresses: v.string(),
  cities: v.string(),
  stateIndexes: integerColumnSchema,
  pincodes: v.string(),
  phones: v.string(),
  latDeltas: integerColumnSchema,
  lngDeltas: integerColumnSchema,
  confirmedDays: integerColumnSchema,
  productCounts: integerColumnSchema,
  productNameIndexes: integerColumnSchema,
  pricesPaise: integerColumnSchema,
  verifiedDayOffsets: integerColumnSchema,
  priceDayOffsets: integerColumnSchema,
});

export type E20Header = v.InferOutput<typeof e20HeaderSchema>;
export type E20BlockRecord = v.InferOutput<typeof e20BlockSchema>;
