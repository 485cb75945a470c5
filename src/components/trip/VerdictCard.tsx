import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import MapIcon from 'lucide-react-native/icons/map';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices, useStoreValue } from '../../hooks/useAppContext';
import type { RouteTrip } from '../../hooks/useTrip';
import { formatDistance } from '../../i18n/format';
import { getVerdictTitle, listVerdictParagraphs } from '../../i18n/tripLabels';
import { E20Download } from '../e20/E20Download';
import { DirectionsButton } from '../station/DirectionsButton';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { OverviewBar } from './OverviewBar';

const VERDICT_STYLES = {
  allClear: { icon: CircleCheck, color: null },
  needsTopUp: { icon: Fuel, color: 'warning' },
  needsE20Data: { icon: TriangleAlert, color: 'warning' },
  noPumpInRange: { icon: OctagonAlert, color: 'error' },
} as const;

export function VerdictCard({ trip }: { trip: RouteTrip }): ReactElement {
  const { t } = useTranslation();
  const hasMap = useServices().StationMap !== null;
  const { plan, request } = trip;
  const { icon, color: warningColor } = VERDICT_STYLES[plan.verdict];
  const color = warningColor ?? CATEGORY_STYLES[request.fuel].color;
  const isCritical = plan.verdict === 'noPumpInRange';
  const firstStop = plan.stops.at(0);
  const title = getVerdictTitle(trip, t);
  useAnnouncement(title);

  return (
    <>
      <View
        className={`gap-2 rounded-card border-2 bg-surface p-3.5 ${isCritical ? 'border-error' : 'border-surface'}`}
      >
        <View className="flex-row items-center gap-2">
          <Icon icon={icon} color={color} size={22} />
          <Text role="heading" variant="name" color={color} className="flex-1">
            {title}
          </Text>
        </View>
        {listVerdictParagraphs(trip, t).map((paragraph, index) => (
          <Text
            key={index}
            variant={isCritical && index === 0 ? 'emphasis' : 'secondary'}
            color={isCritical && index === 0 ? 'error' : 'muted'}
          >
            {paragraph}
          </Text>
        ))}
        <OverviewBar plan={plan} fuel={request.fuel} />
        <View className="flex-row flex-wrap gap-2">
          {hasMap && (
            <Button
              variant="tonal"
              icon={MapIcon}
              label={t('trip.map')}
              onPress={() => router.navigate('/trip-map')}
              className="grow"
            />
          )}
          {firstStop && !firstStop.leg?.exceedsRange && (
            <DirectionsButton
              station={firstStop.station}
              label={t('trip.goToStop')}
              className="grow-[2]"
            />
          )}
        </View>
      </View>
      {plan.verdict === 'needsE20Data' && <TopUpOffer />}
      {request.tankLitres === null && (
        <Banner
          isSilent
          tone="accent"
          icon={Gauge}
          message={t('trip.assumedRange', { distance: formatDistance(request.rangeKm, t) })}
          action={{ label: t('trip.setVehicle'), onPress: () => router.navigate('/vehicle') }}
        />
      )}
    </>
  );
}

function TopUpOffer(): ReactElement {
  const { t } = useTranslation();
  const isAbsent = useStoreValue('e20', (state) => state.status === 'absent');
  if (!isAbsent)
    return <Banner tone="accent" icon={Fuel} message={t('trip.verdict.findingTopUps')} />;
  return (
    <View className="gap-2 rounded-card bg-surface p-4">
      <Text variant="emphasis">{t('trip.verdict.e20Offer')}</Text>
      <E20Download />
    </View>
  );
}
