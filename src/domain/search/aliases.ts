import { foldText } from '../text';
import { CITY_NAMES, HOMONYM_TOWN_NAMES } from './cityNames';
import { STATE_NAMES } from './stateNames';

const ALIASES_BY_NAME = new Map([
  ...indexAliases([...STATE_NAMES, ...CITY_NAMES]),
  ...indexAliases(HOMONYM_TOWN_NAMES),
]);

const NO_ALIASES: string[] = [];

/** `foldedName` and its aliases, as words. "navi mumbai" also takes the aliases of "mumbai". */
export function appendAliases(foldedName: string): string {
  let text = foldedName + joinAliases(foldedName);
  if (foldedName.includes(' ')) text += foldedName.split(' ').map(joinAliases).join('');
  return text;
}

/** The other names of the place called `foldedName`, folded. */
export function getAliases(foldedName: string): string[] {
  return ALIASES_BY_NAME.get(foldedName) ?? NO_ALIASES;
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
