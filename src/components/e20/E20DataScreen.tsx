import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStores, useStoreValue } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import { formatSize, formatTimestamp } from '../../i18n/format';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { LinkRow } from '../ui/LinkRow';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { E20Download } from './E20Download';

export function E20DataScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { e20, saved } = useStores();
  const showToast = useShowToast();
  const stored = useStoreValue('e20', (state) => state.stored);
  const [isConfirming, setConfirming] = useState(false);

  async function removeData(): Promise<void> {
    setConfirming(false);
    // The first release's bookmarks lack `contact`. `load` backfills it before the data is removed.
    if (saved.getState().stations.some(({ contact }) => !contact)) await e20.getState().load();
    await e20.getState().remove();
    showToast({ text: t(e20.getState().stored ? 'common.storageFailed' : 'e20.removed') });
  }

  return (
    <Page title={t('e20.title')} subtitle={t('e20.intro')}>
      {stored && (
        <Section title={t('e20.onThisPhone')}>
          <LinkRow
            label={t('e20.stations')}
            value={t('stations.count', { count: stored.stationCount })}
          />
          <LinkRow
            label={t('e20.dataFrom')}
            value={formatTimestamp(stored.generatedAt, i18n.language)}
          />
          <LinkRow label={t('e20.storage')} value={formatSize(stored.sizeBytes, t)} />
        </Section>
      )}
      <Section footer={t('e20.refreshNote')}>
        <View className="py-4">
          <E20Download />
        </View>
      </Section>
      {stored && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('e20.remove')}
          onPress={() => setConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={t('e20.removeTitle')}
          detail={t('e20.removeDetail')}
          cancelLabel={t('e20.keep')}
          confirmLabel={t('e20.confirmRemoval')}
          onConfirm={() => void removeData()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Page>
  );
}
