import { useTranslation } from 'react-i18next';

import { useStores } from './useAppContext';
import { useShowToast } from './useShowToast';

/** Returns a function that runs `change` on the trip, and shows `message` with an Undo button. */
export function useUndoableTripChange(): (change: () => void, message: string) => void {
  const { t } = useTranslation();
  const { trip } = useStores();
  const showToast = useShowToast();
  return (change, message) => {
    const { draft, userPosition, replaceDraft } = trip.getState();
    change();
    showToast({
      text: message,
      action: { label: t('common.undo'), onPress: () => replaceDraft(draft, userPosition) },
    });
  };
}
