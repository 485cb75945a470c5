import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { formatTimestamp } from '../../i18n/format';
import { Banner } from '../ui/Banner';

export function OfflineBanner(): ReactElement | null {
  const { t, i18n } = useTranslation();
  const isOffline = useStoreValue('feed', (state) => state.isOffline);
  const meta = useStoreValue('feed', (state) => state.meta);
  if (!isOffline || !meta) return null;
  const date = formatTimestamp(meta.generatedAt, i18n.language);
  return <Banner icon={WifiOff} message={t('feed.offline', { date })} />;
}
