import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getRiderEvidence, type RiderEvidence } from '../domain/riderEvidence';
import type { Product, Station } from '../domain/station';
import { getCurrentAnswer, listAnswers } from '../domain/submission/answers';
import { formatAge, joinPhrases } from '../i18n/format';
import { useStoreValue } from './useAppContext';

type StationReference = Pick<Station, 'id'>;

/** Returns a function that merges the feed's evidence on a product with the user's own answers. */
export function useRiderEvidenceLookup(): (
  station: StationReference,
  product: Product,
) => RiderEvidence | null {
  const today = useStoreValue('clock', (state) => state.today);
  const submissions = useStoreValue('outbox', (state) => state.submissions);
  return useCallback(
    (station, product) =>
      getRiderEvidence(
        product,
        today,
        getCurrentAnswer(listAnswers(submissions, station.id, product)),
      ),
    [today, submissions],
  );
}

function formatEvidence({ kind, ageDays, isOwn }: RiderEvidence, t: TFunction): string {
  if (kind === 'unavailable' && ageDays === 0 && !isOwn) return t('evidence.unavailableToday');
  return t(`evidence.${isOwn ? 'own' : 'other'}.${kind}`, { age: formatAge(ageDays, t) });
}

/** `text` is a lower-case phrase, such as "a rider got it yesterday · unverified". */
export function useRiderEvidence(
  station: StationReference,
  product: Product,
): (RiderEvidence & { text: string }) | null {
  const { t } = useTranslation();
  const evidence = useRiderEvidenceLookup()(station, product);
  return (
    evidence && {
      ...evidence,
      text: joinPhrases(formatEvidence(evidence, t), t('evidence.unverified')),
    }
  );
}
