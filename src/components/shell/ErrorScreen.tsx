import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  function returnToStations(): void {
    router.dismissTo('/');
    void retry();
  }

  return (
    <ScrollView className="bg-canvas" contentContainerClassName="grow p-4">
      <StatusMessage icon={TriangleAlert} title={t('error.title')} detail={t('error.detail')}>
        <Button label={t('common.backToStations')} onPress={returnToStations} />
      </StatusMessage>
    </ScrollView>
  );
}
