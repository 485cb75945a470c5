import { foldText } from '../text';
import { CITY_NAMES, HOMONYM_TOWN_NAMES } from './cityNames';
import { STATE_NAMES } from './stateNames';

/** The searchable form of a city's or state's name. */
export interface PlaceName {
  /** Folded. */
  text: string;
  /** The other names of `text` and of its words, folded, with a space before every word. */
  aliasText: string;
}

const ALIASES_BY_NAME = new Map([
  ...indexAliases([...STATE_NAMES, ...CITY_NAMES]),
  ...indexAliases(HOMONYM_TOWN_NAMES),
]);

/** "mumbai suburban" also takes the aliases of "mumbai". */
export function createPlaceName(foldedName: string): PlaceName {
  let aliasText = joinAliases(foldedName);
  if (foldedName.includes(' ')) aliasText += foldedName.split(' ').map(joinAliases).join('');
  return { text: foldedName, aliasText };
}

/** The other names of the place called `foldedName`, folded. */
export function getAliases(foldedName: string): string[] {
  return ALIASES_BY_NAME.get(foldedName) ?? [];
}

/** An alias is not on screen, so a match in the middle of one would look like a wrong result. */
export function hasAliasPrefix(name: PlaceName, word: string): boolean {
  return name.aliasText !== '' && name.aliasText.includes(` ${word}`);
}

function joinAliases(foldedName: string): string {
  const aliases = ALIASES_BY_NAME.get(foldedName);
  return aliases ? ` ${aliases.join(' ')}` : '';
}

function indexAliases(nameGroups: string[][]): Map<string, string[]> {
  const aliasesByName = new Map<string, string[]>();
  for (const names of nameGroups.map((group) => group.map(foldText))) {
    for (const name of names) {
      const otherNames = names.filter((otherName) => otherName !== name);
      aliasesByName.set(name, [...(aliasesByName.get(name) ?? []), ...otherNames]);
    }
  }
  return aliasesByName;
}
