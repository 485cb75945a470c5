import * as z from 'zod/mini';

import { integerColumnSchema } from './columns';

const MAX_BLOCK_SIZE = 2048;
/** A brand code and its hyphen, which `getOutletId` relies on. */
const ID_PREFIX_PATTERN = /^([^-]*-)?$/;

/** `E20Header` in server/openapi.yaml. */
export const e20HeaderSchema = z.object({
  formatVersion: z.literal(1),
  version: z.string(),
  generatedAt: z.iso.datetime({ offset: true }),
  stationCount: z.int().check(z.nonnegative()),
  blockCount: z.int().check(z.nonnegative()),
  sources: z.array(
    z.object({
      idPrefix: z.string().check(z.regex(ID_PREFIX_PATTERN)),
      brand: z.string(),
      sourceName: z.string(),
    }),
  ),
  states: z.array(z.string()),
  productNames: z.array(z.string()),
});

/** `E20Block` in server/openapi.yaml. */
export const e20BlockSchema = z.object({
  count: z.int().check(z.gte(1), z.lte(MAX_BLOCK_SIZE)),
  sourceIndexes: integerColumnSchema,
  outletIds: z.string(),
  names: z.string(),
  addresses: z.string(),
  cities: z.string(),
  stateIndexes: integerColumnSchema,
  pincodes: z.string(),
  phones: z.string(),
  latDeltas: integerColumnSchema,
  lngDeltas: integerColumnSchema,
  confirmedDays: integerColumnSchema,
  productCounts: integerColumnSchema,
  productNameIndexes: integerColumnSchema,
  pricesPaise: integerColumnSchema,
  verifiedDayOffsets: integerColumnSchema,
  priceDayOffsets: integerColumnSchema,
});

export type E20Header = z.infer<typeof e20HeaderSchema>;
export type E20BlockRecord = z.infer<typeof e20BlockSchema>;
