import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FilterGrade } from '../../domain/filter';
import type { StationListing } from '../../domain/markers/pinnedStations';
import { useStoreValue } from '../../hooks/useAppContext';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useOrigin } from '../../hooks/useOrigin';
import { useSetFuelType } from '../../hooks/useSetFuelType';
import { useStationSelection } from '../../hooks/useStationSelection';
import { StationLink } from '../station/StationLink';
import { SuggestedStation } from '../station/SuggestedStation';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const ETHANOL_FREE_GRADES: FilterGrade[] = ['E0'];

interface Props extends StationListing {
  /** Called with the nearest ethanol-free station when the answer is No. */
  onPetrolAnswer(listing: StationListing): void;
}

/** For a station with only flex fuel, unless the vehicle is known to take it. */
export function FlexFuelNotice({ station, product, onPetrolAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const origin = useOrigin() ?? station;
  const isAnswered = useStoreValue('preferences', ({ vehicle }) => vehicle.fuelType !== null);
  const setFuelType = useSetFuelType();
  const selection = useStationSelection({ grades: ETHANOL_FREE_GRADES, query: '' });
  const nearest = useMemo(() => selection.listStations(origin, 1).at(0), [selection, origin]);

  function answerPetrol(): void {
    setFuelType('petrol');
    if (nearest) onPetrolAnswer(nearest);
  }

  return (
    <View className="gap-2 rounded-card bg-warning-tint p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-[48%] flex-1">
          <Text variant="emphasis" color="warning">
            {t(isAnswered ? 'flexNotice.notForVehicle' : 'flexNotice.question')}
          </Text>
          <Text variant="caption" color="warning">
            {t('flexNotice.risk', { grade: product.grade })}
          </Text>
        </View>
        {!isAnswered && (
          <View className="flex-row gap-2">
            <Button
              variant="surface"
              label={t('flexNotice.yes')}
              onPress={() => setFuelType('flex')}
            />
            <Button variant="surface" label={t('flexNotice.no')} onPress={answerPetrol} />
          </View>
        )}
      </View>
      {nearest && <EthanolFreeLink station={nearest.station} product={nearest.product} />}
    </View>
  );
}

function EthanolFreeLink({ station, product }: StationListing): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(station);
  return (
    <StationLink stationId={station.id} className="rounded-button bg-surface py-2 pl-3 pr-2">
      <Text variant="badge" color="ethanol-free">
        {t('flexNotice.nearestEthanolFree')}
      </Text>
      <SuggestedStation station={station} product={product} distanceLabel={distanceLabel} />
    </StationLink>
  );
}
