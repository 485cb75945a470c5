import { useTranslation } from 'react-i18next';

import type { SubmitResult } from '../store/outboxStore';
import type { ToastMessage } from '../store/uiStores';
import { useServices } from './useAppContext';
import { useShowToast } from './useShowToast';

type ShowResult = (result: SubmitResult, options?: Omit<ToastMessage, 'text'>) => void;

/** Returns a function that says whether a submission was stored. `useSendAlerts` says the rest. */
export function useSubmitFeedback(): ShowResult {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  return ({ outcome, localId }, options) => {
    if (localId) haptics.signalSuccess();
    showToast({ text: t(`report.outcome.${outcome}`), ...options });
  };
}
