import * as v from 'valibot';

import { integerColumnSchema } from '../schemas';

/** `Places` in server/openapi.yaml. A cached file can lack the optional fields. */
export const placesSchema = v.object({
  formatVersion: v.literal(1),
  states: v.array(v.string()),
  towns: v.object({
    names: v.string(),
    stateIndexes: integerColumnSchema,
    outletCounts: integerColumnSchema,
    latDeltas: integerColumnSchema,
    lngDeltas: integerColumnSchema,
  }),
  pincodes: v.object({
    codeDeltas: integerColumnSchema,
    townIndexes: v.optional(integerColumnSchema),
    latDeltas: integerColumnSchema,
    lngDeltas: integerColumnSchema,
  }),
  neighbourhoods: v.optional(
    v.object({
      countsByPincode: integerColumnSchema,
      names: v.string(),
      weights: integerColumnSchema,
      latOffsets: integerColumnSchema,
      lngOffsets: integerColumnSchema,
    }),
  ),
});

export type PlacesRecord = v.InferOutput<typeof placesSchema>;
