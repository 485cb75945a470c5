import * as v from 'valibot';
import { GRADES } from '../../domain/grade';
import { createVehicleWithRange, DEFAULT_VEHICLE, FUEL_TYPES } from '../../domain/vehicle/vehicle';

const positiveNumberSchema = v.pipe(v.number(), v.gtValue(0));

/** The entries of the stored preferences that describe the vehicle. */
export const vehicleEntries = {
  vehicle: v.fallback(
    v.object({
      fuelType: v.nullable(v.picklist(FUEL_TYPES)),
      tankLitres: positiveNumberSchema,
      mileageKmPerLitre: positiveNumberSchema,
      isSizeKnown: v.boolean(),
    }),
    DEFAULT_VEHICLE,
  ),
  /** Prices per litre that the rider entered. Null stands for the listed price. */
  ownPrices: v.fallback(v.record(v.picklist(GRADES), v.nullable(positiveNumberSchema)), {}),
};

/** Format 1 of the preferences held only `rangeKm`. */
export const rangeToVehicleMigration = v.pipe(
  v.looseObject({ rangeKm: v.fallback(positiveNumberSchema, 250) }),
  v.transform(({ rangeKm, ...preferences }) => ({
    ...preferences,
    vehicle: createVehicleWithRange(rangeKm),
  })),
);
