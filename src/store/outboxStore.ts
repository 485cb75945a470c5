import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import {
  isSubmissionLimited,
  normalizeNote,
  pruneSubmissions,
  type BaseSubmission,
  type ReportReason,
  type Submission,
} from '../domain/report';
import { clearBackoff, getTimeUntilDueMs, recordAttempt, requeueSubmission } from '../domain/retry';
import type { Grade, Station } from '../domain/station';
import type { Services } from '../services/services';
import { createSerialQueue } from './concurrency';
import type { NetworkState } from './networkStore';
import { createStoredOutbox } from './persistence/storedOutbox';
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
  submitConfirmation(input: { station: StationReference; grade: Grade }): Promise<SubmitOutcome>;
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
  const enqueueSend = createSerialQueue();
  let inFlight: { submission: Submission; hasLostLink: boolean } | null = null;

  network.subscribe(({ isConnected }) => {
    if (inFlight && !isConnected) inFlight.hasLostLink = true;
  });

  function createBase(station: StationReference): BaseSubmission {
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

    function updateSubmission(
      localId: string,
      transform: (submission: Submission) => Submission,
    ): Promise<Submission[]> {
      return stored.update((submissions) =>
        submissions.map((entry) => (entry.localId === localId ? transform(entry) : entry)),
      );
    }

    /** Runs inside `stored.update`, which orders it with respect to every deletion. */
    async function claimOldestDue(): Promise<typeof inFlight> {
      await stored.update((submissions) => {
        const submission = submissions
          .filter((entry) => getTimeUntilDueMs(entry, Date.now()) === 0)
          .pop();
        if (submission && network.getState().isConnected) {
          inFlight = { submission, hasLostLink: false };
        }
        return submissions;
      });
      return inFlight;
    }

    async function drainQueue(): Promise<void> {
      for (let claim = await claimOldestDue(); claim; claim = await claimOldestDue()) {
        try {
          const result = await client.sendSubmission(claim.submission);
          // Time offline uses no attempts.
          if (result === 'unavailable' && claim.hasLostLink) continue;
          await updateSubmission(claim.submission.localId, (submission) =>
            recordAttempt(submission, result, Date.now()),
          );
        } finally {
          inFlight = null;
        }
      }
    }

    async function sendDue(): Promise<void> {
      await attemptStorage(enqueueSend(drainQueue));
    }

    async function submit(submission: Submission): Promise<SubmitOutcome> {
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
        submit({
          ...createBase(station),
          kind: 'report',
          reason,
          grade,
          note: normalizeNote(note),
        }),

      submitConfirmation: ({ station, grade }) =>
        submit({ ...createBase(station), kind: 'confirmation', grade }),

      async deleteSubmission(localId) {
        const remaining = await stored
          .update((submissions) =>
            inFlight?.submission.localId === localId
              ? submissions
              : submissions.filter((entry) => entry.localId !== localId || entry.status === 'sent'),
          )
          .catch(() => null);
        return remaining?.every((entry) => entry.localId !== localId) ?? false;
      },

      async retrySubmission(localId) {
        await attemptStorage(updateSubmission(localId, requeueSubmission));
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
