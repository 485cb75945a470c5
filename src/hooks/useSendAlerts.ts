import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Submission } from '../domain/submission/submission';
import { useStores } from './useAppContext';
import { useShowToast } from './useShowToast';

/** How long after the user's tap a message on the first attempt is still understood. */
const RECENT_SUBMISSION_MS = 60_000;

function isRecent({ createdAt }: Submission): boolean {
  return Date.now() - Date.parse(createdAt) < RECENT_SUBMISSION_MS;
}

/** Shows a toast when a submission fails, and when the first attempt for a new one does. */
export function useSendAlerts(): void {
  const { t } = useTranslation();
  const { outbox } = useStores();
  const showToast = useShowToast();

  useEffect(() => {
    function alertChange(entry: Submission, previous: Submission): void {
      const { status, lastFailure, stationName } = entry;
      if (status === 'failed') {
        showToast({
          text: t('unsent.alert', { station: stationName }),
          action: { label: t('myReports.title'), onPress: () => router.navigate('/my-reports') },
        });
      } else if (status === 'queued' && lastFailure && !previous.lastFailure && isRecent(entry)) {
        showToast({
          text: t(
            lastFailure === 'unreachable'
              ? 'report.outcome.queuedOffline'
              : 'report.outcome.delayed',
          ),
        });
      }
    }

    return outbox.subscribe((state, previousState) => {
      for (const previous of previousState.submissions) {
        if (previous.status !== 'queued') continue;
        const entry = state.submissions.find(({ localId }) => localId === previous.localId);
        if (entry) alertChange(entry, previous);
      }
    });
  }, [outbox, showToast, t]);
}
