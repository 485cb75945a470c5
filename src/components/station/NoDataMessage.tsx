import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

/** The state without a cached feed and without a successful download. */
export function NoDataMessage(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isRefreshing = useStoreValue('feed', (state) => state.isRefreshing);
  const refresh = useStoreValue('feed', (state) => state.refresh);
  const isServerFailure = useStoreValue('feed', (state) => state.failure === 'server');

  async function retryDownload(): Promise<void> {
    const outcome = await refresh();
    if (outcome !== 'updated') showToast({ text: t(`feed.outcome.${outcome}`) });
  }

  return (
    <StatusMessage
      icon={isServerFailure ? CloudAlert : CloudDownload}
      title={t(isServerFailure ? 'feed.serviceDown' : 'feed.unavailable')}
      detail={t(isServerFailure ? 'feed.serviceDownDetail' : 'feed.unavailableDetail')}
    >
      <Button
        label={t('common.retry')}
        isBusy={isRefreshing}
        onPress={() => void retryDownload()}
      />
    </StatusMessage>
  );
}
