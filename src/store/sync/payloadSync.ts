import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/services';
import { type FeedState, isRefreshSuccess } from '../feedStore';
import type { PayloadState } from '../payloadStore';

type PayloadStore = Pick<StoreApi<PayloadState<unknown>>, 'getState'>;

/** Revalidates `payloads` after each successful refresh of the main feed, one at a time. */
export function startPayloadSync(feed: StoreApi<FeedState>, payloads: PayloadStore[]): Unsubscribe {
  async function refreshPayloads(): Promise<void> {
    for (const payload of payloads) await payload.getState().refreshIfDue();
  }

  return feed.subscribe((state, previous) => {
    if (isRefreshSuccess(state, previous)) void refreshPayloads();
  });
}
