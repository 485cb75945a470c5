import Bookmark from 'lucide-react-native/icons/bookmark';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTripKey, listWaypoints } from '../../domain/trip/tripDraft';
import { useStoreValue } from '../../hooks/useAppContext';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useShareText } from '../../hooks/useShareText';
import { isRouteTrip, type Trip } from '../../hooks/useTrip';
import { getTripTitle } from '../../i18n/tripLabels';
import { getTripShareText } from '../../i18n/tripShareText';
import { IconButton } from '../ui/IconButton';

export function TripActions({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { reportSave, reportRemoval } = useSaveFeedback();
  const draft = useStoreValue('trip', (state) => state.draft);
  const { trips, prepend, remove } = useStoreValue('savedTrips', (state) => state);
  const waypoints = listWaypoints(draft);
  if (!waypoints) return null;
  const key = getTripKey(waypoints);
  const isSaved = trips.some((saved) => getTripKey(saved.waypoints) === key);

  return (
    <View className="flex-row gap-2 pr-2">
      {isRouteTrip(trip) && (
        <IconButton
          variant="surface"
          icon={Share2}
          label={t('trip.share')}
          onPress={() => shareText(getTripShareText(trip, t))}
        />
      )}
      <IconButton
        variant="surface"
        icon={Bookmark}
        isFilled={isSaved}
        label={
          isSaved
            ? t('trip.saved.remove', { trip: getTripTitle(waypoints, t) })
            : t('trip.saved.add')
        }
        onPress={() =>
          void (isSaved
            ? reportRemoval(remove(key), () => t('trip.saved.removed'))
            : reportSave(prepend({ waypoints, swaps: draft.swaps }), t('trip.saved.added')))
        }
      />
    </View>
  );
}
