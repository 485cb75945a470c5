import { listPumpsAround, NEARBY_KM, type FuelPump } from './fuelPumps';
import { createPumpEndpoint, type PlanContext, type LegEndpoint } from './planContext';
import type { Alternative } from './swaps';

/** A pump that adds more is nearby only in a straight line. */
const MAX_EXTRA_KM = 3 * NEARBY_KM;

/** The pumps that can replace the fill-up at `index`, best first. None makes a leg that fits too long. */
export function listFillUpAlternatives(
  context: PlanContext,
  endpoints: LegEndpoint[],
  index: number,
): Alternative<LegEndpoint>[] {
  const { router, pumps, maxLegKm } = context;
  const [previous, { position, pump }, next] = endpoints.slice(index - 1);
  const inboundKm = router.getKm(previous.position, position);
  const outboundKm = router.getKm(next.position, position);
  const getSpareKm = (usedKm: number): number => (usedKm > maxLegKm ? Infinity : maxLegKm - usedKm);
  const maxInboundKm = inboundKm + getSpareKm(getTankKm(context, endpoints, index, -1));
  const maxOutboundKm = outboundKm + getSpareKm(getTankKm(context, endpoints, index, 1));

  return listPumpsAround(pumps, pump!, NEARBY_KM)
    .flatMap((other) => {
      const otherInboundKm = router.getKm(previous.position, other.station);
      const otherOutboundKm = router.getKm(next.position, other.station);
      const extraKm = otherInboundKm + otherOutboundKm - inboundKm - outboundKm;
      const fits =
        otherInboundKm <= maxInboundKm &&
        otherOutboundKm <= maxOutboundKm &&
        extraKm <= MAX_EXTRA_KM;
      return fits ? { ...other, extraKm, stop: createPumpEndpoint(other) } : [];
    })
    .sort((a, b) => a.extraKm + a.stopCostKm - (b.extraKm + b.stopCostKm));
}

/** Whether another pump with the trip's fuel is within `rangeLeftKm` of `pump` by road. */
export function hasPumpInRange(
  { router, pumps }: PlanContext,
  pump: FuelPump,
  rangeLeftKm: number,
): boolean {
  const isInRange = ({ station, isReportedOut }: FuelPump): boolean =>
    !isReportedOut && router.getKm(pump.station, station) <= rangeLeftKm;
  return [NEARBY_KM, rangeLeftKm].some((radiusKm) =>
    listPumpsAround(pumps, pump, radiusKm).some(isInRange),
  );
}

/** What the tank before (`step` -1) or after (`step` 1) the fill-up at `index` must cover, through via points. */
function getTankKm(
  { router, startUsedKm }: PlanContext,
  endpoints: LegEndpoint[],
  index: number,
  step: 1 | -1,
): number {
  let km = 0;
  for (let other = index + step; other >= 0 && other < endpoints.length; other += step) {
    km += router.getKm(endpoints[other].position, endpoints[other - step].position);
    if (endpoints[other].pump) return km;
  }
  return step === -1 ? km + startUsedKm : km;
}
