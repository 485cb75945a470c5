import {
  DEFAULT_GRADES,
  FILTER_GRADES,
  findMatchingProduct,
  getFilterGradeCategory,
  isDefaultGrades,
  toggleChip,
  type FilterGrade,
} from '../../src/domain/filter';
import type { Product } from '../../src/domain/station';
import { E85, PETROL, POWER_100, TODAY, XP100 } from './support/fixtures';

const OLD_XP100 = { ...XP100, lastVerifiedAt: '2026-09-09' };

function findProductName(products: Product[], grades: FilterGrade[], hideLow = false) {
  return findMatchingProduct({ products }, { grades, hideLow }, TODAY)?.productName;
}

describe('toggleChip', () => {
  test('selects only the tapped grade from the default', () => {
    expect(toggleChip(DEFAULT_GRADES, 'XP100')).toEqual(['XP100']);
  });

  test('adds a later grade in chip order', () => {
    expect(toggleChip(['E85'], 'XP100')).toEqual(['XP100', 'E85']);
  });

  test('removes a selected grade', () => {
    expect(toggleChip(['XP100', 'E85'], 'XP100')).toEqual(['E85']);
  });

  test('returns to the default when the last grade is cleared', () => {
    expect(toggleChip(['E20'], 'E20')).toEqual([
      'E0',
      'XP100',
      'Power 100',
      'Speed 100',
      'E85',
      'E100',
    ]);
  });
});

describe('isDefaultGrades', () => {
  test('ignores order', () => {
    expect(isDefaultGrades([...DEFAULT_GRADES].reverse())).toBe(true);
  });

  test('is false once E20 is added', () => {
    expect(isDefaultGrades([...DEFAULT_GRADES, 'E20'])).toBe(false);
  });
});

describe('findMatchingProduct', () => {
  test('matches any ethanol-free product for E0', () => {
    expect(findProductName([POWER_100], ['E0'])).toBe('Power 100');
  });

  test('matches only the named product for XP100', () => {
    expect(findProductName([POWER_100], ['XP100'])).toBeUndefined();
  });

  test('does not confuse E100 with XP100', () => {
    expect(findProductName([XP100], ['E100'])).toBeUndefined();
  });

  test('returns the best of the selected grades', () => {
    expect(findProductName([XP100, E85, PETROL], ['E20', 'E85'])).toBe('E85');
  });

  test('hides an old XP100 listing although petrol is fresh', () => {
    expect(findProductName([OLD_XP100, PETROL], DEFAULT_GRADES, true)).toBeUndefined();
  });

  test('falls back to another selected product when the best one is hidden', () => {
    expect(findProductName([OLD_XP100, E85], DEFAULT_GRADES, true)).toBe('E85');
  });
});

test('each filter grade has its fuel category', () => {
  expect(FILTER_GRADES.map(getFilterGradeCategory)).toEqual([
    'ethanolFree',
    'ethanolFree',
    'ethanolFree',
    'ethanolFree',
    'flex',
    'flex',
    'regular',
  ]);
});
