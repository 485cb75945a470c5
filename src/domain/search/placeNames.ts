import type { Steps } from '../steps';
import { foldWords } from '../text';
import { NameIndex } from './nameIndex';
import { getAliases } from './aliases';
import type { PlaceTable } from './placeTables';

/** Some rows of a table. */
export interface PlaceRows {
  table: PlaceTable;
  rows: number[];
  getScore(weight: number): number;
}

/** The names and aliases of places. The arrays have one value for each entry of `index`. */
export interface PlaceNames {
  index: NameIndex;
  tables: PlaceTable[];
  rows: number[];
  /** log2 of the place's weight, adjusted for its kind and for an alias. */
  scores: number[];
}

const NAMES_PER_STEP = 2_000;
/** A place under its own name goes before one of twice its size under an alias. */
const ALIAS_PENALTY = 1.1;

export function* indexPlaceNames(rowSets: PlaceRows[]): Steps<PlaceNames> {
  const placeNames: PlaceNames = { index: new NameIndex(), tables: [], rows: [], scores: [] };
  for (const rowSet of rowSets) {
    for (let start = 0; start < rowSet.rows.length; start += NAMES_PER_STEP) {
      addRows(placeNames, { ...rowSet, rows: rowSet.rows.slice(start, start + NAMES_PER_STEP) });
      yield;
    }
  }
  return placeNames;
}

function addRows(placeNames: PlaceNames, { table, rows, getScore }: PlaceRows): void {
  const foldedNames = foldWords(rows.map((row) => table.names[row]).join('\n')).split('\n');
  const names: string[] = [];
  function addName(name: string, row: number, score: number): void {
    names.push(name);
    placeNames.tables.push(table);
    placeNames.rows.push(row);
    placeNames.scores.push(score);
  }

  rows.forEach((row, index) => {
    const name = foldedNames[index].trim();
    const score = getScore(table.weights[row] || 1);
    addName(name, row, score);
    for (const alias of getAliases(name)) addName(alias, row, score - ALIAS_PENALTY);
  });
  placeNames.index.addNames(names);
}
