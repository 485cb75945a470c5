import { isRepetition, listAnswers } from '../../src/domain/submission/answers';
import { getRecentReport, pruneSubmissions } from '../../src/domain/submission/limits';
import { countNoteCharacters, normalizeNote } from '../../src/domain/submission/submission';

const CREATED_MS = Date.parse('2027-01-10T06:30:00Z');
const DAY_DURATION_MS = 86_400_000;

const report = {
  kind: 'report',
  stationId: 'iocl-1',
  reason: 'wrong_price',
  grade: 'E0',
  status: 'sent',
  createdAt: '2027-01-10T06:30:00Z',
};

describe('notes', () => {
  test('an emoji counts as one character', () => {
    expect(countNoteCharacters('बंद 🚫')).toBe(5);
  });

  test.each([null, '', ' \n '])('the blank note %j becomes null', (note) => {
    expect(normalizeNote(note)).toBeNull();
  });

  test('a long note is cut at 300 code points', () => {
    expect(normalizeNote(` ${'🚫'.repeat(301)}`)).toBe('🚫'.repeat(300));
  });
});

const isReportLimited = (...args) => getRecentReport(...args) !== undefined;

describe('getRecentReport', () => {
  test.each([
    [0, true],
    [DAY_DURATION_MS - 1, true],
    [DAY_DURATION_MS, false],
    [-60_000, true],
    [-365 * DAY_DURATION_MS, false],
  ])('%d ms after the same report it is %s', (elapsedMs, expected) => {
    expect(isReportLimited([report], 'iocl-1', 'wrong_price', CREATED_MS + elapsedMs)).toBe(
      expected,
    );
  });

  test('another reason is not limited', () => {
    expect(isReportLimited([report], 'iocl-1', 'other', CREATED_MS)).toBe(false);
  });

  test('another station is not limited', () => {
    expect(isReportLimited([report], 'iocl-2', 'wrong_price', CREATED_MS)).toBe(false);
  });
});

describe('answers', () => {
  const XP100 = { grade: 'E0', productName: 'XP100' };
  const outage = { ...report, reason: 'grade_not_available', productName: 'XP100' };
  const confirmation = { ...report, kind: 'confirmation', createdAt: '2027-01-10T18:29:00Z' };

  test.each([
    ['a confirmation', confirmation, ['available']],
    ['a confirmation of another grade', { ...confirmation, grade: 'E85' }, []],
    ['a report on the product', outage, ['unavailable']],
    ['a report on the grade alone', { ...outage, productName: null }, ['unavailable']],
    ['a report on another product', { ...outage, productName: 'Power 100' }, []],
    ['a report without a grade', { ...outage, grade: null, productName: null }, []],
    ['a report on another station', { ...outage, stationId: 'iocl-2' }, []],
    ['a report with another reason', { ...outage, reason: 'wrong_price' }, []],
    ['a find', { ...outage, kind: 'find' }, []],
  ])('%s gives XP100 the answers %j', (_, submission, expected) => {
    expect(listAnswers([submission], 'iocl-1', XP100).map(({ kind }) => kind)).toEqual(expected);
  });

  test.each([
    [confirmation, 'available', '2027-01-10T18:29:59Z', true],
    [confirmation, 'available', '2027-01-10T18:30:00Z', false],
    [confirmation, 'unavailable', '2027-01-10T18:29:59Z', false],
    [outage, 'unavailable', '2027-01-11T06:29:59Z', true],
    [outage, 'unavailable', '2027-01-11T06:30:00Z', false],
  ])('isRepetition, case %#', (submission, kind, time, expected) => {
    const [latest] = listAnswers([submission], 'iocl-1', XP100);
    expect(isRepetition(latest, kind, Date.parse(time))).toBe(expected);
  });
});

describe('pruneSubmissions', () => {
  const createEntries = (status) =>
    Array.from({ length: 120 }, (_, index) => ({ ...report, status, localId: `id-${index}` }));

  test('keeps the newest 100 sent entries', () => {
    const kept = pruneSubmissions(createEntries('sent'), CREATED_MS + DAY_DURATION_MS);
    expect([kept.length, kept.at(-1).localId]).toEqual([100, 'id-99']);
  });

  test('keeps sent entries that the 24-hour limit depends on', () => {
    expect(pruneSubmissions(createEntries('sent'), CREATED_MS + DAY_DURATION_MS - 1)).toHaveLength(
      120,
    );
  });

  test.each([
    [DAY_DURATION_MS - 1, 120],
    [DAY_DURATION_MS, 0],
  ])('%d ms later it keeps %d deleted entries', (elapsedMs, expectedCount) => {
    expect(pruneSubmissions(createEntries('deleted'), CREATED_MS + elapsedMs)).toHaveLength(
      expectedCount,
    );
  });

  test.each(['queued', 'failed'])('never drops a %s entry', (status) => {
    expect(
      pruneSubmissions(createEntries(status), CREATED_MS + 999 * DAY_DURATION_MS),
    ).toHaveLength(120);
  });
});
