import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** A screen opened by a deep link has no history, so it returns to the stations. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ isFloating }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ArrowLeft}
      variant={isFloating ? 'floating' : 'surface'}
      label={t('common.back')}
      onPress={navigateBack}
    />
  );
}
