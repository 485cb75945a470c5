import * as z from 'zod/mini';
import { GRADES } from '../../domain/grade';
import { REPORT_REASONS, type Submission } from '../../domain/report';
import type { KeyValueStorage } from '../../services/services';
import { createListSchema, createStoredValue, type StoredValue } from './storedValue';

const baseShape = {
  localId: z.string(),
  stationId: z.string(),
  stationName: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum(['queued', 'sent', 'failed']),
  attempts: z.int(),
  backoffStartMs: z.nullable(z.number()),
};

const submissionSchema = z.discriminatedUnion('kind', [
  z.object({
    ...baseShape,
    kind: z.literal('report'),
    reason: z.enum(REPORT_REASONS),
    grade: z.nullable(z.enum(GRADES)),
    note: z.nullable(z.string()),
  }),
  z.object({ ...baseShape, kind: z.literal('confirmation'), grade: z.enum(GRADES) }),
]);

export function createStoredOutbox(
  storage: KeyValueStorage,
  onCommit: (submissions: Submission[]) => void,
): StoredValue<Submission[]> {
  return createStoredValue<Submission[]>({
    storage,
    key: 'outbox',
    formatVersion: 1,
    schema: createListSchema(submissionSchema),
    defaultValue: [],
    onCommit,
  });
}
