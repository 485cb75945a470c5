import { useTranslation } from 'react-i18next';

import type { Station } from '../domain/station';
import { getShareText } from '../i18n/shareText';
import { useServices } from './useAppContext';
import { useCopyFallback } from './useCopyFallback';

export function useShareStation(station: Station): () => void {
  const { t, i18n } = useTranslation();
  const { linking } = useServices();
  const showCopyToast = useCopyFallback();
  return () => {
    const text = getShareText(station, i18n);
    linking.shareText(text).catch(() => showCopyToast(t('share.unavailable'), text));
  };
}
