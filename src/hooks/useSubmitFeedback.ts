import { useTranslation } from 'react-i18next';

import type { SubmitOutcome } from '../store/outboxStore';
import { useServices, useStores } from './useAppContext';
import { useShowToast } from './useShowToast';

/** Returns a function that shows a submission's outcome and returns whether it was stored. */
export function useSubmitFeedback(): (outcome: SubmitOutcome) => boolean {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { feed } = useStores();
  const showToast = useShowToast();
  return (outcome) => {
    const isStored = outcome === 'sending' || outcome === 'queuedOffline';
    if (isStored) haptics.signalSuccess();
    // With a connection but no server, the app shows itself as offline and the submission stays queued.
    const isQueued = outcome === 'sending' && feed.getState().failure === 'network';
    showToast({ text: t(`report.outcome.${isQueued ? 'queuedOffline' : outcome}`) });
    return isStored;
  };
}
