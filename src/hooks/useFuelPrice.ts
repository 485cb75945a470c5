import { useMemo } from 'react';

import type { Grade } from '../domain/station';
import { findListedPrice, type ListedPrice } from '../domain/vehicle/listedPrice';
import { useStoreValue } from './useAppContext';
import { useOrigin } from './useOrigin';

export interface FuelPrice {
  grade: Grade;
  listedPrice: ListedPrice | null;
  /** The price that the rider entered, which replaces the listed one. */
  ownPrice: number | null;
  pricePerLitre: number | null;
}

export function useFuelPrice(grade: Grade): FuelPrice {
  const stations = useStoreValue('feed', (state) => state.stations);
  const ownPrice = useStoreValue('preferences', (state) => state.ownPrices[grade] ?? null);
  const origin = useOrigin();
  const listedPrice = useMemo(
    () => findListedPrice(stations, grade, origin),
    [stations, grade, origin],
  );
  const pricePerLitre = ownPrice ?? listedPrice?.pricePerLitre ?? null;
  return { grade, listedPrice, ownPrice, pricePerLitre };
}
