import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

/** The state without a cached feed and without a connection. */
export function NoDataMessage(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isRefreshing = useStoreValue('feed', (state) => state.isRefreshing);
  const refresh = useStoreValue('feed', (state) => state.refresh);

  async function retryDownload(): Promise<void> {
    if ((await refresh()) === 'failed') showToast({ text: t('feed.outcome.failed') });
  }

  return (
    <StatusMessage
      icon={CloudDownload}
      title={t('feed.unavailable')}
      detail={t('feed.unavailableDetail')}
    >
      <Button
        label={t('common.retry')}
        isBusy={isRefreshing}
        onPress={() => void retryDownload()}
      />
    </StatusMessage>
  );
}
