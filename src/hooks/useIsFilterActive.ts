import { isDefaultGrades } from '../domain/filter';
import { useStoreValue } from './useAppContext';

export function useIsFilterActive(): boolean {
  return useStoreValue('filter', ({ grades, hideLow }) => hideLow || !isDefaultGrades(grades));
}
