import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spreadPositions } from '../../domain/trip/tripLayout';
import type { RoutePlan, Stretch, TripFuel } from '../../domain/trip/tripPlan';
import { useTheme } from '../../hooks/useTheme';
import { formatTripLength } from '../../i18n/tripLabels';
import { CATEGORY_STYLES } from '../station/GradeBadge';
import { Text } from '../ui/Text';
import { STOP_NUMBER_SIZE, StopNumber } from './StopNumber';

/** The margins of the screen, the card and the bar. */
const HORIZONTAL_INSET = 88;
const TRACK_HEIGHT = 10;
const TICK_SPACING = 4;
const STRIPE_SPACING = 10;

const TRACK_CLASSES = {
  ethanolFree: 'border-ethanol-free bg-ethanol-free-tint',
  flex: 'border-flex bg-flex-tint',
};

const toPercent = (share: number): DimensionValue => `${share * 100}%`;

/** The route as a line, with its pumps, stops and dry stretches. The text around it says the same. */
export function OverviewBar({ plan, fuel }: { plan: RoutePlan; fuel: TripFuel }): ReactElement {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const toShare = (routeKm: number): number => Math.min(1, routeKm / plan.totalKm);
  const tickCount = Math.floor(width / TICK_SPACING);
  const ticks = new Set(plan.pumps.map(({ routeKm }) => Math.round(toShare(routeKm) * tickCount)));

  const stopShares = plan.stops.map(({ routeKm }) => toShare(routeKm));
  const hasRoomForNumbers = plan.stops.length * STOP_NUMBER_SIZE <= width;
  const stopPositions = hasRoomForNumbers
    ? spreadPositions(stopShares, STOP_NUMBER_SIZE / width)
    : stopShares;

  const renderStretches = (stretches: Stretch[], color: 'warning' | 'error'): ReactElement[] =>
    stretches.map(({ startKm, endKm }) => (
      <Stripes
        key={startKm}
        start={toShare(startKm)}
        end={toShare(endKm)}
        barWidth={width}
        color={color}
      />
    ));

  return (
    <View aria-hidden className="pt-1">
      <View className="mx-3 h-7 justify-center">
        <View
          className={`rounded-full border ${TRACK_CLASSES[fuel]}`}
          style={{ height: TRACK_HEIGHT }}
        />
        {renderStretches(plan.dryStretches, 'warning')}
        {renderStretches(plan.pumplessStretches, 'error')}
        {[...ticks].map((tick) => (
          <View
            key={tick}
            className={`absolute -ml-px h-4 w-0.5 rounded-bar ${CATEGORY_STYLES[fuel].fill}`}
            style={{ left: toPercent(tick / tickCount) }}
          />
        ))}
        {plan.stops.map((stop, index) => (
          <View
            key={stop.stopNumber}
            className="absolute w-0 items-center"
            style={{ left: toPercent(stopPositions[index]) }}
          >
            <StopNumber stop={stop} isDot={!hasRoomForNumbers} />
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption" color="muted">
          0
        </Text>
        <Text variant="caption" color="muted">
          {formatTripLength(plan, t)}
        </Text>
      </View>
    </View>
  );
}

interface StripesProps {
  /** Shares of the bar's width. */
  start: number;
  end: number;
  barWidth: number;
  color: 'warning' | 'error';
}

function Stripes({ start, end, barWidth, color }: StripesProps): ReactElement {
  const { colors } = useTheme();
  const stripeCount = Math.ceil(((end - start) * barWidth) / STRIPE_SPACING) + 2;
  const path = Array.from(
    { length: stripeCount },
    (_, index) => `M${index * STRIPE_SPACING} -2l-${TRACK_HEIGHT + 4} ${TRACK_HEIGHT + 4}`,
  ).join('');
  return (
    <View
      className="absolute overflow-hidden bg-warning-tint"
      style={{ left: toPercent(start), width: toPercent(end - start), height: TRACK_HEIGHT }}
    >
      <Svg width="100%" height={TRACK_HEIGHT}>
        <Path d={path} stroke={colors[color]} strokeWidth={color === 'error' ? 6 : 3.5} />
      </Svg>
    </View>
  );
}
