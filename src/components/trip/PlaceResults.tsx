import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/search/places';
import { parseQuery } from '../../domain/search/searchQuery';
import { PlaceRow } from '../search/PlaceRow';
import { PlacesStatus } from '../search/PlacesStatus';
import { RecentPlaces } from '../search/RecentPlaces';
import { Section } from '../ui/Section';
import { StatusMessage } from '../ui/StatusMessage';

interface Props {
  query: string;
  /** Null until the places are loaded. */
  places: Place[] | null;
  onSelect(place: Place): void;
}

export function PlaceResults({ query, places, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  if (parseQuery(query).words.length === 0) {
    return (
      <>
        <RecentPlaces onSelect={onSelect} />
        {places ? <StatusMessage icon={Search} title={t('search.hint')} /> : <PlacesStatus />}
      </>
    );
  }
  if (!places) return <PlacesStatus />;
  if (places.length === 0) {
    return (
      <StatusMessage
        icon={SearchX}
        title={t('search.noPlaces')}
        detail={t('search.noPlacesDetail')}
      />
    );
  }
  return (
    <Section>
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} onSelect={onSelect} />
      ))}
    </Section>
  );
}
