import type { TFunction } from 'i18next';

import type { Coordinates, VisibleRegion } from '../../domain/geo';
import { getFuelCategory } from '../../domain/grade';
import { positionGapLabel, thinPumps } from '../../domain/trip/tripLayout';
import type { RoutePump, Stretch, TripStop } from '../../domain/trip/tripPlan';
import type { RouteTrip } from '../../hooks/useTrip';
import { formatDistance } from '../../i18n/format';
import type { RoutePin } from '../../services/mapRoute';
import type { ColorScheme } from '../../theme/colors';
import { GapSymbol, PumpSymbol, StopSymbol } from './RouteSymbols';

const Z_INDEX = { pump: 0, gap: 1, stop: 2, selected: 3 };

interface PinOptions {
  trip: RouteTrip;
  /** Null until the map is ready. */
  region: VisibleRegion | null;
  selectedPump: RoutePump | undefined;
  scheme: ColorScheme;
  onSelect(pump: RoutePump): void;
}

export function isStop(pump: RoutePump): pump is TripStop {
  return 'stopNumber' in pump;
}

export function getPumpKey(pump: RoutePump): string {
  return `${isStop(pump) ? pump.stopNumber : ''}:${pump.station.id}`;
}

export function listRoutePins(options: PinOptions, t: TFunction): RoutePin[] {
  const { trip, region, selectedPump } = options;
  const { stops, pumps } = trip.plan;
  const mainPumps = selectedPump && !isStop(selectedPump) ? [...stops, selectedPump] : stops;
  const occupiedPoints = [...trip.request.waypoints, ...mainPumps.map(({ station }) => station)];
  const otherPumps = region ? thinPumps(pumps, occupiedPoints, region) : [];
  return [
    ...[...mainPumps, ...otherPumps].map((pump) => createPumpPin(pump, options, t)),
    ...listGapPins(options, occupiedPoints, t),
  ];
}

function createPumpPin(pump: RoutePump, options: PinOptions, t: TFunction): RoutePin {
  const { station, product } = pump;
  const isSelected = pump === options.selectedPump;
  const pin = {
    key: `${getPumpKey(pump)}:${product.grade}:${isSelected}`,
    coordinates: station,
    onPress: () => options.onSelect(pump),
  };
  if (isStop(pump)) {
    return {
      ...pin,
      zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.stop,
      label: `${t('trip.stop.label', { number: pump.stopNumber })}, ${station.name}`,
      symbol: <StopSymbol stop={pump} isSelected={isSelected} />,
    };
  }
  return {
    ...pin,
    zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.pump,
    label: station.name,
    symbol: <PumpSymbol category={getFuelCategory(product.grade)} isSelected={isSelected} />,
  };
}

/** Labels only the longest stretch that has no stop, since more labels would cover the road. */
function listGapPins(
  { trip: { plan, request }, region, scheme }: PinOptions,
  occupiedPoints: Coordinates[],
  t: TFunction,
): RoutePin[] {
  const isPumpless = plan.pumplessStretches.length > 0;
  const dryStretches: Stretch[] = plan.rejectedRoad
    ? [plan.rejectedRoad.gap]
    : plan.dryStretches.filter(({ topUps }) => topUps.length === 0);
  const stretches = [...(isPumpless ? plan.pumplessStretches : dryStretches)];
  const [longest] = stretches.sort((a, b) => b.lengthKm - a.lengthKm);
  if (!longest || !region) return [];
  const distance = formatDistance(longest.lengthKm, t);
  const label = isPumpless
    ? t('trip.verdict.noPump', { distance })
    : t(plan.rejectedRoad ? 'trip.mapRejectedGap' : 'trip.mapGap', {
        distance,
        kind: t(`trip.pumpKind.${request.fuel}`),
      });
  return [
    {
      key: `gap:${scheme}:${label}`,
      coordinates: positionGapLabel(longest.path, occupiedPoints, region),
      zIndex: Z_INDEX.gap,
      label,
      symbol: <GapSymbol text={label} scheme={scheme} color={isPumpless ? 'error' : 'warning'} />,
    },
  ];
}
