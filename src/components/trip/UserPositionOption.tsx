import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/geo';
import { useStoreValue } from '../../hooks/useAppContext';
import type { LocationResult } from '../../services/services';
import type { Waypoint } from '../../domain/trip/waypoint';
import { Banner } from '../ui/Banner';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';

/** Sets the trip's "My location" to the current position. */
export function UserPositionOption({
  onSelect,
}: {
  onSelect?(waypoint: Waypoint): void;
}): ReactElement {
  const { t } = useTranslation();
  const locate = useStoreValue('location', (state) => state.locate);
  const setUserPosition = useStoreValue('trip', (state) => state.setUserPosition);
  const [isRequested, setRequested] = useState(false);
  const [result, setResult] = useState<LocationResult | null>(null);

  async function requestPosition(): Promise<void> {
    setRequested(true);
    setResult(await locate());
    setRequested(false);
  }

  // An effect, so that a position that arrives after the user has left selects nothing.
  const selectPosition = useEffectEvent((position: Coordinates) => {
    setUserPosition(position);
    onSelect?.({ kind: 'userPosition' });
  });
  useEffect(() => {
    if (result?.status === 'found') selectPosition(result.position);
  }, [result]);

  return (
    <>
      <Section>
        <LinkRow
          icon={LocateFixed}
          label={t('trip.useMyLocation')}
          isBusy={isRequested}
          onPress={() => void requestPosition()}
        />
      </Section>
      {result && result.status !== 'found' && (
        <Banner
          icon={MapPinOff}
          message={t(result.status === 'timeout' ? 'nearMe.timeout' : 'nearMe.locationOff')}
        />
      )}
    </>
  );
}
