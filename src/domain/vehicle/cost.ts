import type { Grade } from '../station';
import { ETHANOL_PERCENTS, getEnergyRatio } from './blend';
import type { Vehicle } from './vehicle';

/** The value for a mix of which `share`, from 0 to 1, is a fuel and the rest is E20. */
function mixValues(fuelValue: number, petrolValue: number, share: number): number {
  return fuelValue * share + petrolValue * (1 - share);
}

export function getMixEthanolPercent(grade: Grade, share: number): number {
  return mixValues(ETHANOL_PERCENTS[grade], ETHANOL_PERCENTS.E20, share);
}

export interface MixCost {
  /** For a full tank. */
  bill: number;
  costPerKm: number;
}

export interface Mix {
  fuel: { grade: Grade; pricePerLitre: number | null };
  petrol: { pricePerLitre: number | null };
  /** The part of the volume that is `fuel`, from 0 to 1. */
  share: number;
}

/** Null when a fuel that is in the mix has no price. */
export function getMixCost(vehicle: Vehicle, { fuel, petrol, share }: Mix): MixCost | null {
  const fuelPrice = share === 0 ? 0 : fuel.pricePerLitre;
  const petrolPrice = share === 1 ? 0 : petrol.pricePerLitre;
  if (fuelPrice === null || petrolPrice === null) return null;
  const pricePerLitre = mixValues(fuelPrice, petrolPrice, share);
  const energyRatio = getEnergyRatio(getMixEthanolPercent(fuel.grade, share));
  return {
    bill: pricePerLitre * vehicle.tankLitres,
    costPerKm: pricePerLitre / (vehicle.mileageKmPerLitre * energyRatio),
  };
}

/** The price per litre at which `grade` costs as much per kilometre as E20 at `petrolPrice`. */
export function getBreakEvenPrice(grade: Grade, petrolPrice: number): number {
  return petrolPrice * getEnergyRatio(ETHANOL_PERCENTS[grade]);
}
