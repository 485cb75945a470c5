import { useTranslation } from 'react-i18next';

import { useServices } from './useAppContext';
import { useCopyFallback } from './useCopyFallback';

/** Returns a function that opens the share sheet, or offers to copy `text` when there is none. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { linking } = useServices();
  const showCopyToast = useCopyFallback();
  return (text) =>
    void linking.shareText(text).catch(() => showCopyToast(t('share.unavailable'), text));
}
