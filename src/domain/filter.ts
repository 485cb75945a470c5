import { getConfidence } from './confidence';
import { getFuelCategory } from './grade';
import type { FuelCategory, IsoDate, Product } from './station';
import type { FuelType } from './vehicle/vehicle';

export const FILTER_GRADES = [
  'E0',
  'XP100',
  'Power 100',
  'Speed 100',
  'E85',
  'E100',
  'E20',
] as const;

export type FilterGrade = (typeof FILTER_GRADES)[number];

export const DEFAULT_GRADES: FilterGrade[] = FILTER_GRADES.filter(
  (grade) => getFilterGradeCategory(grade) !== 'regular',
);

export interface FilterState {
  grades: FilterGrade[];
  hideLow: boolean;
  query: string;
}

export type ProductFilter = Pick<FilterState, 'grades' | 'hideLow'>;

/** The fields of a product that the filter reads. */
export type FilterableProduct = Pick<
  Product,
  'grade' | 'productName' | 'ethanolFree' | 'lastVerifiedAt'
>;

export function isDefaultGrades(grades: readonly FilterGrade[]): boolean {
  return FILTER_GRADES.every((grade) => grades.includes(grade) === DEFAULT_GRADES.includes(grade));
}

/** Adds or removes `grade`. The result is in the order of `FILTER_GRADES`, and can be empty. */
export function toggleGrade(grades: readonly FilterGrade[], grade: FilterGrade): FilterGrade[] {
  return FILTER_GRADES.filter((candidate) =>
    candidate === grade ? !grades.includes(candidate) : grades.includes(candidate),
  );
}

/** From the default, selects only `grade`; otherwise toggles it. No grade left means the default. */
export function toggleChip(grades: readonly FilterGrade[], grade: FilterGrade): FilterGrade[] {
  if (isDefaultGrades(grades)) return [grade];
  const toggledGrades = toggleGrade(grades, grade);
  return toggledGrades.length > 0 ? toggledGrades : DEFAULT_GRADES;
}

/** The grades of the specialty fuel that suits `fuelType`, with E20 if `grades` has it. */
export function getVehicleGrades(fuelType: FuelType, grades: FilterGrade[]): FilterGrade[] {
  const specialtyGrades: FilterGrade[] = fuelType === 'flex' ? ['E85', 'E100'] : ['E0'];
  return grades.includes('E20') ? [...specialtyGrades, 'E20'] : specialtyGrades;
}

export function getFilterGradeCategory(filterGrade: FilterGrade): FuelCategory {
  return isProductName(filterGrade) ? 'ethanolFree' : getFuelCategory(filterGrade);
}

/** The best product of `station` that has a selected grade and passes `hideLow`. */
export function findMatchingProduct<T extends FilterableProduct>(
  station: { products: T[] },
  filter: ProductFilter,
  today: IsoDate,
): T | undefined {
  return station.products.find(
    (product) =>
      hasSelectedGrade(product, filter.grades) &&
      !(filter.hideLow && getConfidence(product.lastVerifiedAt, today) === 'low'),
  );
}

function hasSelectedGrade(
  { grade, productName, ethanolFree }: FilterableProduct,
  grades: FilterGrade[],
): boolean {
  return (
    (grade !== 'E0' && grades.includes(grade)) ||
    (ethanolFree && grades.includes('E0')) ||
    (isProductName(productName) && grades.includes(productName))
  );
}

function isProductName(name: string): name is 'XP100' | 'Power 100' | 'Speed 100' {
  return name === 'XP100' || name === 'Power 100' || name === 'Speed 100';
}
