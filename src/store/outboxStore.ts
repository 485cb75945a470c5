import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import {
  isSubmissionLimited,
  normalizeNote,
  pruneSubmissions,
  type BaseSubmission,
  type ReportReason,
  type Submission,
} from '../domain/submission/submission';
import { clearBackoff, requeueSubmission } from '../domain/submission/retry';
import type { SpecialtyGrade } from '../domain/grade';
import type { Grade, Station } from '../domain/station';
import type { Services } from '../services/services';
import type { NetworkState } from './networkStore';
import { createOutboxSender } from './outboxSender';
import { createStoredOutbox, updateSubmission } from './persistence/storedOutbox';
import { attemptStorage } from './persistence/storedValue';

export type SubmitOutcome = 'sending' | 'queuedOffline' | 'limited' | 'storageFailed';

type StationReference = Pick<Station, 'id' | 'name'>;

interface ReportInput {
  station: StationReference;
  reason: ReportReason;
  grade: Grade | null;
  note: string | null;
}

/** No action rejects. Only `sendDue` and `sendAll` wait for the network. */
export interface OutboxState {
  /** Newest first, and always equal to what is on disk. */
  submissions: Submission[];
  load(): Promise<void>;
  submitReport(input: ReportInput): Promise<SubmitOutcome>;
  submitConfirmation(input: {
    station: StationReference;
    grade: SpecialtyGrade;
  }): Promise<SubmitOutcome>;
  /** Resolves to false when the submission is being sent or was sent, or storage failed. */
  deleteSubmission(localId: string): Promise<boolean>;
  retrySubmission(localId: string): Promise<void>;
  /** Sends each queued submission whose retry delay has elapsed, oldest first. */
  sendDue(): Promise<void>;
  /** Ends every retry delay, then sends. */
  sendAll(): Promise<void>;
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
      backoffStartMs: null,
    };
  }

  return createStore<OutboxState>()((set) => {
    const stored = createStoredOutbox(storage, (submissions) => set({ submissions }));
    const { sendDue, runWithLock } = createOutboxSender(stored, client, network);

    async function enqueueSubmission(submission: Submission): Promise<SubmitOutcome> {
      try {
        const submissions = await stored.update((current) =>
          isSubmissionLimited(current, submission)
            ? current
            : [submission, ...pruneSubmissions(current, Date.now())],
        );
        if (!submissions.includes(submission)) return 'limited';
      } catch {
        return 'storageFailed';
      }
      void sendDue();
      return network.getState().isConnected ? 'sending' : 'queuedOffline';
    }

    return {
      submissions: [],

      async load() {
        await attemptStorage(stored.read());
      },

      submitReport: ({ station, reason, grade, note }) =>
        enqueueSubmission({
          ...createBaseSubmission(station),
          kind: 'report',
          reason,
          grade,
          note: normalizeNote(note),
        }),

      submitConfirmation: ({ station, grade }) =>
        enqueueSubmission({ ...createBaseSubmission(station), kind: 'confirmation', grade }),

      async deleteSubmission(localId) {
        const remaining = await runWithLock((sendingId) =>
          stored.update((submissions) =>
            localId === sendingId
              ? submissions
              : submissions.filter((entry) => entry.localId !== localId || entry.status === 'sent'),
          ),
        ).catch(() => null);
        return remaining?.every((entry) => entry.localId !== localId) ?? false;
      },

      async retrySubmission(localId) {
        await attemptStorage(updateSubmission(stored, localId, requeueSubmission));
        void sendDue();
      },

      sendDue,

      async sendAll() {
        await attemptStorage(
          stored.update((submissions) =>
            submissions.some(({ backoffStartMs }) => backoffStartMs !== null)
              ? submissions.map(clearBackoff)
              : submissions,
          ),
        );
        await sendDue();
      },
    };
  });
}
