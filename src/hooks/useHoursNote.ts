import { useTranslation } from 'react-i18next';

import { getHoursStatus } from '../domain/openingHours';
import type { Station } from '../domain/station';
import { formatOpeningHours } from '../i18n/formatHours';
import { useStoreValue } from './useAppContext';

interface HoursNote {
  /** A lower-case phrase, such as "until 11 pm". */
  text: string;
  /** True when the listed hours are ending or over. */
  isWarning: boolean;
}

/** What the station's listed hours mean at this minute, or null when it lists none. */
export function useHoursNote({ openingHours }: Pick<Station, 'openingHours'>): HoursNote | null {
  const { t } = useTranslation();
  const status = useStoreValue(
    'clock',
    ({ minuteOfDay }) => openingHours && getHoursStatus(openingHours, minuteOfDay),
  );
  if (!openingHours || !status) return null;
  return {
    text: t(`hours.status.${status}`, formatOpeningHours(openingHours, t)),
    isWarning: status === 'closing' || status === 'closed',
  };
}
