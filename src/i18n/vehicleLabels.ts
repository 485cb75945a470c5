import type { TFunction } from 'i18next';

import { getRangeKm, type Vehicle } from '../domain/vehicle/vehicle';
import { formatDistance, joinPhrases } from './format';

export function formatLitres(litres: number, t: TFunction): string {
  return t('vehicle.litres', { value: Math.round(litres * 10) / 10 });
}

/** Such as "E10". */
export function formatBlend(ethanolPercent: number): string {
  return `E${Math.round(ethanolPercent)}`;
}

/** Names only what the rider has entered. */
export function getVehicleLabel(vehicle: Vehicle, t: TFunction): string {
  const label = joinPhrases(
    vehicle.fuelType && t(`vehicle.fuelType.${vehicle.fuelType}`),
    vehicle.isSizeKnown && formatDistance(getRangeKm(vehicle), t),
  );
  return label || t('vehicle.notSet');
}
