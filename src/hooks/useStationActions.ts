import { useTranslation } from 'react-i18next';

import type { Station } from '../domain/station';
import { getShareText } from '../i18n/labels';
import { useServices } from './useAppContext';
import { useCopyText } from './useCopyText';
import { useShowToast } from './useShowToast';

interface StationActions {
  /** Undefined when the station has no phone number. */
  callStation?(): void;
  openDirections(): void;
  shareStation(): void;
}

/** Actions that open another app. When that fails, a toast has an action that copies the value. */
export function useStationActions(station: Station): StationActions {
  const { t } = useTranslation();
  const { linking } = useServices();
  const copyText = useCopyText();
  const showToast = useShowToast();

  function showCopyToast(text: string, value: string): void {
    showToast({ text, action: { label: t('common.copy'), onPress: () => copyText(value) } });
  }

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

  function shareStation(): void {
    const text = getShareText(station, t);
    linking.shareText(text).catch(() => showCopyToast(t('share.unavailable'), text));
  }

  const { phone } = station;
  return { callStation: phone ? () => callPhone(phone) : undefined, openDirections, shareStation };
}
