import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useStationLookup } from '../../hooks/useStationLookup';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { NoDataMessage } from './NoDataMessage';

interface Props {
  Screen: ComponentType<{ station: Station }>;
  /** Keeps `Screen` mounted when an update removes the station, so that typed text survives. */
  retainsStation?: boolean;
}

/** Renders `Screen` for the station in the route's `id`, or the reason why it is absent. */
export function StationRoute({ Screen, retainsStation }: Props): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { stations, isLoading } = useStationLookup([id]);
  const [initialStation, setInitialStation] = useState<Station>();
  if (retainsStation && stations[0] && !initialStation) setInitialStation(stations[0]);
  const station = stations[0] ?? initialStation;
  if (station) return <Screen station={station} />;
  return (
    <Page>
      <AbsentStationMessage isLoading={isLoading} />
    </Page>
  );
}

function AbsentStationMessage({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const feedStatus = useStoreValue('feed', (state) => state.status);
  if (isLoading) return <Skeleton label={t('feed.loading')} />;
  if (feedStatus === 'unavailable') return <NoDataMessage />;
  return (
    <StatusMessage icon={MapPinOff} title={t('station.gone')} detail={t('station.goneDetail')}>
      <Button label={t('common.backToStations')} onPress={() => router.dismissTo('/')} />
    </StatusMessage>
  );
}
