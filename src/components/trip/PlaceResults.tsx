import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/search/places';
import { useStoreValue } from '../../hooks/useAppContext';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { getPlaceLabel } from '../../i18n/labels';
import { parseQuery } from '../../domain/search/searchQuery';
import { isPayloadFailure } from '../../store/payloadStore';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

const RESULT_LIMIT = 12;

interface Props {
  query: string;
  onSelect(place: Place): void;
}

export function PlaceResults({ query, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, load } = useStoreValue('places', (state) => state);
  const places = usePlaceSearch(query, RESULT_LIMIT);
  useEffect(() => void load(), [load]);

  if (isPayloadFailure(status)) {
    return (
      <StatusMessage icon={WifiOff} title={t('trip.placesUnavailable')}>
        <Button label={t('common.retry')} onPress={() => void load()} />
      </StatusMessage>
    );
  }
  if (status !== 'ready') return <Skeleton label={t('trip.placesLoading')} />;
  if (parseQuery(query).words.length === 0) {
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
