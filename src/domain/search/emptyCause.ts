import { DEFAULT_GRADES, FILTER_GRADES, type FilterState } from '../filter';
import type { IsoDate } from '../station';
import type { StationIndex } from '../stationIndex/stationIndex';

/**
 * - `lowHidden`, `otherGrades`, `onlyE20`: stations match, but the filter hides them.
 * - `noMatch`: no station of `stations` does.
 */
export type EmptyCause = 'lowHidden' | 'otherGrades' | 'onlyE20' | 'noMatch';

/** Why `filter` selects no station: the smallest change to it that would select one. */
export function findEmptyCause(
  stations: StationIndex,
  filter: FilterState,
  today: IsoDate,
): EmptyCause {
  const hasMatch = (grades: FilterState['grades']): boolean =>
    stations.select({ grades, hideLow: false, query: filter.query }, today).count > 0;
  if (filter.hideLow && hasMatch(filter.grades)) return 'lowHidden';
  if (hasMatch(DEFAULT_GRADES)) return 'otherGrades';
  return !filter.grades.includes('E20') && hasMatch([...FILTER_GRADES]) ? 'onlyE20' : 'noMatch';
}
