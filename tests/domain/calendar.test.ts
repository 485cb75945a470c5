import { countDaysBetween, toIndianDate } from '../../src/domain/calendar';

test('the Indian day changes at 18:30 UTC', () => {
  expect(toIndianDate(Date.parse('2026-12-31T18:29:59.999Z'))).toBe('2026-12-31');
  expect(toIndianDate(Date.parse('2026-12-31T18:30:00Z'))).toBe('2027-01-01');
});

test('countDaysBetween counts a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test('countDaysBetween is negative for an earlier second date', () => {
  expect(countDaysBetween('2026-10-10', '2026-10-07')).toBe(-3);
});
