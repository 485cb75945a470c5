import {
  countNoteCharacters,
  isConfirmedToday,
  isReportLimited,
  normalizeNote,
  pruneSubmissions,
} from '../../src/domain/submission/submission';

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

describe('isReportLimited', () => {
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

describe('isConfirmedToday', () => {
  const confirmation = { ...report, kind: 'confirmation', createdAt: '2027-01-10T18:30:00Z' };

  test('the day is the Indian calendar day', () => {
    expect(isConfirmedToday([confirmation], 'iocl-1', 'E0', '2027-01-11')).toBe(true);
    expect(isConfirmedToday([confirmation], 'iocl-1', 'E0', '2027-01-10')).toBe(false);
  });

  test('another grade is not confirmed', () => {
    expect(isConfirmedToday([confirmation], 'iocl-1', 'E85', '2027-01-11')).toBe(false);
  });

  test('a report is not a confirmation', () => {
    expect(isConfirmedToday([report], 'iocl-1', 'E0', '2027-01-10')).toBe(false);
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

  test.each(['queued', 'failed'])('never drops a %s entry', (status) => {
    expect(
      pruneSubmissions(createEntries(status), CREATED_MS + 999 * DAY_DURATION_MS),
    ).toHaveLength(120);
  });
});
