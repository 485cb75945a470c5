import { getHoursStatus, toMinuteOfDay } from '../../src/domain/openingHours';

test.each([
  ['06:00', '22:00', '05:59', 'closed'],
  ['06:00', '22:00', '06:00', 'open'],
  ['06:00', '22:00', '20:59', 'open'],
  ['06:00', '22:00', '21:00', 'closing'],
  ['06:00', '22:00', '22:00', 'closed'],
  ['06:00', '00:00', '23:30', 'closing'],
  ['06:00', '00:00', '00:00', 'closed'],
  ['05:00', '00:30', '23:45', 'closing'],
  ['05:00', '02:00', '00:30', 'open'],
  ['05:00', '02:00', '03:00', 'closed'],
  ['00:00', '00:00', '23:45', 'allDay'],
])('hours from %s to %s are, at %s, %s', (opensAt, closesAt, time, expectedStatus) => {
  expect(getHoursStatus({ opensAt, closesAt }, toMinuteOfDay(time))).toBe(expectedStatus);
});
