import { useTranslation } from 'react-i18next';

import { dismissToast, type ToastMessage } from '../store/uiStores';
import { useStores } from './useAppContext';
import { useShowToast } from './useShowToast';

/** Returns a function that runs `change` on the trip, and shows `message` with an Undo button. */
export function useUndoableTripChange(): (change: () => void, message: string) => void {
  const { t } = useTranslation();
  const { trip, overlay } = useStores();
  const showToast = useShowToast();
  return (change, message) => {
    const { draft, userPosition, replaceDraft } = trip.getState();
    change();
    const toast: ToastMessage = {
      text: message,
      action: {
        label: t('common.undo'),
        onPress() {
          unsubscribe();
          replaceDraft(draft, userPosition);
        },
      },
    };
    // Undo restores the whole trip, so it must not outlive a later change, which it would discard.
    const unsubscribe = trip.subscribe((state, previousState) => {
      if (state.draft === previousState.draft) return;
      unsubscribe();
      dismissToast(overlay, toast);
    });
    showToast(toast);
  };
}
