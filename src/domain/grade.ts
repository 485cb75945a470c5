import type { FuelCategory, Grade, Product, Station } from './station';

/** Best first. */
export const GRADES: readonly Grade[] = ['E0', 'E85', 'E100', 'E20'];

/** Best first. */
export const FUEL_CATEGORIES: readonly FuelCategory[] = ['ethanolFree', 'flex', 'regular'];

const CATEGORY_BY_GRADE: Record<Grade, FuelCategory> = {
  E0: 'ethanolFree',
  E85: 'flex',
  E100: 'flex',
  E20: 'regular',
};

export function getFuelCategory(grade: Grade): FuelCategory {
  return CATEGORY_BY_GRADE[grade];
}

export type SpecialtyGrade = Exclude<Grade, 'E20'>;

export function isSpecialty(grade: Grade): grade is SpecialtyGrade {
  return getFuelCategory(grade) !== 'regular';
}

/** The specialty products of `station` other than `product`, best grade first. */
export function listOtherSpecialties({ products }: Station, product: Product): Product[] {
  return products.filter(
    ({ grade, productName }) => isSpecialty(grade) && productName !== product.productName,
  );
}
