import type { StoreApi } from 'zustand/vanilla';
import { getTimeUntilDueMs } from '../../domain/submission/retry';
import type { Unsubscribe } from '../../services/services';
import { createTimer } from '../concurrency';
import type { OutboxState } from '../outboxStore';

/** A due submission is sent at once by its trigger. This delay covers a failed storage write. */
const RECHECK_DELAY_MS = 60_000;

/** Keeps a timer set for the end of the earliest retry delay. */
export function startOutboxRetries(outbox: StoreApi<OutboxState>): Unsubscribe {
  const timer = createTimer(() => {
    scheduleRetry();
    void outbox.getState().sendDue();
  });

  function scheduleRetry(): void {
    const delayMs = Math.min(
      ...outbox
        .getState()
        .submissions.map((entry) => getTimeUntilDueMs(entry, Date.now()) || RECHECK_DELAY_MS),
    );
    if (delayMs === Infinity) timer.cancel();
    else timer.schedule(delayMs);
  }

  scheduleRetry();
  const unsubscribe = outbox.subscribe(scheduleRetry);
  return () => {
    unsubscribe();
    timer.cancel();
  };
}
