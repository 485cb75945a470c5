import { useTranslation } from 'react-i18next';

import type { SpecialtyGrade } from '../domain/grade';
import type { Availability } from '../domain/riderEvidence';
import type { Station } from '../domain/station';
import { getCurrentAnswer, listAnswers } from '../domain/submission/answers';
import { UNDO_DURATION_MS } from '../domain/submission/retry';
import { useStores } from './useAppContext';
import { useShowToast } from './useShowToast';
import { useSubmitFeedback } from './useSubmitFeedback';

/** Returns the action of "I got it" and "It was out", which offers Undo until it is sent. */
export function useSubmitAnswer(
  station: Station,
  product: { grade: SpecialtyGrade; productName: string },
): (kind: Availability) => Promise<void> {
  const { t } = useTranslation();
  const { outbox, clock } = useStores();
  const showToast = useShowToast();
  const showResult = useSubmitFeedback();

  async function undoAnswer(localId: string): Promise<void> {
    const { outcome } = await outbox.getState().deleteSubmission(localId);
    if (outcome === 'storageFailed') showToast({ text: t('common.storageFailed') });
    else if (outcome !== 'absent') showToast({ text: t(`evidence.undo.${outcome}`) });
  }

  function isAnsweredToday(): boolean {
    const answers = listAnswers(outbox.getState().submissions, station.id, product);
    return getCurrentAnswer(answers)?.date === clock.getState().today;
  }

  return async (kind) => {
    const result = await outbox.getState().submitAnswer({ station, product, kind });
    // The button already shows this answer, and a double tap must leave Undo on screen.
    if (result.outcome === 'limited' && isAnsweredToday()) return;
    const { localId } = result;
    if (!localId) return showResult(result);
    showResult(result, {
      action: { label: t('evidence.undo.action'), onPress: () => void undoAnswer(localId) },
      durationMs: UNDO_DURATION_MS,
    });
  };
}
