import { useTranslation } from 'react-i18next';

import type { Submission } from '../domain/submission/submission';
import { useStores } from './useAppContext';
import { useShowToast } from './useShowToast';

interface SubmissionActions {
  /** Deletes it, and offers to undo that. */
  deleteSubmission(): Promise<void>;
  retrySubmission(): Promise<void>;
}

export function useSubmissionActions({ localId, stationName }: Submission): SubmissionActions {
  const { t } = useTranslation();
  const { outbox, network } = useStores();
  const showToast = useShowToast();
  const showStorageFailure = (): void => showToast({ text: t('common.storageFailed') });

  async function deleteSubmission(): Promise<void> {
    const { outcome, undo } = await outbox.getState().deleteSubmission(localId);
    // The second tap of a double tap must leave the first one's Undo on screen.
    if (outcome === 'absent') return;
    if (outcome === 'storageFailed') return showStorageFailure();
    showToast({
      text: t(`myReports.deletion.${outcome}`, { station: stationName }),
      action: undo && {
        label: t('common.undo'),
        onPress: () => void undo().then((isRestored) => isRestored || showStorageFailure()),
      },
    });
  }

  async function retrySubmission(): Promise<void> {
    if (!(await outbox.getState().retrySubmission(localId))) showStorageFailure();
    else if (!network.getState().isConnected)
      showToast({ text: t('report.outcome.queuedOffline') });
  }

  return { deleteSubmission, retrySubmission };
}
