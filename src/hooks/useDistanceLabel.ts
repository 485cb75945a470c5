import { useTranslation } from 'react-i18next';

import { type Coordinates, getDistanceKm } from '../domain/geo';
import type { Place } from '../domain/search/places';
import { formatDistance } from '../i18n/format';
import { isPlace, useOrigin } from './useOrigin';

/** The straight-line distance to `target` from `place`, or else the origin. Null without either. */
export function useDistanceLabel(target: Coordinates, place: Place | null = null): string | null {
  const { t } = useTranslation();
  const defaultOrigin = useOrigin();
  const origin = place ?? defaultOrigin;
  if (!origin) return null;
  const distance = formatDistance(getDistanceKm(origin, target), t);
  const isApproximate = !isPlace(origin) && origin.isApproximate;
  return isApproximate ? t('units.approximate', { distance }) : distance;
}
