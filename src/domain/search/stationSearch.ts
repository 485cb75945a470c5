import type { FilterState } from '../filter';
import { getCenteredBounds, getDistanceKm, type Bounds, type Coordinates } from '../geo';
import type { IsoDate } from '../station';
import type { StationIndex, StationSelection } from '../stationIndex/stationIndex';
import { foldText } from '../text';
import type { Place, PlaceIndex, PlaceMatch } from './places';
import { getTermText, parseQuery } from './searchQuery';

export interface SearchInput {
  stations: StationIndex;
  /** Null until the places are loaded. */
  places: PlaceIndex | null;
  filter: FilterState;
  today: IsoDate;
  /** Places close to this point rank higher. */
  near: Coordinates | null;
}

export interface SearchResult {
  selection: StationSelection;
  /** The query that `selection` matches. Around a place, it has only the brand and product words. */
  stationQuery: string;
  /** The place that the text names, from which `selection` is to be listed. */
  typedPlace: Place | null;
  suggestions: PlaceMatch[];
}

const SUGGESTION_COUNT = 4;
/** A station that matches a place's name, and is this close to it, lies in that place. */
const PLACE_RADIUS_KM = 50;
/** Covers the district that many stations give as their city. */
const TOWN_RADIUS_DEGREES = 1;

/**
 * The stations that match the text. When none does, or the text is a PIN code or a neighbourhood,
 * the stations around the place that it names. A state's name always lists that state alone.
 */
export function searchStations(input: SearchInput): SearchResult {
  const { stations, places, filter, today, near } = input;
  const selection = stations.select(filter, today);
  const matches = places?.findMatches(filter.query, SUGGESTION_COUNT, near) ?? [];
  const suggestions = matches.filter(
    ({ place, quality }) =>
      selection.count === 0 ||
      quality === 'exact' ||
      quality === 'prefix' ||
      (quality === 'similar' && matches[0].place === place),
  );
  const textResult = { selection, stationQuery: filter.query, typedPlace: null, suggestions };
  return isAboutPlace(textResult)
    ? { ...selectTermStations(input), typedPlace: suggestions[0].place, suggestions }
    : textResult;
}

function isAboutPlace(result: SearchResult): boolean {
  const [best] = result.suggestions;
  if (!best || best.quality === 'partial' || parseQuery(result.stationQuery).state) return false;
  if (result.selection.count === 0 || best.place.kind === 'pincode') return true;
  if (best.quality !== 'exact' || best.place.kind !== 'neighbourhood') return false;
  const { isInPlace, isNamedByQuery } = describeNearestMatch(result, best.place);
  return isInPlace && !isNamedByQuery;
}

/** The stations of the typed brand and product, for a query whose other words name a place. */
export function selectTermStations({ stations, filter, today }: SearchInput): SearchResult {
  const stationQuery = getTermText(filter.query);
  const selection = stations.select({ ...filter, query: stationQuery }, today);
  return { selection, stationQuery, typedPlace: null, suggestions: [] };
}

/** The place that the Search key chooses. Null when the text is rather a station's name. */
export function findSubmittedPlace(result: SearchResult): Place | null {
  if (result.typedPlace || result.suggestions.length === 0) return result.typedPlace;
  const [{ place, quality }] = result.suggestions;
  if (result.selection.count === 0) return place;
  if (quality === 'prefix') return null;
  const { isInPlace, isNamedByQuery } = describeNearestMatch(result, place);
  return isInPlace || (quality === 'exact' && !isNamedByQuery) ? place : null;
}

/**
 * What the map shows of `result`: its stations, or the typed place and its nearest one. For a town's
 * name it leaves out distant matches, such as a pump on Agra Road in Mumbai.
 */
export function getResultBounds({
  selection,
  typedPlace,
  suggestions,
}: SearchResult): Bounds | null {
  if (typedPlace) {
    const [nearest] = selection.listStations(typedPlace, 1);
    return getCenteredBounds(typedPlace, nearest?.station ?? typedPlace);
  }
  const [best] = suggestions;
  if (best?.quality !== 'exact' || best.place.kind !== 'town') return selection.getBounds();
  const { lat, lng } = best.place;
  const townBounds = getCenteredBounds(best.place, {
    lat: lat + TOWN_RADIUS_DEGREES,
    lng: lng + TOWN_RADIUS_DEGREES,
  });
  return selection.selectWithin(townBounds).getBounds() ?? selection.getBounds();
}

/** `selection` must not be empty. */
function describeNearestMatch(
  { selection, stationQuery }: SearchResult,
  place: Place,
): { isInPlace: boolean; isNamedByQuery: boolean } {
  const [{ station }] = selection.listStations(place, 1);
  const name = foldText(station.name);
  return {
    isInPlace: getDistanceKm(place, station) <= PLACE_RADIUS_KM,
    isNamedByQuery: parseQuery(stationQuery).words.every((word) => name.includes(word)),
  };
}
