import type { StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import { getTimeUntilDueMs, isUndoPending, recordAttempt } from '../domain/submission/retry';
import type { Submission } from '../domain/submission/submission';
import { createSerialQueue } from './concurrency';
import type { NetworkState } from './networkStore';
import { updateSubmission } from './persistence/storedOutbox';
import { attemptStorage, type StoredValue } from './persistence/storedValue';

/** Each method sends one submission at a time, oldest first, and never rejects. */
export interface OutboxSender {
  /** Sends each queued submission whose delay has elapsed. */
  sendDue(): Promise<void>;
  /** Also sends those that wait for a retry. */
  sendRetries(): Promise<void>;
  /** Also sends those that wait for an Undo. */
  sendUndoPending(): Promise<void>;
}

export function createOutboxSender(
  stored: StoredValue<Submission[]>,
  client: FeedClient,
  network: StoreApi<NetworkState>,
): OutboxSender {
  const enqueue = createSerialQueue();
  /** The submissions that get one attempt before their delay has elapsed. */
  const expeditedIds = new Set<string>();

  async function expediteSubmissions(
    isSelected: (submission: Submission) => boolean,
  ): Promise<void> {
    for (const submission of await stored.read()) {
      if (submission.status === 'queued' && isSelected(submission))
        expeditedIds.add(submission.localId);
    }
  }

  const expediteRetries = (): Promise<void> =>
    expediteSubmissions((entry) => !isUndoPending(entry, Date.now()));

  function isDue(submission: Submission): boolean {
    if (submission.status === 'queued' && expeditedIds.has(submission.localId)) return true;
    return getTimeUntilDueMs(submission, Date.now()) === 0;
  }

  async function sendSubmission(submission: Submission): Promise<void> {
    const { localId } = submission;
    // Stored before the request, so that a deletion knows of it even after process termination.
    const marked = await updateSubmission(stored, localId, (entry) =>
      entry.mayBeStored ? entry : { ...entry, mayBeStored: true },
    );
    if (marked?.status !== 'queued') return;
    const result = await client.sendSubmission(submission);
    expeditedIds.delete(localId);
    await updateSubmission(stored, localId, (entry) =>
      entry.status === 'deleted' && result !== 'accepted'
        ? entry
        : recordAttempt({ ...entry, mayBeStored: submission.mayBeStored }, result, Date.now()),
    );
    if (result === 'accepted') await expediteRetries();
  }

  async function drainQueue(): Promise<void> {
    for (;;) {
      const oldestDue = (await stored.read()).filter(isDue).pop();
      if (!oldestDue || !network.getState().isConnected) return;
      await sendSubmission(oldestDue);
    }
  }

  async function sendDue(): Promise<void> {
    await attemptStorage(enqueue(drainQueue));
  }

  return {
    sendDue,
    sendRetries: () => attemptStorage(expediteRetries()).then(sendDue),
    sendUndoPending: () =>
      attemptStorage(expediteSubmissions((entry) => isUndoPending(entry, Date.now()))).then(
        sendDue,
      ),
  };
}
