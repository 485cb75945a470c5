import { type Coordinates, getDistanceKm } from '../geo';
import type { Grade, Station } from '../station';
import type { NumberLimits } from './vehicle';

/** The range outside which the server discards a price. */
export const PRICE_LIMITS: NumberLimits = { min: 40, max: 400 };

/** Prices follow state taxes, so a station further away than this says little about them. */
const NEARBY_RADIUS_KM = 100;

export interface ListedPrice {
  productName: string;
  pricePerLitre: number;
  /** Null for the national median. */
  station: Station | null;
}

/**
 * The price of `grade` at the station nearest to `origin`, or the national median when none is
 * nearby. Null when no station lists a price.
 */
export function findListedPrice(
  stations: Station[],
  grade: Grade,
  origin: Coordinates | null,
): ListedPrice | null {
  const prices = stations.flatMap((station) => findLowestPrice(station, grade) ?? []);
  if (prices.length === 0) return null;
  return (origin && findNearestPrice(prices, origin)) ?? getMedianPrice(prices);
}

type StationPrice = ListedPrice & { station: Station };

/** The lowest, because premium petrol is E20 too. */
function findLowestPrice(station: Station, grade: Grade): StationPrice | null {
  let lowest: StationPrice | null = null;
  for (const { grade: productGrade, productName, pricePerLitre } of station.products) {
    if (productGrade !== grade || pricePerLitre === null) continue;
    if (!lowest || pricePerLitre < lowest.pricePerLitre) {
      lowest = { productName, pricePerLitre, station };
    }
  }
  return lowest;
}

function findNearestPrice(prices: StationPrice[], origin: Coordinates): StationPrice | null {
  let nearest: StationPrice | null = null;
  let nearestKm = NEARBY_RADIUS_KM;
  for (const price of prices) {
    const distanceKm = getDistanceKm(origin, price.station);
    if (distanceKm < nearestKm) [nearest, nearestKm] = [price, distanceKm];
  }
  return nearest;
}

function getMedianPrice(prices: StationPrice[]): ListedPrice {
  const sortedPrices = [...prices].sort((a, b) => a.pricePerLitre - b.pricePerLitre);
  return { ...sortedPrices[Math.floor(prices.length / 2)], station: null };
}
