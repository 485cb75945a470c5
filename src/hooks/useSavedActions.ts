import { useTranslation } from 'react-i18next';

import type { Station } from '../domain/station';
import { useServices, useStores } from './useAppContext';
import { useShowToast } from './useShowToast';

interface SavedActions {
  saveStation(station: Station): Promise<void>;
  /** Removes the bookmark and offers to undo that. */
  removeStation(stationId: string): Promise<void>;
}

export function useSavedActions(): SavedActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { saved } = useStores();
  const showToast = useShowToast();

  function showFailure(): void {
    showToast({ text: t('common.storageFailed') });
  }

  async function saveStation(station: Station): Promise<void> {
    if (!(await saved.getState().save(station))) return showFailure();
    haptics.signalSuccess();
    showToast({ text: t('saved.added') });
  }

  async function removeStation(stationId: string): Promise<void> {
    const removal = await saved.getState().remove(stationId);
    // The second tap of a double tap must leave the first one's Undo on screen.
    if (removal === 'absent') return;
    if (removal === 'storageFailed') return showFailure();
    const undoRemoval = async (): Promise<void> => {
      if (!(await removal.undo())) showFailure();
    };
    showToast({
      text: t('saved.removed', { name: removal.name }),
      action: { label: t('common.undo'), onPress: () => void undoRemoval() },
    });
  }

  return { saveStation, removeStation };
}
