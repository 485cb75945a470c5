import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import type { Waypoint } from '../../domain/trip/waypoint';
import { navigateBack } from '../ui/BackButton';
import { Page } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { PlaceResults } from './PlaceResults';
import { UserPositionOption } from './UserPositionOption';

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
