import type { TFunction } from 'i18next';

import type { Submission } from '../../domain/submission/submission';
import { joinPhrases } from '../../i18n/format';

/** What the user said, with the product that they picked: "Wrong price · XP100". */
export function getSubject(submission: Submission, t: TFunction): string {
  switch (submission.kind) {
    case 'report':
      return joinPhrases(
        t(`report.reason.${submission.reason}`),
        submission.productName ?? submission.grade,
      );
    case 'confirmation':
      return joinPhrases(
        t('evidence.answer.available'),
        submission.productName ?? submission.grade,
      );
    case 'find':
      return t('find.subject', { product: submission.productName });
  }
}

/** Why the last attempt failed. The first release did not record that. */
export function getFailureText({ lastFailure }: Submission, t: TFunction): string {
  return t(`unsent.cause.${lastFailure ?? 'unknown'}`);
}
