import { getAgeDays } from './confidence';
import type { IsoDate, Product } from './station';

export type Availability = 'available' | 'unavailable';

const MAX_AGE_DAYS: Record<Availability, number> = { available: 14, unavailable: 3 };

interface DatedAvailability {
  kind: Availability;
  date: IsoDate;
}

/** What riders last said of a product. It is unverified, and changes no date or confidence. */
export interface RiderEvidence {
  kind: Availability;
  ageDays: number;
  /** Whether it is the user's own answer. */
  isOwn: boolean;
}

/** The feed omits `riderUnavailableAt` once a later confirmation follows. */
function getPublishedEvidence(product: Product): DatedAvailability | null {
  if (product.riderUnavailableAt) return { kind: 'unavailable', date: product.riderUnavailableAt };
  return product.riderConfirmedAt ? { kind: 'available', date: product.riderConfirmedAt } : null;
}

/** The later of the feed's evidence and `ownAnswer`, which wins a tie. Null once that expires. */
export function getRiderEvidence(
  product: Product,
  today: IsoDate,
  ownAnswer: DatedAvailability | null = null,
): RiderEvidence | null {
  const published = getPublishedEvidence(product);
  const isOwn = ownAnswer !== null && (published === null || ownAnswer.date >= published.date);
  const latest = isOwn ? ownAnswer : published;
  if (!latest) return null;
  const ageDays = getAgeDays(latest.date, today);
  return ageDays <= MAX_AGE_DAYS[latest.kind] ? { kind: latest.kind, ageDays, isOwn } : null;
}

/** An area-wide listing is no evidence of stock at one station until a rider confirms it. */
export function needsCallFirst(product: Product, evidence: RiderEvidence | null): boolean {
  return product.areaWide && evidence?.kind !== 'available';
}
