import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseQuery } from '../../domain/search/searchQuery';
import { Button } from '../ui/Button';

/** Opens the picker on `stationQuery` without its product, which a find's station does not list. */
export function FindButton({ stationQuery }: { stationQuery: string }): ReactElement {
  const { t } = useTranslation();
  const { brand, words } = parseQuery(stationQuery);
  const query = (brand ? [brand, ...words] : words).join(' ');
  return (
    <Button
      variant="plain"
      icon={CirclePlus}
      label={t('find.entry')}
      onPress={() => router.navigate({ pathname: '/find', params: { query } })}
    />
  );
}
