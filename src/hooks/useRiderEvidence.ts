import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { RiderEvidence } from '../domain/riderEvidence';
import type { Product, Station } from '../domain/station';
import { createEvidenceLookup, type EvidenceLookup } from '../domain/submission/answers';
import { formatAge, joinPhrases } from '../i18n/format';
import { useStoreValue } from './useAppContext';

export function useRiderEvidenceLookup(): EvidenceLookup {
  const today = useStoreValue('clock', (state) => state.today);
  const submissions = useStoreValue('outbox', (state) => state.submissions);
  return createEvidenceLookup(submissions, today);
}

function formatEvidence({ kind, ageDays, isOwn }: RiderEvidence, t: TFunction): string {
  if (kind === 'unavailable' && ageDays === 0 && !isOwn) return t('evidence.unavailableToday');
  return t(`evidence.${isOwn ? 'own' : 'other'}.${kind}`, { age: formatAge(ageDays, t) });
}

/** `text` is a lower-case phrase, such as "a rider got it yesterday · unverified". */
export function useRiderEvidence(
  station: Pick<Station, 'id'>,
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
