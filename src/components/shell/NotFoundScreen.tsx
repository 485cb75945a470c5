import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { StatusMessage } from '../ui/StatusMessage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <StatusMessage icon={Compass} title={t('notFound.title')} detail={t('notFound.detail')}>
        <Button label={t('common.backToStations')} onPress={() => router.dismissTo('/')} />
      </StatusMessage>
    </Page>
  );
}
