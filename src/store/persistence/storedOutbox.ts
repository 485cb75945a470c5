import * as v from 'valibot';
import { GRADES, isSpecialty } from '../../domain/grade';
import { countSchema, createListSchema, timestampSchema } from '../../domain/schemas';
import { RETRY_DELAYS_MS } from '../../domain/submission/retry';
import {
  FIND_PRODUCTS,
  REPORT_REASONS,
  SEND_FAILURES,
  type Submission,
} from '../../domain/submission/submission';
import type { KeyValueStorage } from '../../services/services';
import { createStoredValue, type StoredValue } from './storedValue';

const optionalTextSchema = v.nullable(v.string());

const baseShape = {
  localId: v.string(),
  stationId: v.string(),
  stationName: v.string(),
  createdAt: timestampSchema,
  status: v.picklist(['queued', 'sent', 'failed', 'deleted']),
  attempts: countSchema,
  delay: v.nullable(v.object({ startMs: v.number(), durationMs: countSchema })),
  lastFailure: v.nullable(v.picklist(SEND_FAILURES)),
  mayBeStored: v.boolean(),
};

const submissionSchema = v.variant('kind', [
  v.object({
    ...baseShape,
    kind: v.literal('report'),
    reason: v.picklist(REPORT_REASONS),
    grade: v.nullable(v.picklist(GRADES)),
    productName: optionalTextSchema,
    note: optionalTextSchema,
  }),
  v.object({
    ...baseShape,
    kind: v.literal('confirmation'),
    grade: v.picklist(GRADES.filter(isSpecialty)),
    productName: optionalTextSchema,
  }),
  v.object({
    ...baseShape,
    kind: v.literal('find'),
    productName: v.picklist(FIND_PRODUCTS.map(({ productName }) => productName)),
    note: optionalTextSchema,
  }),
]);

/** Format 1 derived the delay from `attempts`, and recorded neither a failure's cause nor a product. */
const migrateFormat1 = createListSchema(
  v.pipe(
    v.looseObject({ attempts: countSchema, backoffStartMs: v.nullable(v.number()) }),
    v.transform(({ backoffStartMs: startMs, ...entry }) => ({
      ...entry,
      delay:
        startMs === null ? null : { startMs, durationMs: RETRY_DELAYS_MS[entry.attempts - 1] ?? 0 },
      lastFailure: null,
      mayBeStored: entry.attempts > 0,
      productName: null,
    })),
  ),
);

export function createStoredOutbox(
  storage: KeyValueStorage,
  onCommit: (submissions: Submission[]) => void,
): StoredValue<Submission[]> {
  return createStoredValue<Submission[]>({
    storage,
    key: 'outbox',
    schema: createListSchema(submissionSchema),
    migrations: [migrateFormat1],
    defaultValue: [],
    onCommit,
  });
}

/** Resolves to the transformed entry, if `localId` exists. Writes nothing if it is unchanged. */
export async function updateSubmission(
  stored: StoredValue<Submission[]>,
  localId: string,
  transform: (submission: Submission) => Submission,
): Promise<Submission | undefined> {
  const { value } = await stored.update((submissions) => {
    const updated = submissions.map((entry) =>
      entry.localId === localId ? transform(entry) : entry,
    );
    return updated.some((entry, index) => entry !== submissions[index]) ? updated : submissions;
  });
  return value.find((entry) => entry.localId === localId);
}
