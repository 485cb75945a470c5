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
  /** Runs `task` while no submission can start to be sent, with the ID of the one being sent. */
  runWithLock<Result>(task: (sendingId?: string) => Promise<Result>): Promise<Result>;
}

export function createOutboxSender(
  stored: StoredValue<Submission[]>,
  client: FeedClient,
  network: StoreApi<NetworkState>,
): OutboxSender {
  const enqueue = createSerialQueue();
  const runExclusive = createSerialQueue();
  let inFlight: { submission: Submission; wasDisconnected: boolean } | null = null;

  network.subscribe(({ isConnected }) => {
    if (inFlight && !isConnected) inFlight.wasDisconnected = true;
  });

  async function claimOldestDue(): Promise<typeof inFlight> {
    const submission = (await stored.read())
      .filter((entry) => getTimeUntilDueMs(entry, Date.now()) === 0)
      .pop();
    if (submission && network.getState().isConnected) {
      inFlight = { submission, wasDisconnected: false };
    }
    return inFlight;
  }

  async function drainQueue(): Promise<void> {
    for (;;) {
      const claim = await runExclusive(claimOldestDue);
      if (!claim) return;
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
    runWithLock: (task) => runExclusive(() => task(inFlight?.submission.localId)),
  };
}
