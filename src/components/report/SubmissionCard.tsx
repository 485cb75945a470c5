import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Submission } from '../../domain/submission/submission';
import { useStores } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import { formatTimestamp, joinPhrases } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STATUS_STYLES = {
  queued: { icon: Clock, color: 'warning' },
  sent: { icon: CircleCheck, color: 'accent' },
  failed: { icon: CircleAlert, color: 'error' },
} as const;

function describeSubmission(
  submission: Submission,
  t: TFunction,
): { subject: string; note: string | null } {
  switch (submission.kind) {
    case 'report':
      return { subject: t(`report.reason.${submission.reason}`), note: submission.note };
    case 'confirmation':
      return { subject: t('confirmation.action'), note: null };
  }
}

export function SubmissionCard({ submission }: { submission: Submission }): ReactElement {
  const { t, i18n } = useTranslation();
  const { outbox } = useStores();
  const showToast = useShowToast();
  const { localId, status } = submission;
  const { icon, color } = STATUS_STYLES[status];
  const { subject, note } = describeSubmission(submission, t);

  async function deleteSubmission(): Promise<void> {
    const isDeleted = await outbox.getState().deleteSubmission(localId);
    showToast({ text: t(isDeleted ? 'myReports.deleted' : 'myReports.notDeleted') });
  }

  return (
    <View className="mb-2.5 gap-2 rounded-card bg-surface p-4">
      <View>
        <Text variant="name">{submission.stationName}</Text>
        <Text variant="secondary" color="muted">
          {joinPhrases(
            subject,
            submission.grade,
            formatTimestamp(submission.createdAt, i18n.language),
          )}
        </Text>
      </View>
      {note && <Text variant="secondary">{note}</Text>}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={icon} color={color} size={16} />
          <Text variant="badge" color={color}>
            {t(`myReports.status.${status}`)}
          </Text>
        </View>
        {status !== 'sent' && (
          <View className="-mb-2 -mr-2 ml-auto max-w-full flex-row flex-wrap">
            <Button
              variant="destructive"
              icon={Trash}
              label={t('common.delete')}
              onPress={() => void deleteSubmission()}
            />
            {status === 'failed' && (
              <Button
                variant="tonal"
                icon={RotateCw}
                label={t('common.retry')}
                onPress={() => void outbox.getState().retrySubmission(localId)}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
