import { useTranslation } from 'react-i18next';

import type { Station } from '../domain/station';
import { useStores } from './useAppContext';
import { useSaveFeedback } from './useSaveFeedback';

interface SavedActions {
  saveStation(station: Station): Promise<void>;
  /** Removes the bookmark and offers to undo that. */
  removeStation(stationId: string): Promise<void>;
}

export function useSavedActions(): SavedActions {
  const { t } = useTranslation();
  const { saved } = useStores();
  const { reportSave, reportRemoval } = useSaveFeedback();
  return {
    saveStation: (station) => reportSave(saved.getState().save(station), t('saved.added')),
    removeStation: (stationId) =>
      reportRemoval(saved.getState().remove(stationId), ({ name }) => t('saved.removed', { name })),
  };
}
