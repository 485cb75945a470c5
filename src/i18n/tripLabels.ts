import type { TFunction } from 'i18next';

import type {
  DryStretch,
  RoutePlan,
  RoutePump,
  Stretch,
  TripLeg,
  TripRequest,
  TripStop,
} from '../domain/trip/tripPlan';
import type { Waypoint } from '../domain/trip/waypoint';
import { capitalize, formatDistance, joinPhrases } from './format';
import { formatBlend, formatLitres } from './vehicleLabels';

export const TANK_LEVELS = [
  { share: 0.25, name: 'quarter', symbol: '¼' },
  { share: 0.5, name: 'half', symbol: '½' },
  { share: 0.75, name: 'threeQuarters', symbol: '¾' },
  { share: 1, name: 'full', symbol: null },
] as const;

/** A shorter detour is within the error of the road lengths. */
const MIN_STATED_DETOUR_KM = 5;

export function getWaypointName(waypoint: Waypoint, t: TFunction): string {
  return waypoint.kind === 'userPosition' ? t('trip.myLocation') : waypoint.name;
}

export function getTripTitle(waypoints: Waypoint[], t: TFunction): string {
  return t('trip.title', {
    start: getWaypointName(waypoints[0], t),
    destination: getWaypointName(waypoints[waypoints.length - 1], t),
  });
}

export function getViaLabel(waypoints: Waypoint[], t: TFunction): string | null {
  const names = waypoints.slice(1, -1).map((waypoint) => getWaypointName(waypoint, t));
  return names.length > 0 ? t('trip.via', { places: names.join(', ') }) : null;
}

/** Such as "Ethanol-free · 350 km range · full tank". */
export function getFuelLabel(
  { fuel, rangeKm, startTankShare }: Pick<TripRequest, 'fuel' | 'rangeKm' | 'startTankShare'>,
  t: TFunction,
): string {
  const level = TANK_LEVELS.find(({ share }) => share === startTankShare);
  return joinPhrases(
    t(`trip.fuel.${fuel}`),
    t(`trip.range.${fuel}`, { distance: formatDistance(rangeKm, t) }),
    level && t(`trip.tank.${level.name}`),
  );
}

/** Rounds up, as a leg does, so that no leg is longer than its trip. */
export function formatTripLength({ totalKm }: RoutePlan, t: TFunction): string {
  return formatDistance(Math.ceil(totalKm), t);
}

/** Null for a plan that lacks stops only because it found none: "No stops" would be an all-clear. */
export function getStopCountLabel({ stops, verdict }: RoutePlan, t: TFunction): string | null {
  if (stops.length > 0) return t('trip.stopCount', { count: stops.length });
  return verdict === 'allClear' ? t('trip.noStops') : null;
}

export interface DescribedTrip {
  waypoints: Waypoint[];
  request: TripRequest;
  plan: RoutePlan;
}

export function getVerdictTitle({ request, plan }: DescribedTrip, t: TFunction): string {
  const count = plan.dryStretches.length;
  switch (plan.verdict) {
    case 'allClear':
      return t(`trip.verdict.allClear.${request.fuel}`);
    case 'needsTopUp':
      return t('trip.verdict.needsPetrol', { count });
    case 'needsE20Data':
      return t('trip.verdict.dry', { count });
    case 'noPumpInRange': {
      const longestKm = Math.max(...plan.pumplessStretches.map(({ lengthKm }) => lengthKm));
      return t('trip.verdict.noPump', { distance: formatDistance(longestKm, t) });
    }
  }
}

/** The most urgent first. */
export function listVerdictParagraphs(trip: DescribedTrip, t: TFunction): string[] {
  const { waypoints, request, plan } = trip;
  const kind = t(`trip.pumpKind.${request.fuel}`);
  const getValues = ({ lengthKm, from }: Stretch): { distance: string; place: string } => ({
    distance: formatDistance(lengthKm, t),
    place: from ? from.city || from.name : getWaypointName(waypoints[0], t),
  });
  const pumplessSentences = plan.pumplessStretches.map((stretch) =>
    t('trip.verdict.pumpless', getValues(stretch)),
  );
  const length = t('trip.highwayLength', { distance: formatTripLength(plan, t) });
  return [
    pumplessSentences.length > 0 ? [...pumplessSentences, t('trip.verdict.noPumpAdvice')] : [],
    ...plan.dryStretches.map((stretch) => [
      t('trip.verdict.stretch', { ...getValues(stretch), kind }),
      plan.verdict === 'needsTopUp' && getTopUpSentence(stretch, t),
    ]),
    [capitalize(joinPhrases(getStopCountLabel(plan, t), length)), getDetourSentence(plan, kind, t)],
  ]
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean);
}

function getTopUpSentence({ topUps }: DryStretch, t: TFunction): string | null {
  const lastTopUp = topUps.at(-1);
  if (!lastTopUp) return null;
  const blend = formatBlend(lastTopUp.ethanolPercent);
  if (lastTopUp.litres === null) {
    const addedKm = topUps.reduce((sum, { addedRangeKm }) => sum + addedRangeKm, 0);
    return t('trip.verdict.topUpRange', { distance: formatDistance(addedKm, t), blend });
  }
  const totalLitres = topUps.reduce((sum, { litres }) => sum + (litres ?? 0), 0);
  return t('trip.verdict.topUp', { litres: formatLitres(totalLitres, t), blend });
}

function getDetourSentence(plan: RoutePlan, kind: string, t: TFunction): string | null {
  if (plan.detourKm < MIN_STATED_DETOUR_KM) return null;
  const distance = formatDistance(Math.round(plan.detourKm), t);
  return plan.rejectedRoad
    ? t('trip.verdict.rejectedRoad', { distance, kind })
    : t('trip.verdict.detour', { distance });
}

/** What to buy at `stop`, where that is more than an ordinary fill-up. */
export function getStopInstruction(stop: TripStop, plan: RoutePlan, t: TFunction): string | null {
  const pumpless = plan.pumplessStretches.find(({ from }) => from?.id === stop.station.id);
  if (pumpless) {
    return t('trip.stop.lastOfAnyKind', { distance: formatDistance(pumpless.lengthKm, t) });
  }
  if (stop.kind === 'fillUp') {
    if (stop.dryStretchKm === null) return null;
    return t('trip.stop.lastBefore', { distance: formatDistance(stop.dryStretchKm, t) });
  }
  const blend = formatBlend(stop.ethanolPercent);
  return stop.litres === null
    ? t('trip.stop.addRange', { distance: formatDistance(stop.addedRangeKm, t), blend })
    : t('trip.stop.addLitres', { litres: formatLitres(stop.litres, t), blend });
}

/** Null unless `stop` is the only pump within the range that is left on arrival. */
export function getCallFirstLabel(stop: TripStop, t: TFunction): string | null {
  if (!stop.shouldCallFirst) return null;
  if (!stop.station.phone) return t('trip.stop.noPhone');
  return t(stop.alternatives.length > 0 ? 'trip.stop.lowFuel' : 'trip.stop.onlyOne');
}

export function getLegWarning(leg: TripLeg, t: TFunction): string | null {
  if (!leg.exceedsRange) return null;
  return t(leg.rangeLeftKm > 0 ? 'trip.leg.reserve' : 'trip.leg.exceedsRange');
}

export function getRouteKmLabel({ routeKm }: Pick<RoutePump, 'routeKm'>, t: TFunction): string {
  return t('trip.stop.position', { value: Math.ceil(routeKm) });
}

export function getOffsetLabel({ offsetKm, roadName }: RoutePump, t: TFunction): string {
  const road = roadName ?? t('trip.stop.highway');
  return offsetKm < 0.1
    ? (roadName ?? '')
    : t('trip.stop.offRoad', { distance: formatDistance(offsetKm, t), road });
}

export function getExtraDistanceLabel(extraKm: number, t: TFunction): string {
  const distance = formatDistance(Math.abs(extraKm), t);
  return t(extraKm > -0.1 ? 'trip.extra.longer' : 'trip.extra.shorter', { distance });
}
