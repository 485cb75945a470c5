import { useTranslation } from 'react-i18next';

import { useServices } from './useAppContext';
import { useShowToast } from './useShowToast';

/** Returns a function that copies `value` to the clipboard and shows the outcome. */
export function useCopyText(): (value: string) => void {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const showToast = useShowToast();
  return (value) =>
    void copyText(value).then(
      () => showToast({ text: t('common.copied') }),
      () => showToast({ text: t('common.copyFailed', { value }) }),
    );
}
