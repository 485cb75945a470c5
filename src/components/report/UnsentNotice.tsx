import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSpecialty } from '../../domain/grade';
import type { Station } from '../../domain/station';
import { listAnswers } from '../../domain/submission/answers';
import type { Submission } from '../../domain/submission/submission';
import { useStoreValue } from '../../hooks/useAppContext';
import { useSubmissionActions } from '../../hooks/useSubmissionActions';
import { Banner } from '../ui/Banner';
import { getFailureText, getSubject } from './submissionText';

/** A submission that failed, or was deleted after a request, with the reason and Retry. */
export function UnsentNotice({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation();
  const { retrySubmission } = useSubmissionActions(submission);
  const isDeleted = submission.status === 'deleted';
  return (
    <Banner
      isSilent
      icon={CircleAlert}
      message={t(isDeleted ? 'unsent.deletedTitle' : 'unsent.title', {
        subject: getSubject(submission, t),
      })}
      detail={isDeleted ? t('unsent.deletedDetail') : getFailureText(submission, t)}
      action={{
        label: t(isDeleted ? 'unsent.sendAgain' : 'common.retry'),
        onPress: () => void retrySubmission(),
      }}
    />
  );
}

/** The failed submissions on `station`, except the answers, which `RiderEvidence` renders. */
export function StationUnsentNotices({ station }: { station: Station }): ReactElement[] {
  const submissions = useStoreValue('outbox', (state) => state.submissions);
  const answers = station.products
    .filter(({ grade }) => isSpecialty(grade))
    .flatMap((product) => listAnswers(submissions, station.id, product))
    .map(({ submission }) => submission);
  return submissions
    .filter(
      (entry) =>
        entry.stationId === station.id && entry.status === 'failed' && !answers.includes(entry),
    )
    .map((entry) => <UnsentNotice key={entry.localId} submission={entry} />);
}
