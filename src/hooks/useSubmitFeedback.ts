import { useTranslation } from 'react-i18next';

import type { SubmitOutcome } from '../store/outboxStore';
import { useServices } from './useAppContext';
import { useShowToast } from './useShowToast';

/** Returns a function that shows a submission's outcome and returns whether it was stored. */
export function useSubmitFeedback(): (outcome: SubmitOutcome) => boolean {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  return (outcome) => {
    const isStored = outcome === 'sending' || outcome === 'queuedOffline';
    if (isStored) haptics.signalSuccess();
    showToast({ text: t(`report.outcome.${outcome}`) });
    return isStored;
  };
}
