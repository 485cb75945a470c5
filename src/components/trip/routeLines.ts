import type { RoutePlan, Stretch } from '../../domain/trip/tripPlan';
import type { RouteLine } from '../../services/mapRoute';
import type { ColorName } from '../../theme/colors';

const ROAD_WIDTH = 5;
const REJECTED_ROAD_WIDTH = 2.5;

export function listRouteLines(plan: RoutePlan, colors: Record<ColorName, string>): RouteLine[] {
  const solid = { width: ROAD_WIDTH, isDashed: false };
  const listStretchLines = (name: string, stretches: Stretch[], color: string): RouteLine[] =>
    stretches.map(({ path }, index) => ({ key: `${name}:${index}`, path, color, ...solid }));
  const lines = [
    { key: 'road', path: plan.path, color: colors.accent, ...solid },
    ...listStretchLines('dry', plan.dryStretches, colors.warning),
    ...listStretchLines('pumpless', plan.pumplessStretches, colors.error),
  ];
  if (!plan.rejectedRoad) return lines;
  const { path } = plan.rejectedRoad;
  return [
    { key: 'rejected', path, color: colors.warning, width: REJECTED_ROAD_WIDTH, isDashed: true },
    ...lines,
  ];
}
