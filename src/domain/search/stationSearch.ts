import type { FilterState } from '../filter';
import type { Coordinates } from '../geo';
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

/**
 * The stations that match the text. When none does, or the text is a PIN code, the stations around
 * the place that it names. A state's name always lists that state alone.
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
  const [best] = suggestions;
  const namesPlace =
    best &&
    best.quality !== 'partial' &&
    parseQuery(filter.query).state === null &&
    (selection.count === 0 || best.place.kind === 'pincode');
  return namesPlace
    ? { ...selectTermStations(input), typedPlace: best.place, suggestions }
    : { selection, stationQuery: filter.query, typedPlace: null, suggestions };
}

/** The stations of the typed brand and product, for a query whose other words name a place. */
export function selectTermStations({ stations, filter, today }: SearchInput): SearchResult {
  const stationQuery = getTermText(filter.query);
  const selection = stations.select({ ...filter, query: stationQuery }, today);
  return { selection, stationQuery, typedPlace: null, suggestions: [] };
}

/** The place that the Search key chooses. Null when the text is rather a station's name. */
export function findSubmittedPlace(result: SearchResult): Place | null {
  const { selection, stationQuery, suggestions } = result;
  if (result.typedPlace || suggestions.length === 0) return result.typedPlace;
  const [{ place, quality }] = suggestions;
  const [nearest] = selection.listStations(place, 1);
  if (!nearest) return place;
  if (quality === 'prefix') return null;
  if ((nearest.distanceKm ?? 0) <= PLACE_RADIUS_KM) return place;
  const name = foldText(nearest.station.name);
  const isStationName = parseQuery(stationQuery).words.every((word) => name.includes(word));
  return quality === 'exact' && !isStationName ? place : null;
}
