import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/search/places';
import { useStores, useStoreValue } from '../../hooks/useAppContext';
import { getSearchCentre, usePlaceIndex } from '../../hooks/usePlaceSearch';
import type { Waypoint } from '../../domain/trip/waypoint';
import { navigateBack } from '../ui/BackButton';
import { Page } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { PlaceResults } from './PlaceResults';
import { UserPositionOption } from './UserPositionOption';

const RESULT_LIMIT = 8;

/** Chooses the trip's start, destination or next stop, as the route's `role` says. */
export function PlacePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ role?: string }>();
  const role = params.role === 'start' || params.role === 'stop' ? params.role : 'destination';
  const setWaypoint = useStoreValue('trip', (state) => state.setWaypoint);
  const [query, setQuery] = useState('');
  const navigation = useNavigation();
  const hasSelected = useRef(false);
  const stores = useStores();
  const index = usePlaceIndex(true);
  const places = useMemo(
    () => index?.search(query, RESULT_LIMIT, getSearchCentre(stores)) ?? null,
    [index, query, stores],
  );

  function selectWaypoint(waypoint: Waypoint): void {
    // A tap can land while this screen slides away, or before the router has handled the first tap.
    if (hasSelected.current || !navigation.isFocused()) return;
    hasSelected.current = true;
    setWaypoint(role, waypoint);
    navigateBack();
  }

  function selectPlace(place: Place): void {
    void stores.recentPlaces.getState().add([place]);
    selectWaypoint(place);
  }

  return (
    <Page
      actions={
        <SearchField
          autoFocus
          label={t(`trip.choose.${role}`)}
          query={query}
          onQueryChange={setQuery}
          onSubmit={() => places?.[0] && selectPlace(places[0])}
        />
      }
    >
      {role === 'start' && query === '' && <UserPositionOption onSelect={selectWaypoint} />}
      <PlaceResults query={query} places={places} onSelect={selectPlace} />
    </Page>
  );
}
