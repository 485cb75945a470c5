import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FilterGrade } from '../../domain/filter';
import { getFuelCategory } from '../../domain/grade';
import type { StationListing } from '../../domain/markers/pinnedStations';
import type { Station } from '../../domain/station';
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

/** Whether `listing` offers only flex fuel to a vehicle that is not known to take it. */
export function useNeedsFlexWarning({ station, product }: StationListing): boolean {
  const isFlexVehicle = useStoreValue('preferences', ({ vehicle }) => vehicle.fuelType === 'flex');
  const hasEthanolFree = station.products.some(({ ethanolFree }) => ethanolFree);
  return getFuelCategory(product.grade) === 'flex' && !hasEthanolFree && !isFlexVehicle;
}

interface Props {
  listing: StationListing;
  /** Called with the nearest ethanol-free station when the answer is No. */
  onPetrolAnswer(station: Station): void;
  /** The station's summary. The question precedes it, so that a short screen shows the question. */
  children: ReactNode;
}

/** Asks whether the vehicle takes flex fuel, and offers the nearest ethanol-free station. */
export function FlexFuelWarning({ listing, onPetrolAnswer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const origin = useOrigin() ?? listing.station;
  const isAnswered = useStoreValue('preferences', ({ vehicle }) => vehicle.fuelType !== null);
  const setFuelType = useSetFuelType();
  const selection = useStationSelection({ grades: ETHANOL_FREE_GRADES, query: '' });
  const nearest = useMemo(() => selection.listStations(origin, 1).at(0), [selection, origin]);

  function answerPetrol(): void {
    setFuelType('petrol');
    if (nearest) onPetrolAnswer(nearest.station);
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2 rounded-button bg-warning-tint py-2 pl-3 pr-2">
        <View className="min-w-[48%] flex-1">
          <Text variant="emphasis" color="warning">
            {t(isAnswered ? 'flexWarning.notForVehicle' : 'flexWarning.question')}
          </Text>
          <Text variant="caption" color="warning">
            {t('flexWarning.risk', { grade: listing.product.grade })}
          </Text>
        </View>
        {!isAnswered && (
          <View className="flex-row gap-2">
            <Button
              variant="surface"
              label={t('flexWarning.yes')}
              onPress={() => setFuelType('flex')}
            />
            <Button variant="surface" label={t('flexWarning.no')} onPress={answerPetrol} />
          </View>
        )}
      </View>
      {children}
      {nearest && <EthanolFreeLink station={nearest.station} product={nearest.product} />}
    </>
  );
}

function EthanolFreeLink({ station, product }: StationListing): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(station);
  return (
    <StationLink
      stationId={station.id}
      className="rounded-button bg-ethanol-free-tint py-2 pl-3 pr-2"
    >
      <Text variant="badge" color="ethanol-free">
        {t('flexWarning.nearestEthanolFree')}
      </Text>
      <SuggestedStation station={station} product={product} distanceLabel={distanceLabel} />
    </StationLink>
  );
}
