import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStores, useStoreValue } from '../../hooks/useAppContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useShowToast } from '../../hooks/useShowToast';
import { formatSize } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The offer, progress and failure of the E20 download, with the control that each needs. */
export function E20Download(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { downloadInfo, stored, transfer, fetchDownloadInfo, download, cancel } = useStoreValue(
    'e20',
    (state) => state,
  );

  const { e20 } = useStores();
  const feedFailure = useStoreValue('feed', (state) => state.failure);

  // A failure belongs to the visit in which the user made the request.
  useEffect(() => e20.getState().clearFailure, [e20]);
  useEffect(() => {
    if (!stored) void e20.getState().prefetchDownloadInfo();
  }, [stored, feedFailure, e20]);

  async function startDownload(): Promise<void> {
    const outcome = await download();
    if (outcome === 'updated' || outcome === 'current') {
      showToast({ text: t(`e20.outcome.${outcome}`) });
    }
  }

  if (transfer.kind === 'downloading') {
    return <DownloadProgress progress={transfer.progress} onCancel={cancel} />;
  }

  // A first download starts only after its size has been shown.
  const runNextStep = (): void =>
    void (downloadInfo || stored ? startDownload() : fetchDownloadInfo());
  if (transfer.kind === 'failed') {
    return (
      <View className="gap-2">
        <Text role="alert" variant="secondary" color="error">
          {t(`e20.failure.${transfer.cause}`)}
        </Text>
        <Button variant="tonal" label={t('common.retry')} onPress={runNextStep} />
      </View>
    );
  }

  const downloadLabel = downloadInfo
    ? t('e20.download', { size: formatSize(downloadInfo.downloadBytes, t) })
    : t('e20.checkSize');
  return (
    <View className="gap-2">
      {downloadInfo && !stored && (
        <Text variant="secondary" color="muted">
          {t('e20.offer', {
            count: downloadInfo.stationCount,
            size: formatSize(downloadInfo.uncompressedBytes, t),
          })}
        </Text>
      )}
      {!downloadInfo && !stored && feedFailure === 'network' && (
        <Text variant="secondary" color="muted">
          {t('e20.needsConnection')}
        </Text>
      )}
      <Button
        icon={Download}
        label={stored ? t('e20.update') : downloadLabel}
        isBusy={transfer.kind === 'checking'}
        onPress={runNextStep}
      />
    </View>
  );
}

interface ProgressProps {
  progress: number;
  onCancel(): void;
}

function DownloadProgress({ progress, onCancel }: ProgressProps): ReactElement {
  const { t } = useTranslation();
  // Cancel takes the place of the button that started the download.
  const isGuarding = useDoubleTapGuard();
  const percent = Math.round(progress * 100);
  const label = t('e20.downloading', { percent });
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="min-w-[55%] flex-1 gap-2"
      >
        <Text variant="secondary" color="muted">
          {label}
        </Text>
        <View className="h-1.5 overflow-hidden rounded-full bg-border">
          <View className="h-1.5 rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <Button
        variant="plain"
        label={t('common.cancel')}
        onPress={isGuarding ? undefined : onCancel}
      />
    </View>
  );
}
