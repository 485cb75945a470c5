import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSpecialty } from '../../domain/grade';
import type { Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useNeedsE20Download } from '../../hooks/useNeedsE20Download';
import { useStationLookup } from '../../hooks/useStationLookup';
import { StationNotDownloaded } from '../e20/StationNotDownloaded';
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
  if (stations[0] && !initialStation) setInitialStation(stations[0]);
  const station = stations[0] ?? (retainsStation ? initialStation : undefined);
  if (station) return <Screen station={station} />;
  return (
    <Page>
      <AbsentStationMessage
        stationId={id}
        isLoading={isLoading}
        hasLeftMainFeed={initialStation?.products.some(({ grade }) => isSpecialty(grade))}
      />
    </Page>
  );
}

interface AbsentProps {
  stationId: string;
  isLoading: boolean;
  /** Whether an update removed it while it was on screen. */
  hasLeftMainFeed?: boolean;
}

function AbsentStationMessage({
  stationId,
  isLoading,
  hasLeftMainFeed,
}: AbsentProps): ReactElement {
  const { t } = useTranslation();
  const feedStatus = useStoreValue('feed', (state) => state.status);
  const needsDownload = useNeedsE20Download(stationId);
  if (isLoading) return <Skeleton label={t('feed.loading')} />;
  if (feedStatus === 'unavailable') return <NoDataMessage />;
  if (needsDownload && !hasLeftMainFeed) return <StationNotDownloaded stationId={stationId} />;
  return (
    <StatusMessage icon={MapPinOff} title={t('station.gone')} detail={t('station.goneDetail')}>
      <Button label={t('common.backToStations')} onPress={() => router.dismissTo('/')} />
    </StatusMessage>
  );
}
