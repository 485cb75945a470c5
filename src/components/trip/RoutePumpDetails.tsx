import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoutePlan, RoutePump } from '../../domain/trip/tripPlan';
import { joinPhrases } from '../../i18n/format';
import { getOffsetLabel, getRouteKmLabel, getStopInstruction } from '../../i18n/tripLabels';
import { ListingStatus } from '../station/ListingStatus';
import { ProductBadge } from '../station/ProductBadge';
import { StationLink } from '../station/StationLink';
import { Text } from '../ui/Text';
import { isStop } from './routePins';
import { StopNumber } from './StopNumber';

/** The details of the pump that is selected on the trip's map. */
export function RoutePumpDetails({
  pump,
  plan,
}: {
  pump: RoutePump;
  plan: RoutePlan;
}): ReactElement {
  const { t } = useTranslation();
  const { station, product } = pump;
  const instruction = isStop(pump) && getStopInstruction(pump, plan, t);
  return (
    <StationLink stationId={station.id} className="flex-row gap-2.5">
      {isStop(pump) && <StopNumber stop={pump} />}
      <View className="flex-1 gap-1.5">
        <View>
          <View className="flex-row flex-wrap items-baseline gap-x-3">
            <Text variant="name" className="min-w-[70%] flex-1">
              {station.name}
            </Text>
            <Text variant="button">{getRouteKmLabel(pump, t)}</Text>
          </View>
          <Text variant="secondary" color="muted">
            {joinPhrases(station.brand, station.city, getOffsetLabel(pump, t))}
          </Text>
        </View>
        <ProductBadge isCompact product={product} />
        {instruction && <Text variant="emphasis">{instruction}</Text>}
        <ListingStatus showsOpenHours station={station} product={product} />
      </View>
    </StationLink>
  );
}
