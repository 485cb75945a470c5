import { getDistanceKm, type Coordinates } from '../geo';
import type { NameFit } from './nameIndex';
import type { PlaceNames } from './placeNames';
import { PlaceRanking } from './placeRanking';
import type { Place, PlaceMatch } from './places';
import { getPosition } from './placeTables';
import { transliterate } from './transliteration';

interface SearchableNames {
  all: PlaceNames;
  /** The states and the larger towns. */
  regions: PlaceNames;
}

/** One way to read a query: the words of a name, and the towns or states that its other words mean. */
interface Interpretation {
  words: string[];
  /** Empty when every word belongs to the name. */
  regions: Place[];
}

const MAX_NAME_WORD_COUNT = 3;
const MIN_PART_LENGTH = 3;
const MAX_REGION_COUNT = 4;
/** How far a place can be from the town that qualifies its name. */
const REGION_RADIUS_KM = 45;
/** A name with several words beats the same words read as a name and a region of equal size. */
const REGION_PENALTY = 2;
/** A name shorter than this, with two typos, must be that of a large town. */
const MIN_LONG_NAME_LENGTH = 9;
const LARGE_TOWN_SCORE = 7;

/** The best places for `words`, which must not be empty. */
export function findNamedPlaces(
  names: SearchableNames,
  words: string[],
  limit: number,
  near: Coordinates | null,
): PlaceMatch[] {
  const ranking = new PlaceRanking(names.all, limit, near);
  const interpretations = [
    { words, regions: [] },
    ...listQualifiedInterpretations(names.regions, words),
  ];
  const { index } = names.all;
  for (const interpretation of interpretations) {
    index.findByStart(interpretation.words, createListener(names.all, ranking, interpretation));
  }
  index.findByLaterWords(words, (entry, fit) => ranking.addCandidate(entry, fit));

  const latinWords = words.map(transliterate);
  if (latinWords.join() !== words.join()) {
    const matches = ranking.listMatches();
    return matches.length > 0 ? matches : findNamedPlaces(names, latinWords, limit, near);
  }

  // Also after a whole name: outlets' misspellings of a city are names too.
  const inexactInterpretations = interpretations.slice(0, ranking.hasFit('whole') ? 1 : 2);
  for (const interpretation of inexactInterpretations) {
    index.findByTypos(interpretation.words, createListener(names.all, ranking, interpretation));
  }
  for (const interpretation of inexactInterpretations.reverse()) {
    if (!ranking.hasFit('whole', 'partial')) addPartialMatches(names.all, ranking, interpretation);
  }
  const matches = ranking.listMatches();
  const [region] = interpretations[1]?.regions ?? [];
  return matches.length === 0 && region ? [{ place: region, quality: 'partial' }] : matches;
}

function createListener(
  names: PlaceNames,
  ranking: PlaceRanking,
  { words, regions }: Interpretation,
): (entry: number, fit: NameFit) => void {
  const isShort = words.join('').length < MIN_LONG_NAME_LENGTH;
  return (entry, fit) => {
    if (regions.length > 0) {
      const isInside = regions.some((region) => containsEntry(region, names, entry));
      if (isInside) ranking.addCandidate(entry, fit, -REGION_PENALTY);
    } else if (!(fit === 'twoTypos' && isShort && names.scores[entry] < LARGE_TOWN_SCORE)) {
      ranking.addCandidate(entry, fit);
    }
  };
}

function containsEntry(region: Place, { tables, rows }: PlaceNames, entry: number): boolean {
  const table = tables[entry];
  const row = rows[entry];
  const state = table.getState(row);
  if (region.kind === 'state' || state === '') return state === region.name;
  // The latitude rules out most places without the cost of a distance.
  return (
    Math.abs(table.lats[row] - region.lat) < 1 &&
    getDistanceKm(region, getPosition(table, row)) <= REGION_RADIUS_KM
  );
}

/** "Kothrud Pune", "Kothrud Pune Maharashtra" and "Pune Kothrud", in this order. */
function listQualifiedInterpretations(regionNames: PlaceNames, words: string[]): Interpretation[] {
  const trailing = splitRegion(regionNames, words, 'end');
  const beforeState =
    trailing?.regions[0].kind === 'state' ? splitRegion(regionNames, trailing.words, 'end') : null;
  const leading = splitRegion(regionNames, words, 'start');
  return [beforeState, trailing, leading].filter(
    (interpretation): interpretation is Interpretation =>
      interpretation !== null && isSpecific(interpretation.words),
  );
}

/** Fewer letters start too many names to test each one against a region. */
function isSpecific(words: string[]): boolean {
  return words.join('').length >= MIN_PART_LENGTH;
}

/** Takes the most words that name a region from one side of `words`, and leaves at least one. */
function splitRegion(
  regionNames: PlaceNames,
  words: string[],
  side: 'start' | 'end',
): Interpretation | null {
  for (let count = Math.min(MAX_NAME_WORD_COUNT, words.length - 1); count > 0; count--) {
    const [regionWords, nameWords] =
      side === 'end'
        ? [words.slice(-count), words.slice(0, -count)]
        : [words.slice(0, count), words.slice(count)];
    const ranking = new PlaceRanking(regionNames, MAX_REGION_COUNT, null);
    const addCandidate = (entry: number, fit: NameFit): void => {
      // Only the last word can be unfinished.
      const isUsable = side === 'end' ? fit !== 'twoTypos' : fit === 'whole' || fit === 'variant';
      if (isUsable) ranking.addCandidate(entry, fit);
    };
    regionNames.index.findByStart(regionWords, addCandidate);
    if (side === 'end' && !ranking.hasFit('whole', 'prefix')) {
      regionNames.index.findByTypos(regionWords, addCandidate);
    }
    const matches = ranking.listMatches();
    const bestMatches = matches.filter(({ quality }) => quality === matches[0].quality);
    if (matches.length > 0)
      return { words: nameWords, regions: bestMatches.map(({ place }) => place) };
  }
  return null;
}

/** For words that no name has, as in "Kothrud depot" and "Lower Parel": the places of the first or last ones. */
function addPartialMatches(
  names: PlaceNames,
  ranking: PlaceRanking,
  interpretation: Interpretation,
): void {
  const { words } = interpretation;
  if (words.length < 2) return;
  const listener = createListener(names, ranking, interpretation);
  const addPart = (part: string[]): void =>
    names.index.findByStart(part, (entry, fit) => fit === 'whole' && listener(entry, 'partial'));
  const parts = [words.slice(0, Math.min(2, words.length - 1)), words.slice(0, 1), words.slice(1)];
  for (const part of parts.filter(isSpecific)) {
    if (!ranking.hasFit('partial')) addPart(part);
  }
  // The city of "Civil Lines Nagpur" competes with the Civil Lines of other cities.
  if (isSpecific(words.slice(-1))) addPart(words.slice(-1));
}
