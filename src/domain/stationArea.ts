import type { Station } from './station';
import { splitWords } from './text';

/** What precedes a name in an address part: "14 ", "Plot No. 28B/2 ", "Vill. ". */
const NAME_PREFIX =
  /^((([a-z.]+ ){0,2}no\b[.:\s-]*)?([a-z]-?)?\d[\w/-]*\s+(?!(feet|ft)\b)|(village|vill?|vpo|at|po|post)\b[.:\s-]+)/i;
const ORDINAL_NAME = /^\d+(st|nd|rd|th)\s/i;
/** Land records, kilometre stones, administrative divisions and the oil companies' own names. */
const UNUSABLE_PART =
  /\b(nos?(?<!road no)|plot|survey|khasra|khata|gata|gut|kh|sy|ward|km|stone|milestone|tehsil|teh|taluka?|tal|hobli|mandal|dist|distt|district|ltd|bpcl?|hpcl?|iocl?|petroleum|dealers?|pump)\b|\/\d/i;
const LANDMARK = /^(near|nr|opp|opposite|behind|besides?|next to|adj|adjacent|in ?front)\b/i;
const ROAD =
  /\b(road|rd|marg|street|highway|hwy|expressway|bypass|salai|sarani|path|lane|cross|main)\b/i;
const HIGHWAY_NUMBER = /^[ns]h[\s-]*\d/i;
/** A subdivision that means nothing without the name of its neighbourhood. */
const SUBDIVISION =
  /^((\w{1,3}[\s-]+)?(block|phase|stage|pocket|site)([\s-]+\w{1,3})?|industrial (area|estate))$/i;
/** With a city's name, these words name the city again or a district of it: "South West Delhi". */
const CITY_QUALIFIERS = 'north south east west central new city urban rural'.split(' ');

/**
 * The part of the address that best tells `station` from others in its city: a neighbourhood, else
 * a road, else a landmark. Empty when the address names none.
 */
export function getAreaName(station: Pick<Station, 'address' | 'city' | 'state'>): string {
  const localityWords = [...CITY_QUALIFIERS, ...listWords(`${station.city} ${station.state}`)];
  const parts = station.address
    .split(',')
    .map((part) => removePrefix(part.trim()))
    .filter((part) => /\p{L}{3}/u.test(part) || HIGHWAY_NUMBER.test(part))
    .filter((part) => !UNUSABLE_PART.test(part) && !SUBDIVISION.test(part))
    .filter((part) => listWords(part).some((word) => !localityWords.includes(word)));
  // The last of equal parts is the widest, and so the best known.
  return parts.sort((a, b) => getPartRank(a) - getPartRank(b)).at(-1) ?? '';
}

function getPartRank(part: string): number {
  if (LANDMARK.test(part)) return 0;
  if (HIGHWAY_NUMBER.test(part)) return 1;
  return ROAD.test(part) ? 2 : 3;
}

function removePrefix(part: string): string {
  return ORDINAL_NAME.test(part) ? part : part.replace(NAME_PREFIX, '');
}

function listWords(name: string): string[] {
  return splitWords(name.toLowerCase());
}
