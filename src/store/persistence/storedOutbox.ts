import * as v from 'valibot';
import { GRADES, isSpecialty } from '../../domain/grade';
import { REPORT_REASONS, type Submission } from '../../domain/submission/submission';
import { countSchema, createListSchema, timestampSchema } from '../../domain/schemas';
import type { KeyValueStorage } from '../../services/services';
import { createStoredValue, type StoredValue } from './storedValue';

const baseShape = {
  localId: v.string(),
  stationId: v.string(),
  stationName: v.string(),
  createdAt: timestampSchema,
  status: v.picklist(['queued', 'sent', 'failed']),
  attempts: countSchema,
  backoffStartMs: v.nullable(v.number()),
};

const submissionSchema = v.variant('kind', [
  v.object({
    ...baseShape,
    kind: v.literal('report'),
    reason: v.picklist(REPORT_REASONS),
    grade: v.nullable(v.picklist(GRADES)),
    note: v.nullable(v.string()),
  }),
  v.object({
    ...baseShape,
    kind: v.literal('confirmation'),
    grade: v.picklist(GRADES.filter(isSpecialty)),
  }),
]);

export function createStoredOutbox(
  storage: KeyValueStorage,
  onCommit: (submissions: Submission[]) => void,
): StoredValue<Submission[]> {
  return createStoredValue<Submission[]>({
    storage,
    key: 'outbox',
    schema: createListSchema(submissionSchema),
    defaultValue: [],
    onCommit,
  });
}

export function updateSubmission(
  stored: StoredValue<Submission[]>,
  localId: string,
  transform: (submission: Submission) => Submission,
): Promise<Submission[]> {
  return stored.update((submissions) =>
    submissions.map((entry) => (entry.localId === localId ? transform(entry) : entry)),
  );
}
