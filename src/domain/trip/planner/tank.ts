import type { Grade } from '../../station';
import { ETHANOL_PERCENTS } from '../../vehicle/blend';
import type { TripRequest } from '../tripPlan';

/** The fuel in a vehicle's tank, measured by the distance that it lasts. */
export class Tank {
  rangeLeftKm: number;
  ethanolPercent: number;

  constructor(private readonly request: TripRequest) {
    this.rangeLeftKm = request.rangeKm * request.startTankShare;
    this.ethanolPercent = ETHANOL_PERCENTS[request.fuel === 'flex' ? 'E85' : 'E0'];
  }

  drive(lengthKm: number): void {
    this.rangeLeftKm = Math.max(0, this.rangeLeftKm - lengthKm);
  }

  /** Adds `grade` until the tank lasts for `targetKm` or is full, and returns the range added. */
  fill(grade: Grade, targetKm: number): number {
    const addedKm = Math.max(0, Math.min(targetKm, this.request.rangeKm) - this.rangeLeftKm);
    this.rangeLeftKm += addedKm;
    this.ethanolPercent +=
      ((ETHANOL_PERCENTS[grade] - this.ethanolPercent) * addedKm) / this.rangeLeftKm;
    return addedKm;
  }

  /** Rounded up to half a litre. Null when the tank's size is unknown. */
  getLitres(km: number): number | null {
    const { tankLitres, rangeKm } = this.request;
    return tankLitres === null
      ? null
      : Math.min(tankLitres, Math.ceil((2 * tankLitres * km) / rangeKm) / 2);
  }
}
