import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Database from 'lucide-react-native/icons/database';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import { formatSize, formatTimestamp, joinPhrases } from '../../i18n/format';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';

const PENDING_STATUSES = ['queued', 'failed'] as const;

export function DataSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const showToast = useShowToast();
  const { meta, isRefreshing, refresh } = useStoreValue('feed', (state) => state);
  const storedE20 = useStoreValue('e20', (state) => state.stored);
  const submissions = useStoreValue('outbox', (state) => state.submissions);

  const pendingSummaries = PENDING_STATUSES.map((status) => {
    const count = submissions.filter((submission) => submission.status === status).length;
    return count > 0 && t(`myReports.summary.${status}`, { total: count });
  });

  async function refreshFeed(): Promise<void> {
    const outcome = await refresh();
    const isShowingStored = outcome === 'server' && meta !== null;
    showToast({ text: t(isShowingStored ? 'feed.showingStored' : `feed.outcome.${outcome}`) });
  }

  return (
    <Section title={t('settings.data')}>
      <LinkRow
        icon={RefreshCw}
        label={t('settings.refresh')}
        value={
          meta ? formatTimestamp(meta.generatedAt, i18n.language) : t('settings.notDownloaded')
        }
        isBusy={isRefreshing}
        onPress={() => void refreshFeed()}
      />
      <LinkRow
        icon={Database}
        label={t('e20.title')}
        value={storedE20 ? formatSize(storedE20.sizeBytes, t) : t('settings.notDownloaded')}
        onPress={() => router.navigate('/e20-data')}
      />
      <LinkRow
        icon={Flag}
        label={t('myReports.title')}
        value={joinPhrases(...pendingSummaries) || undefined}
        onPress={() => router.navigate('/my-reports')}
      />
      <LinkRow icon={CirclePlus} label={t('find.entry')} onPress={() => router.navigate('/find')} />
    </Section>
  );
}
