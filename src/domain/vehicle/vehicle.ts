import type { Grade } from '../station';
import { ETHANOL_PERCENTS, getEnergyRatio } from './blend';

export const FUEL_TYPES = ['petrol', 'flex'] as const;

export type FuelType = (typeof FUEL_TYPES)[number];

export interface Vehicle {
  /** Null until the rider has answered. Such a vehicle is never sent to a flex-fuel pump. */
  fuelType: FuelType | null;
  tankLitres: number;
  /** On E20. */
  mileageKmPerLitre: number;
  /** False while `tankLitres` and `mileageKmPerLitre` are the app's assumptions. */
  isSizeKnown: boolean;
}

export interface NumberLimits {
  min: number;
  max: number;
}

export const TANK_LIMITS: NumberLimits = { min: 2, max: 120 };
export const MILEAGE_LIMITS: NumberLimits = { min: 3, max: 100 };

const ASSUMED_TANK_LITRES = 10;

/** A vehicle of which only the range on E20 is known. */
export function createVehicleWithRange(rangeKm: number): Vehicle {
  return {
    fuelType: null,
    tankLitres: ASSUMED_TANK_LITRES,
    mileageKmPerLitre: rangeKm / ASSUMED_TANK_LITRES,
    isSizeKnown: false,
  };
}

export const DEFAULT_VEHICLE = createVehicleWithRange(250);

/** On a full tank of `grade`, in whole kilometres. */
export function getRangeKm(vehicle: Vehicle, grade: Grade = 'E20'): number {
  const energyRatio = getEnergyRatio(ETHANOL_PERCENTS[grade]);
  return Math.round(vehicle.tankLitres * vehicle.mileageKmPerLitre * energyRatio);
}
