import { useTranslation } from 'react-i18next';

import { useCopyText } from './useCopyText';
import { useShowToast } from './useShowToast';

/** For an app that failed to open: returns a function that shows `text` and offers to copy `value`. */
export function useCopyFallback(): (text: string, value: string) => void {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const showToast = useShowToast();
  return (text, value) =>
    showToast({ text, action: { label: t('common.copy'), onPress: () => copyText(value) } });
}
