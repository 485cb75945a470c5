import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Submission } from '../../domain/submission/submission';
import { useSubmissionActions } from '../../hooks/useSubmissionActions';
import { formatTimestamp, joinPhrases } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getFailureText, getSubject } from './submissionText';

const STATUS_STYLES = {
  queued: { icon: Clock, color: 'warning' },
  sent: { icon: CircleCheck, color: 'accent' },
  failed: { icon: CircleAlert, color: 'error' },
} as const;

const COLLAPSED_LINE_COUNT = 3;

export type ListedSubmission = Submission & { status: keyof typeof STATUS_STYLES };

export function SubmissionCard({ submission }: { submission: ListedSubmission }): ReactElement {
  const { t, i18n } = useTranslation();
  const { deleteSubmission, retrySubmission } = useSubmissionActions(submission);
  const { localId, status, lastFailure, createdAt } = submission;
  const { icon, color } = STATUS_STYLES[status];
  const isFailed = status === 'failed';
  return (
    <View className="mb-2.5 gap-2 rounded-card bg-surface p-4">
      <View>
        <Text variant="name">{submission.stationName}</Text>
        <Text variant="secondary" color="muted">
          {joinPhrases(getSubject(submission, t), formatTimestamp(createdAt, i18n.language))}
        </Text>
      </View>
      {'note' in submission && submission.note && <Note key={localId} text={submission.note} />}
      <View className="gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={icon} color={color} size={16} />
          <Text variant="badge" color={color}>
            {t(`myReports.status.${status}`)}
          </Text>
        </View>
        {(isFailed || lastFailure) && (
          <Text variant="caption" color="muted">
            {getFailureText(submission, t)}
          </Text>
        )}
      </View>
      {status !== 'sent' && (
        <View className="flex-row flex-wrap justify-end gap-x-1">
          <Button
            variant="destructive"
            icon={Trash}
            label={t('common.delete')}
            onPress={() => void deleteSubmission()}
          />
          <Button
            variant="tonal"
            icon={isFailed ? RotateCw : Send}
            label={t(isFailed ? 'common.retry' : 'myReports.sendNow')}
            onPress={() => void retrySubmission()}
          />
        </View>
      )}
    </View>
  );
}

/** Clamped until pressed. A screen reader reads the whole text in both states. */
function Note({ text }: { text: string }): ReactElement {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <Pressable accessible={false} onPress={() => setExpanded(!isExpanded)}>
      <Text variant="secondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
    </Pressable>
  );
}
