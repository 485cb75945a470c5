import { useTranslation } from 'react-i18next';

import { type Coordinates, getDistanceKm } from '../domain/geo';
import { formatDistance } from '../i18n/format';
import { isPlace, useOrigin } from './useOrigin';

/** The straight-line distance from the origin to `target`, or null without an origin. */
export function useDistanceLabel(target: Coordinates): string | null {
  const { t } = useTranslation();
  const origin = useOrigin();
  if (!origin) return null;
  const distance = formatDistance(getDistanceKm(origin, target), t);
  const isApproximate = !isPlace(origin) && origin.isApproximate;
  return isApproximate ? t('units.approximate', { distance }) : distance;
}
