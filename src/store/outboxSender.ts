import type { StoreApi } from 'zustand/vanilla';
import type { FeedClient } from '../api/feedClient';
import type { Submission } from '../domain/submission/submission';
import { getTimeUntilDueMs, recordAttempt } from '../domain/submission/retry';
import { createSerialQueue } from './concurrency';
import type { NetworkState } from './networkStore';
import { updateSubmission } from './persistence/storedOutbox';
import { attemptStorage, type StoredValue } from './persistence/storedValue';

interface OutboxSender {
  /** Sends the due submissions one at a time, oldest first. Never rejects. */
  sendDue(): Promise<void>;
  isSending(localId: string): boolean;
}

export function createOutboxSender(
  stored: StoredValue<Submission[]>,
  client: FeedClient,
  network: StoreApi<NetworkState>,
): OutboxSender {
  const enqueue = createSerialQueue();
  let inFlight: { submission: Submission; wasDisconnected: boolean } | null = null;

  network.subscribe(({ isConnected }) => {
    if (inFlight && !isConnected) inFlight.wasDisconnected = true;
  });

  /** Runs inside `stored.update`, which orders it with respect to every deletion. */
  async function claimOldestDue(): Promise<typeof inFlight> {
    await stored.update((submissions) => {
      const submission = submissions
        .filter((entry) => getTimeUntilDueMs(entry, Date.now()) === 0)
        .pop();
      if (submission && network.getState().isConnected) {
        inFlight = { submission, wasDisconnected: false };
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
        if (result === 'unavailable' && claim.wasDisconnected) continue;
        await updateSubmission(stored, claim.submission.localId, (submission) =>
          recordAttempt(submission, result, Date.now()),
        );
      } finally {
        inFlight = null;
      }
    }
  }

  return {
    async sendDue() {
      await attemptStorage(enqueue(drainQueue));
    },
    isSending: (localId) => inFlight?.submission.localId === localId,
  };
}
