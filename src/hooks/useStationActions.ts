import { useTranslation } from 'react-i18next';

import type { Station } from '../domain/station';
import { useServices } from './useAppContext';
import { useCopyFallback } from './useCopyFallback';

export type ContactableStation = Pick<Station, 'name' | 'phone' | 'lat' | 'lng'>;

interface StationActions {
  /** Undefined when the station has no phone number. */
  callStation?(): void;
  openDirections(): void;
}

/** Actions that open another app. When that fails, a toast has an action that copies the value. */
export function useStationActions(station: ContactableStation): StationActions {
  const { t } = useTranslation();
  const { linking } = useServices();
  const showCopyToast = useCopyFallback();

  function callPhone(phone: string): void {
    linking.openDialler(phone).catch(() => showCopyToast(t('station.noDialler', { phone }), phone));
  }

  function openDirections(): void {
    const { lat, lng, name } = station;
    const coordinates = `${lat}, ${lng}`;
    linking
      .openDirections({ lat, lng }, name)
      .catch(() => showCopyToast(t('station.noMaps', { coordinates }), coordinates));
  }

  const { phone } = station;
  return { callStation: phone ? () => callPhone(phone) : undefined, openDirections };
}
