import type { ReactElement } from 'react';

import type { Pump } from '../../domain/trip/tripPlan';
import { StationLink } from '../station/StationLink';
import { StationSummary } from '../station/StationSummary';
import { Text } from '../ui/Text';

interface Props {
  pump: Pump;
  distanceLabel: string;
  note?: string;
}

export function PumpCard({ pump: { station, product }, distanceLabel, note }: Props): ReactElement {
  return (
    <StationLink stationId={station.id} className="mb-2.5 gap-2 rounded-card bg-surface p-4">
      <StationSummary station={station} product={product} distanceLabel={distanceLabel} />
      {Boolean(note) && (
        <Text variant="caption" color="muted" className="pl-14">
          {note}
        </Text>
      )}
    </StationLink>
  );
}
