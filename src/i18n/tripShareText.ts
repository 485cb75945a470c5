import type { TFunction } from 'i18next';

import type { ItineraryItem } from '../domain/trip/tripPlan';
import { formatLocality, joinPhrases } from './format';
import { getProductLabel } from './labels';
import { getMapsUrl } from './shareText';
import {
  type DescribedTrip,
  getCallFirstLabel,
  getFuelLabel,
  getRouteKmLabel,
  getStopInstruction,
  getTripTitle,
  getVerdictTitle,
  getWaypointName,
  listVerdictParagraphs,
} from './tripLabels';

/** The only coordinates in it are the stops'. */
export function getTripShareText(trip: DescribedTrip, t: TFunction): string {
  const { waypoints, request, plan } = trip;
  return [
    [getTripTitle(waypoints, t), getFuelLabel(request, t)],
    [getVerdictTitle(trip, t), ...listVerdictParagraphs(trip, t)],
    ...plan.itinerary.slice(1, -1).map((item) => listItemLines(item, trip, t)),
    [t('share.footer')],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}

function listItemLines(
  item: ItineraryItem,
  { waypoints, plan }: DescribedTrip,
  t: TFunction,
): (string | null)[] {
  const position = getRouteKmLabel(item, t);
  if (item.kind === 'waypoint') {
    const places = getWaypointName(waypoints[item.waypointIndex], t);
    return [joinPhrases(t('trip.via', { places }), position)];
  }
  const { station, product } = item;
  return [
    `${item.stopNumber}. ${station.name} (${station.brand}), ${formatLocality(station)}`,
    joinPhrases(position, getProductLabel(product, t), getStopInstruction(item, plan, t)),
    joinPhrases(getCallFirstLabel(item, t), station.phone),
    getMapsUrl(station),
  ];
}
