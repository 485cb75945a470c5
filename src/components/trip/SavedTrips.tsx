import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createDraft, getTripKey, type SavedTrip } from '../../domain/trip/tripDraft';
import { useStoreValue } from '../../hooks/useAppContext';
import { getTripTitle, getViaLabel } from '../../i18n/tripLabels';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';

/** Each row makes its trip the current one. The Trip tab's bookmark removes it. */
export function SavedTrips(): ReactElement | null {
  const { t } = useTranslation();
  const trips = useStoreValue('savedTrips', (state) => state.trips);
  const replaceDraft = useStoreValue('trip', (state) => state.replaceDraft);
  if (trips.length === 0) return null;

  function openTrip(trip: SavedTrip): void {
    replaceDraft(createDraft(trip));
    router.navigate('/trip');
  }

  return (
    <Section title={t('trip.saved.title')}>
      {trips.map((trip) => (
        <LinkRow
          key={getTripKey(trip.waypoints)}
          icon={Route}
          label={getTripTitle(trip.waypoints, t)}
          value={getViaLabel(trip.waypoints, t) ?? undefined}
          onPress={() => openTrip(trip)}
        />
      ))}
    </Section>
  );
}
