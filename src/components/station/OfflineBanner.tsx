import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { formatTimestamp } from '../../i18n/format';
import { Banner } from '../ui/Banner';

const FAILURE_ICONS = { network: WifiOff, server: CloudAlert };

/** Says why the stations shown are the stored ones. */
export function OfflineBanner(): ReactElement | null {
  const { t, i18n } = useTranslation();
  const failure = useStoreValue('feed', (state) => state.failure);
  const meta = useStoreValue('feed', (state) => state.meta);
  if (!failure || !meta) return null;
  const date = formatTimestamp(meta.generatedAt, i18n.language);
  return <Banner icon={FAILURE_ICONS[failure]} message={t(`feed.banner.${failure}`, { date })} />;
}
