import rules from '../../server/internal/sharedrules/testdata/rules.json';
import { fromEpochDay } from '../../src/domain/calendar';
import { getConfidence } from '../../src/domain/confidence';
import { getRiderEvidence } from '../../src/domain/riderEvidence';
import { STATE_NAMES } from '../../src/domain/search/stateNames';
import { XP100 } from './support/fixtures';

const FIRST_DAY = fromEpochDay(0);

test.each([
  [rules.maxHighConfidenceAgeDays, 'high'],
  [rules.maxHighConfidenceAgeDays + 1, 'medium'],
  [rules.maxMediumConfidenceAgeDays, 'medium'],
  [rules.maxMediumConfidenceAgeDays + 1, 'low'],
])('as on the server, a listing of age %d has %s confidence', (ageDays, expected) => {
  expect(getConfidence(FIRST_DAY, fromEpochDay(ageDays))).toBe(expected);
});

test.each([
  ['riderConfirmedAt', rules.maxRiderConfirmationAgeDays],
  ['riderUnavailableAt', rules.maxRiderUnavailabilityAgeDays],
])('%s expires when it does on the server', (field, maxAgeDays) => {
  const product = { ...XP100, [field]: FIRST_DAY };

  expect(getRiderEvidence(product, fromEpochDay(maxAgeDays))?.ageDays).toBe(maxAgeDays);
  expect(getRiderEvidence(product, fromEpochDay(maxAgeDays + 1))).toBeNull();
});

test("the official state names are the server's", () => {
  expect(STATE_NAMES.map(([officialName]) => officialName)).toEqual(rules.stateNames);
});
