import { getDistanceKm, type Coordinates } from '../geo';
import type { NameFit } from './nameIndex';
import type { PlaceNames } from './placeNames';
import type { Place, PlaceMatch } from './places';

/** In the unit of a score, where 1 is twice the size. */
const FIT_PENALTIES: Record<NameFit, number> = {
  whole: 0,
  leadingWords: 2,
  laterWords: 8,
  variant: 9,
  prefix: 10,
  wordStarts: 12,
  oneTypo: 14,
  variantTypo: 18,
  variantPrefix: 16,
  partial: 21,
  twoTypos: 25,
};
const FIT_QUALITIES: Record<NameFit, PlaceMatch['quality']> = {
  whole: 'exact',
  leadingWords: 'exact',
  laterWords: 'prefix',
  partial: 'partial',
  variant: 'similar',
  prefix: 'prefix',
  wordStarts: 'prefix',
  oneTypo: 'similar',
  variantTypo: 'similar',
  variantPrefix: 'similar',
  twoTypos: 'similar',
};
const MAX_NEARNESS_BONUS = 7;
const HALF_BONUS_DISTANCE_KM = 60;
/** Spellings of one name that lie this close are one place. */
const SAME_PLACE_RADIUS_KM = 20;
/** Leaves room for the candidates that turn out to be one place. */
const CANDIDATES_PER_RESULT = 3;

interface Candidate {
  entry: number;
  fit: NameFit;
  score: number;
}

/** Keeps the best of the names offered to it, by their fit, their place's size and its nearness. */
export class PlaceRanking {
  /** Best first. */
  private readonly candidates: Candidate[] = [];
  private minScore = -Infinity;

  constructor(
    private readonly names: PlaceNames,
    private readonly limit: number,
    private readonly near: Coordinates | null,
  ) {}

  addCandidate(entry: number, fit: NameFit, bonus = 0): void {
    const { names, near, candidates } = this;
    let score = names.scores[entry] - FIT_PENALTIES[fit] + bonus;
    if (near && score + MAX_NEARNESS_BONUS > this.minScore) {
      const { lats, lngs } = names.tables[entry];
      const row = names.rows[entry];
      const distanceKm = getDistanceKm(near, { lat: lats[row], lng: lngs[row] });
      score += MAX_NEARNESS_BONUS / (1 + (distanceKm / HALF_BONUS_DISTANCE_KM) ** 2);
    }
    if (score <= this.minScore) return;

    let index = candidates.length;
    while (index > 0 && candidates[index - 1].score < score) index--;
    candidates.splice(index, 0, { entry, fit, score });
    if (candidates.length > this.limit * CANDIDATES_PER_RESULT) {
      this.minScore = candidates.pop()?.score ?? -Infinity;
    }
  }

  hasFit(...fits: NameFit[]): boolean {
    return this.candidates.some(({ fit }) => fits.includes(fit));
  }

  /** Each place once. Places that only resemble the query never follow one that has it as its name. */
  listMatches(): PlaceMatch[] {
    const { index, tables, rows } = this.names;
    const listed: (PlaceMatch & { key: string })[] = [];
    for (const { entry, fit } of this.candidates) {
      const quality = FIT_QUALITIES[fit];
      if (quality === 'similar' && fit !== 'variant' && listed[0]?.quality === 'exact') continue;
      const place = tables[entry].getPlace(rows[entry]);
      const key = index.getKey(entry);
      const isRepeated = listed.some(
        (other) =>
          other.place.id === place.id || (other.key === key && isSamePlace(other.place, place)),
      );
      if (!isRepeated) listed.push({ place, quality, key });
    }
    return listed.slice(0, this.limit).map(({ place, quality }) => ({ place, quality }));
  }
}

/** For two places of one name. Those with one city and state would look alike in a list. */
function isSamePlace(a: Place, b: Place): boolean {
  return (a.city === b.city && a.state === b.state) || getDistanceKm(a, b) <= SAME_PLACE_RADIUS_KM;
}
