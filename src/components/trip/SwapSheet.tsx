import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Station } from '../../domain/station';
import type { TripStop } from '../../domain/trip/tripPlan';
import { useStoreValue } from '../../hooks/useAppContext';
import { useUndoableTripChange } from '../../hooks/useUndoableTripChange';
import { getExtraDistanceLabel } from '../../i18n/tripLabels';
import { StationSummary } from '../station/StationSummary';
import { Divided } from '../ui/Divided';
import { Sheet } from '../ui/Sheet';

const HEADER_HEIGHT = 90;
const ROW_HEIGHT = 140;

interface Props {
  stop: TripStop;
  onClose(): void;
}

export function SwapSheet({ stop, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const swapStop = useStoreValue('trip', (state) => state.swapStop);
  const applyChange = useUndoableTripChange();
  const hasSwapped = useRef(false);

  function replaceStop({ id, name }: Station): void {
    // A second tap can land while the sheet slides away, and Undo would reverse only that one.
    if (hasSwapped.current) return;
    hasSwapped.current = true;
    applyChange(
      () => swapStop({ stationId: stop.station.id, replacementId: id }),
      t('trip.stop.swapped', { name }),
    );
  }

  return (
    <Sheet
      title={t('trip.stop.swapTitle', { number: stop.stopNumber })}
      height={HEADER_HEIGHT + ROW_HEIGHT * stop.alternatives.length}
      onClose={onClose}
      renderContent={(dismiss) => (
        <Divided>
          {stop.alternatives.map(({ station, product, extraKm }) => (
            <Pressable
              key={station.id}
              role="button"
              onPress={() => {
                replaceStop(station);
                dismiss();
              }}
              className="py-3.5 active:opacity-70"
            >
              <StationSummary
                station={station}
                product={product}
                distanceLabel={getExtraDistanceLabel(extraKm, t)}
              />
            </Pressable>
          ))}
        </Divided>
      )}
    />
  );
}
