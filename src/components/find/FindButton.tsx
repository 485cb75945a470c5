import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { Button } from '../ui/Button';

/** The way to a find from an empty result. Its query carries over to the picker. */
export function FindButton(): ReactElement {
  const { t } = useTranslation();
  const query = useStoreValue('filter', (state) => state.query);
  return (
    <Button
      variant="plain"
      icon={CirclePlus}
      label={t('find.entry')}
      onPress={() => router.navigate({ pathname: '/find', params: { query } })}
    />
  );
}
