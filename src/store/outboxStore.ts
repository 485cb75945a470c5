import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import type { SpecialtyGrade } from '../domain/grade';
import type { Availability } from '../domain/riderEvidence';
import type { Station } from '../domain/station';
import type { ProductReference } from '../domain/submission/answers';
import {
  addAnswer,
  addFormEntry,
  removeSubmission,
  restoreSubmission,
} from '../domain/submission/queue';
import { requeueSubmission, UNDO_DURATION_MS } from '../domain/submission/retry';
import {
  type BaseSubmission,
  type Find,
  normalizeNote,
  type Report,
  type ReportReason,
  type Submission,
} from '../domain/submission/submission';
import type { Services } from '../services/services';
import type { NetworkState } from './networkStore';
import { createOutboxSender, type OutboxSender } from './outboxSender';
import { createStoredOutbox, updateSubmission } from './persistence/storedOutbox';
import { attemptStorage } from './persistence/storedValue';

export type SubmitResult =
  | { outcome: 'sending' | 'queuedOffline'; localId: string }
  | { outcome: 'limited' | 'storageFailed'; localId?: undefined };

export type DeleteResult =
  /** `undo` resolves to false when storage fails. */
  | { outcome: 'deleted' | 'mayHaveBeenSent'; undo(): Promise<boolean> }
  | { outcome: 'alreadySent' | 'absent' | 'storageFailed'; undo?: undefined };

type StationReference = Pick<Station, 'id' | 'name'>;

interface ReportInput {
  station: StationReference;
  reason: ReportReason;
  product: ProductReference | null;
  note: string | null;
}

interface FindInput extends Pick<Find, 'productName' | 'note'> {
  station: StationReference;
}

interface AnswerInput {
  station: StationReference;
  product: { grade: SpecialtyGrade; productName: string };
  kind: Availability;
}

/** No action rejects. Only those of `OutboxSender` wait for the network. */
export interface OutboxState extends OutboxSender {
  /** Newest first, and always equal to what is on disk. */
  submissions: Submission[];
  load(): Promise<void>;
  submitReport(input: ReportInput): Promise<SubmitResult>;
  submitFind(input: FindInput): Promise<SubmitResult>;
  /** "I got it" or "It was out". It waits for `UNDO_DURATION_MS`; `deleteSubmission` undoes it. */
  submitAnswer(input: AnswerInput): Promise<SubmitResult>;
  deleteSubmission(localId: string): Promise<DeleteResult>;
  /** Sends an unsent submission now. Resolves to false when storage fails. */
  retrySubmission(localId: string): Promise<boolean>;
}

export function createOutboxStore(
  { storage, createUuid }: Pick<Services, 'storage' | 'createUuid'>,
  client: FeedClient,
  network: StoreApi<NetworkState>,
): StoreApi<OutboxState> {
  function createBaseSubmission(station: StationReference): BaseSubmission {
    return {
      localId: createUuid(),
      stationId: station.id,
      stationName: station.name,
      createdAt: new Date().toISOString(),
      status: 'queued',
      attempts: 0,
      delay: null,
      lastFailure: null,
      mayBeStored: false,
    };
  }

  function createReport({ station, reason, product, note }: ReportInput): Report {
    return {
      ...createBaseSubmission(station),
      kind: 'report',
      reason,
      grade: product?.grade ?? null,
      productName: product?.productName ?? null,
      note: normalizeNote(note),
    };
  }

  function createAnswer({ station, product, kind }: AnswerInput): Submission {
    const { grade, productName } = product;
    const answer: Submission =
      kind === 'available'
        ? { ...createBaseSubmission(station), kind: 'confirmation', grade, productName }
        : createReport({ station, reason: 'grade_not_available', product, note: null });
    return { ...answer, delay: { startMs: Date.now(), durationMs: UNDO_DURATION_MS } };
  }

  return createStore<OutboxState>()((set) => {
    const stored = createStoredOutbox(storage, (submissions) => set({ submissions }));
    const sender = createOutboxSender(stored, client, network);

    /** `add` puts the entry that it queues, if any, first. */
    async function enqueueSubmission(
      add: (submissions: Submission[]) => Submission[],
    ): Promise<SubmitResult> {
      const change = await stored.update(add).catch(() => null);
      if (!change) return { outcome: 'storageFailed' };
      const [newest] = change.value;
      if (change.previous.includes(newest)) return { outcome: 'limited' };
      void sender.sendDue();
      return {
        outcome: network.getState().isConnected ? 'sending' : 'queuedOffline',
        localId: newest.localId,
      };
    }

    async function updateAndSend(update: Promise<unknown>): Promise<boolean> {
      const isStored = await attemptStorage(update);
      void sender.sendDue();
      return isStored;
    }

    return {
      ...sender,
      submissions: [],

      async load() {
        await attemptStorage(stored.read());
      },

      submitReport: (input) =>
        enqueueSubmission((submissions) => addFormEntry(submissions, createReport(input))),

      submitFind: ({ station, productName, note }) =>
        enqueueSubmission((submissions) =>
          addFormEntry(submissions, {
            ...createBaseSubmission(station),
            kind: 'find',
            productName,
            note: normalizeNote(note),
          }),
        ),

      submitAnswer: (input) =>
        enqueueSubmission((submissions) =>
          addAnswer(submissions, createAnswer(input), input.product, input.kind),
        ),

      async deleteSubmission(localId) {
        const change = await stored
          .update((submissions) => removeSubmission(submissions, localId))
          .catch(() => null);
        if (!change) return { outcome: 'storageFailed' };
        const target = change.previous.find((entry) => entry.localId === localId);
        if (!target || target.status === 'deleted') return { outcome: 'absent' };
        if (target.status === 'sent') return { outcome: 'alreadySent' };
        return {
          outcome: target.mayBeStored ? 'mayHaveBeenSent' : 'deleted',
          undo: () =>
            updateAndSend(stored.update((submissions) => restoreSubmission(submissions, target))),
        };
      },

      retrySubmission: (localId) =>
        updateAndSend(updateSubmission(stored, localId, requeueSubmission)),
    };
  });
}
