import type { Grade } from '../station';

/** Lower heating values, in MJ per litre. */
const PETROL_ENERGY = 32.4;
const ETHANOL_ENERGY = 21.3;

export const ETHANOL_PERCENTS: Record<Grade, number> = { E0: 0, E20: 20, E85: 85, E100: 100 };

function getEnergyPerLitre(ethanolPercent: number): number {
  return PETROL_ENERGY + ((ETHANOL_ENERGY - PETROL_ENERGY) * ethanolPercent) / 100;
}

/** The energy of a litre with `ethanolPercent`, relative to a litre of E20. Mileage follows it. */
export function getEnergyRatio(ethanolPercent: number): number {
  return getEnergyPerLitre(ethanolPercent) / getEnergyPerLitre(ETHANOL_PERCENTS.E20);
}
