import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMPTY_DRAFT, MAX_VIA_COUNT } from '../../domain/trip/tripDraft';
import { useStoreValue } from '../../hooks/useAppContext';
import { useUndoableTripChange } from '../../hooks/useUndoableTripChange';
import { getWaypointName, TANK_LEVELS } from '../../i18n/tripLabels';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { VehicleLink } from '../vehicle/VehicleLink';
import { openPlacePicker, WaypointRow } from './WaypointRow';

export function TripForm({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { draft, reverseTrip, replaceDraft } = useStoreValue('trip', (state) => state);
  const applyChange = useUndoableTripChange();
  const { start, vias, destination } = draft;

  function clearTrip(): void {
    applyChange(() => replaceDraft(EMPTY_DRAFT), t('trip.form.cleared'));
    onClose();
  }

  return (
    <Section>
      <WaypointRow role="start" waypoint={start}>
        <IconButton
          icon={ArrowUpDown}
          color="accent"
          label={t('trip.reverse')}
          onPress={reverseTrip}
        />
      </WaypointRow>
      {vias.map((via, viaIndex) => (
        <WaypointRow key={viaIndex} role="stop" waypoint={via}>
          <ViaButtons viaIndex={viaIndex} placeName={getWaypointName(via, t)} />
        </WaypointRow>
      ))}
      <WaypointRow role="destination" waypoint={destination}>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('trip.choose.stop')}
          isDisabled={vias.length >= MAX_VIA_COUNT}
          onPress={() => openPlacePicker('stop')}
        />
      </WaypointRow>
      <VehicleLink />
      <TankLevelPicker />
      {(start ?? destination) && (
        <View className="flex-row flex-wrap gap-2 py-3">
          <Button
            variant="tonal"
            label={t('trip.form.clear')}
            onPress={clearTrip}
            className="grow"
          />
          {start && destination && (
            <Button label={t('trip.form.done')} onPress={onClose} className="grow-[2]" />
          )}
        </View>
      )}
    </Section>
  );
}

function ViaButtons({
  viaIndex,
  placeName,
}: {
  viaIndex: number;
  placeName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, exchangeVias, removeVia } = useStoreValue('trip', (state) => state);
  const applyChange = useUndoableTripChange();
  return (
    <>
      {viaIndex > 0 && (
        <IconButton
          icon={ArrowUp}
          color="accent"
          label={t('trip.form.moveUp', { place: placeName })}
          onPress={() => exchangeVias(viaIndex - 1)}
        />
      )}
      {viaIndex < draft.vias.length - 1 && (
        <IconButton
          icon={ArrowDown}
          color="accent"
          label={t('trip.form.moveDown', { place: placeName })}
          onPress={() => exchangeVias(viaIndex)}
        />
      )}
      <IconButton
        icon={X}
        color="muted"
        label={t('trip.form.removeVia', { place: placeName })}
        onPress={() =>
          applyChange(() => removeVia(viaIndex), t('trip.form.viaRemoved', { place: placeName }))
        }
      />
    </>
  );
}

function TankLevelPicker(): ReactElement {
  const { t } = useTranslation();
  const { draft, setStartTankShare } = useStoreValue('trip', (state) => state);
  return (
    <View className="gap-2 py-3">
      <Text variant="caption" color="muted">
        {t('trip.form.tankLevel')}
      </Text>
      <SegmentedControl
        isOnCard
        label={t('trip.form.tankLevel')}
        segments={TANK_LEVELS.map(({ share, symbol }) => ({
          value: share,
          label: symbol ?? t('trip.form.full'),
        }))}
        value={draft.startTankShare}
        onChange={setStartTankShare}
      />
    </View>
  );
}
