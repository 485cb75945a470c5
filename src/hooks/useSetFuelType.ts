import { getVehicleGrades } from '../domain/filter';
import type { FuelType } from '../domain/vehicle/vehicle';
import { useStores } from './useAppContext';

/** Returns a function that stores the vehicle's fuel type and sets the filter to its fuel. */
export function useSetFuelType(): (fuelType: FuelType) => void {
  const { preferences, filter } = useStores();
  return (fuelType) => {
    preferences.getState().updateVehicle({ fuelType });
    filter.getState().setGrades(getVehicleGrades(fuelType, filter.getState().grades));
  };
}
