import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORRIDOR_KM, type TripPlan } from '../../domain/trip/trip';
import { useServices } from '../../hooks/useAppContext';
import { useEmptyReason } from '../../hooks/useEmptyReason';
import { formatDistance, joinPhrases } from '../../i18n/format';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function TripSummary({ plan }: { plan: TripPlan }): ReactElement {
  const { t } = useTranslation();
  const hasMap = useServices().StationMap !== null;
  const emptyReason = useEmptyReason();
  const hasPumps = plan.pumpCount > 0;
  return (
    <View className="gap-3 rounded-card bg-surface p-4">
      <View className="gap-0.5">
        <Text role="heading" variant="name">
          {joinPhrases(
            hasPumps ? t('trip.pumpCount', { count: plan.pumpCount }) : t('trip.noPumps'),
            formatDistance(plan.totalKm, t),
          )}
        </Text>
        {!hasPumps && <Text variant="secondary">{emptyReason ?? t('trip.noPumpsDetail')}</Text>}
        <Text variant="secondary" color="muted">
          {t('trip.straightLines', { corridor: CORRIDOR_KM })}
        </Text>
      </View>
      {plan.longGapCount > 0 && (
        <Banner
          icon={TriangleAlert}
          message={t('trip.longGaps', { count: plan.longGapCount })}
          detail={t('trip.longestGap', { distance: formatDistance(plan.longestGapKm, t) })}
        />
      )}
      {hasMap && (
        <Button
          variant="tonal"
          icon={MapIcon}
          label={t('trip.showMap')}
          onPress={() => router.navigate('/trip-map')}
        />
      )}
    </View>
  );
}
