import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAgeDays, getConfidence } from '../../domain/confidence';
import { needsCallFirst } from '../../domain/riderEvidence';
import type { Product, Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useHoursNote } from '../../hooks/useHoursNote';
import { useRiderEvidence } from '../../hooks/useRiderEvidence';
import { formatAge } from '../../i18n/format';
import { ConfidenceLabel, type Note } from './ConfidenceLabel';

interface Props {
  station: Station;
  product: Product;
  /** States the listed hours also when they are neither ending nor over. */
  showsOpenHours?: boolean;
}

/** One line that says how far `product` can be relied on now: confidence, riders and hours. */
export function ListingStatus({ station, product, showsOpenHours }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  const hoursNote = useHoursNote(station);
  const evidence = useRiderEvidence(station, product);
  const age = formatAge(getAgeDays(product.lastVerifiedAt, today), t);

  const notes: Note[] = [
    evidence
      ? { text: evidence.text, isWarning: evidence.kind === 'unavailable' }
      : { text: t('confidence.verified', { age }) },
  ];
  if (needsCallFirst(product, evidence))
    notes.push({ text: t('station.callFirst'), isWarning: true });
  if (hoursNote && (showsOpenHours || hoursNote.isWarning)) notes.push(hoursNote);

  return (
    <ConfidenceLabel confidence={getConfidence(product.lastVerifiedAt, today)} notes={notes} />
  );
}
