import {
  DAY_DURATION_MS,
  STATIONS,
  advanceTime,
  awaitWithTimers,
  installFakeTimers,
  launchApp,
  loseResponses,
  relaunchApp,
} from './harness';

installFakeTimers();

const UNDO_DURATION_MS = 6_000;
const HEBBAL = STATIONS[2];
const [SPEED_100, E85] = HEBBAL.products;

const submitAnswer = (app, kind, product = SPEED_100) =>
  app.outbox.getState().submitAnswer({ station: HEBBAL, product, kind });

async function submitAnswerAndWait(app, kind, product = SPEED_100) {
  const result = await submitAnswer(app, kind, product);
  await advanceTime(UNDO_DURATION_MS + 100);
  return result;
}

const listStoredReasons = (app) =>
  [...app.server.submissions.values()].map(({ reason }) => reason ?? 'confirmation');

test('"It was out" sends a report on the product', async () => {
  const app = await launchApp();
  await submitAnswerAndWait(app, 'unavailable');
  expect([...app.server.submissions.values()]).toEqual([
    {
      localId: expect.any(String),
      stationId: 'bpcl-900003',
      reason: 'grade_not_available',
      grade: 'E0',
      productName: 'Speed 100',
      note: null,
      createdAt: '2027-01-10T06:30:00.100Z',
    },
  ]);
});

test.each(['available', 'unavailable'])('an undone answer of %s is never sent', async (kind) => {
  const app = await launchApp();
  const { localId } = await submitAnswer(app, kind);
  await advanceTime(UNDO_DURATION_MS - 1);
  const { outcome } = await app.outbox.getState().deleteSubmission(localId);
  await advanceTime(DAY_DURATION_MS);
  expect([outcome, listStoredReasons(app)]).toEqual(['deleted', []]);
});

test('a successful request does not shorten the time for Undo', async () => {
  const app = await launchApp();
  await submitAnswer(app, 'unavailable');
  await awaitWithTimers(app.feed.getState().refresh());
  expect(listStoredReasons(app)).toEqual([]);
});

test('leaving the app sends an answer at once', async () => {
  const app = await launchApp();
  await submitAnswer(app, 'unavailable');
  app.services.lifecycle.set(false);
  await advanceTime();
  expect(listStoredReasons(app)).toEqual(['grade_not_available']);
});

test('an answer survives process termination during the time for Undo', async () => {
  const firstRun = await launchApp();
  await submitAnswer(firstRun, 'available');
  const app = await relaunchApp(firstRun);
  await advanceTime(UNDO_DURATION_MS);
  expect(listStoredReasons(app)).toEqual(['confirmation']);
});

test('a double tap stores one answer', async () => {
  const app = await launchApp();
  const results = await Promise.all([
    submitAnswer(app, 'unavailable'),
    submitAnswer(app, 'unavailable'),
  ]);
  expect(results.map(({ outcome }) => outcome)).toEqual(['sending', 'limited']);
});

test('the opposite answer, within the time for Undo, is the only one sent', async () => {
  const app = await launchApp();
  await submitAnswer(app, 'available');
  await submitAnswerAndWait(app, 'unavailable');
  expect(listStoredReasons(app)).toEqual(['grade_not_available']);
});

test('every change of answer during a day is sent', async () => {
  const app = await launchApp();
  for (const kind of ['unavailable', 'available', 'unavailable'])
    await submitAnswerAndWait(app, kind);
  expect(listStoredReasons(app)).toEqual([
    'grade_not_available',
    'confirmation',
    'grade_not_available',
  ]);
});

test('two products of one station can both be out', async () => {
  const app = await launchApp();
  await submitAnswerAndWait(app, 'unavailable', SPEED_100);
  await submitAnswerAndWait(app, 'unavailable', E85);
  expect(listStoredReasons(app)).toHaveLength(2);
});

test('a confirmation is allowed again after midnight in India', async () => {
  const app = await launchApp();
  await submitAnswerAndWait(app, 'available');
  await advanceTime(DAY_DURATION_MS / 2);
  expect((await submitAnswer(app, 'available')).outcome).toBe('sending');
});

test('repeating a failed answer sends that one', async () => {
  const app = await launchApp();
  app.server.status = 400;
  const { localId } = await submitAnswerAndWait(app, 'available');
  app.server.status = 200;
  await submitAnswerAndWait(app, 'available');
  expect([...app.server.submissions.keys()]).toEqual([localId]);
});

test('repeating an answer deleted after a lost response stores no second row', async () => {
  const app = await launchApp();
  const lossSpy = loseResponses(app.server);
  const { localId } = await submitAnswerAndWait(app, 'unavailable');
  await app.outbox.getState().deleteSubmission(localId);
  lossSpy.mockRestore();
  await submitAnswerAndWait(app, 'unavailable');
  expect([listStoredReasons(app), app.outbox.getState().submissions[0].status]).toEqual([
    ['grade_not_available'],
    'sent',
  ]);
});
