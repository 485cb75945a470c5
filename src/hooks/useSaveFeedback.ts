import { useTranslation } from 'react-i18next';

import type { RemovalOutcome } from '../store/persistence/storedList';
import { useServices } from './useAppContext';
import { useShowToast } from './useShowToast';

/** Each function waits for a change of a saved list, then tells the user its outcome. */
interface SaveFeedback {
  reportSave(save: Promise<boolean>, message: string): Promise<void>;
  /** Offers to undo the removal. */
  reportRemoval<Entry>(
    removal: Promise<RemovalOutcome<Entry>>,
    getMessage: (entry: Entry) => string,
  ): Promise<void>;
}

export function useSaveFeedback(): SaveFeedback {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();

  function showFailure(): void {
    showToast({ text: t('common.storageFailed') });
  }

  return {
    async reportSave(save, message) {
      if (!(await save)) return showFailure();
      haptics.signalSuccess();
      showToast({ text: message });
    },

    async reportRemoval(removal, getMessage) {
      const outcome = await removal;
      // The second tap of a double tap must leave the first one's Undo on screen.
      if (outcome === 'absent') return;
      if (outcome === 'storageFailed') return showFailure();
      const undoRemoval = async (): Promise<void> => {
        if (!(await outcome.undo())) showFailure();
      };
      showToast({
        text: getMessage(outcome.entry),
        action: { label: t('common.undo'), onPress: () => void undoRemoval() },
      });
    },
  };
}
