import type { SearchQuery } from '../../search/searchQuery';
import { filterGroups, type RowGroup, type RowPredicate } from '../rowGroup';
import type { StationBlock } from '../stationBlock';
import type { LabelColumn } from './labelColumn';

/**
 * Keeps the rows of the query's brand in which each of its words starts a word of the name, brand,
 * city, state or details. Words that name a state keep exactly that state's rows.
 */
export function searchGroups(groups: RowGroup[], { brand, state, words }: SearchQuery): RowGroup[] {
  if (brand === null && words.length === 0) return groups;
  // The longest word usually matches the fewest rows, and rules out whole blocks.
  const sortedWords = state === null ? [...new Set(words)].sort((a, b) => b.length - a.length) : [];
  return filterGroups(groups, (block) => {
    const conditions = [
      ...(state === null ? [] : [() => markLabel(block, block.states, state)]),
      ...sortedWords.map((word) => () => markWord(block, word)),
      ...(brand === null ? [] : [() => markLabel(block, block.brands, brand)]),
    ];
    return intersectMarks(conditions);
  });
}

/** Null when a condition marks no row. The later ones are then not computed. */
function intersectMarks(conditions: (() => Uint8Array | null)[]): RowPredicate | null {
  const markLists: Uint8Array[] = [];
  for (const markRows of conditions) {
    const marks = markRows();
    if (!marks) return null;
    markLists.push(marks);
  }
  const [firstMarks, ...otherMarks] = markLists;
  return otherMarks.reduce<RowPredicate>(
    (predicate, marks) => (row) => marks[row] === 1 && predicate(row),
    (row) => firstMarks[row] === 1,
  );
}

function markLabel(block: StationBlock, column: LabelColumn, label: string): Uint8Array | null {
  if (!column.labels.includes(label)) return null;
  // A brand has one label for each of its sources.
  const labelMarks = Uint8Array.from(column.labels, (other) => Number(other === label));
  const marks = new Uint8Array(block.count);
  addLabelMarks(marks, column, labelMarks);
  return marks;
}

function markWord(block: StationBlock, word: string): Uint8Array | null {
  const marks = new Uint8Array(block.count);
  let isFound = block.foldedNames.markRows(word, marks);
  if (block.getDetails?.().markRows(word, marks)) isFound = true;
  for (const column of [block.cities, block.states, block.brands]) {
    const labelMarks = column.markLabels(word);
    if (!labelMarks) continue;
    addLabelMarks(marks, column, labelMarks);
    isFound = true;
  }
  return isFound ? marks : null;
}

function addLabelMarks(marks: Uint8Array, { indexes }: LabelColumn, labelMarks: Uint8Array): void {
  for (let row = 0, rowCount = marks.length; row < rowCount; row++) {
    if (labelMarks[indexes[row]] === 1) marks[row] = 1;
  }
}
