import { useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/places';
import { useStoreValue } from '../../hooks/useAppContext';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { getPlaceLabel } from '../../i18n/labels';
import type { LocationResult } from '../../services/services';
import { getQueryWords } from '../../domain/search/searchQuery';
import type { Waypoint } from '../../domain/waypoint';
import { navigateBack } from '../ui/BackButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { Page } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

const RESULT_LIMIT = 12;

/** Chooses the trip's start, destination or next stop, as the route's `role` says. */
export function PlacePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ role?: string }>();
  const role = params.role === 'start' || params.role === 'stop' ? params.role : 'destination';
  const setWaypoint = useStoreValue('trip', (state) => state.setWaypoint);
  const [query, setQuery] = useState('');

  function selectWaypoint(waypoint: Waypoint): void {
    setWaypoint(role, waypoint);
    navigateBack();
  }

  return (
    <Page
      actions={
        <SearchField
          autoFocus
          label={t(`trip.choose.${role}`)}
          query={query}
          onQueryChange={setQuery}
        />
      }
    >
      {role === 'start' && query === '' && <UserPositionOption onSelect={selectWaypoint} />}
      <PlaceResults query={query} onSelect={selectWaypoint} />
    </Page>
  );
}

function UserPositionOption({ onSelect }: { onSelect(waypoint: Waypoint): void }): ReactElement {
  const { t } = useTranslation();
  const locate = useStoreValue('location', (state) => state.locate);
  const [isRequested, setRequested] = useState(false);
  const [result, setResult] = useState<LocationResult | null>(null);

  async function requestPosition(): Promise<void> {
    setRequested(true);
    setResult(await locate());
    setRequested(false);
  }

  // An effect, so that a position that arrives after the user has left selects nothing.
  const selectPosition = useEffectEvent(onSelect);
  useEffect(() => {
    if (result?.status !== 'found') return;
    selectPosition({ kind: 'userPosition', lat: result.position.lat, lng: result.position.lng });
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

interface PlaceResultsProps {
  query: string;
  onSelect(place: Place): void;
}

function PlaceResults({ query, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const { status, load } = useStoreValue('places', (state) => state);
  const places = usePlaceSearch(query, RESULT_LIMIT);
  useEffect(() => void load(), [load]);

  if (status === 'unavailable') {
    return (
      <StatusMessage icon={WifiOff} title={t('trip.placesUnavailable')}>
        <Button label={t('common.retry')} onPress={() => void load()} />
      </StatusMessage>
    );
  }
  if (status !== 'ready') return <Skeleton label={t('trip.placesLoading')} />;
  if (getQueryWords(query).length === 0) {
    return <StatusMessage icon={Search} title={t('trip.searchHint')} />;
  }
  if (places.length === 0) {
    return (
      <StatusMessage icon={SearchX} title={t('trip.noPlaces')} detail={t('trip.noPlacesDetail')} />
    );
  }
  return (
    <Section>
      {places.map((place) => (
        <LinkRow
          key={place.id}
          icon={MapPin}
          label={getPlaceLabel(place)}
          onPress={() => onSelect(place)}
        />
      ))}
    </Section>
  );
}
