import { FILTER_GRADES, getFilterGradeCategory, type FilterGrade } from '../filter';
import { foldText } from '../text';

/** What riders type for each brand, folded. The key is a station's `brand`. */
export const BRAND_SPELLINGS: Record<string, string[]> = {
  IndianOil: ['indian oil corporation', 'indian oil', 'indianoil', 'iocl', 'ioc', 'इंडियन ऑयल'],
  HP: ['hindustan petroleum', 'hp', 'hpcl', 'एचपी', 'हिंदुस्तान पेट्रोलियम'],
  'Bharat Petroleum': ['bharat petroleum', 'bharat petrol', 'bpcl', 'bp', 'भारत पेट्रोलियम'],
  'Jio-bp': ['jio bp', 'jio', 'reliance', 'जियो', 'रिलायंस'],
  Nayara: ['nayara energy', 'nayara', 'essar', 'नायरा'],
  Shell: ['shell', 'शेल'],
};

/** The words by which stations of `brand` are found while it is being typed. */
export function getBrandSearchText(brand: string): string {
  return foldText([brand, ...(BRAND_SPELLINGS[brand] ?? [])].join(' '));
}

/** What riders type for each grade, folded and without spaces. */
export const GRADE_SPELLINGS: Record<FilterGrade, string[]> = {
  E0: ['e0', 'eo', 'ethanolfree', 'noethanol', 'ई0', 'इथेनॉलफ्री', 'इथेनॉलमुक्त', 'एथेनॉलमुक्त'],
  XP100: ['xp100', 'एक्सपी100'],
  'Power 100': ['power100', 'पावर100', 'पॉवर100'],
  'Speed 100': ['speed100', 'स्पीड100'],
  E85: ['e85', 'ई85'],
  E100: ['e100', 'ethanol100', 'ई100', 'इथेनॉल100'],
  E20: ['e20', 'ई20'],
};

/** The part of `grades` that `typedGrade` covers: all of them without one, XP100 for E0 and XP100. */
export function narrowGrades(grades: FilterGrade[], typedGrade: FilterGrade | null): FilterGrade[] {
  if (typedGrade === null) return grades;
  return FILTER_GRADES.filter(
    (grade) => coversGrade(typedGrade, grade) && grades.some((other) => coversGrade(other, grade)),
  );
}

function coversGrade(wider: FilterGrade, grade: FilterGrade): boolean {
  return wider === grade || (wider === 'E0' && getFilterGradeCategory(grade) === 'ethanolFree');
}

/** Words that describe the search and not its result, as in "petrol pump near me". */
export const FILLER_WORDS = new Set(
  'petrol pump pumps bunk near nearby nearest me in at india पेट्रोल पंप में के पास'.split(' '),
);
