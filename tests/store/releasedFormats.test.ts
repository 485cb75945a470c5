/**
 * `release1.json` holds every key and file as the first release wrote them, from invented data.
 * Never edit or regenerate it: when a test here fails, the changed format needs a migration.
 */
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createStandInServices } from '../../dev/standIns/standInServices';
import { getRangeKm } from '../../src/domain/vehicle/vehicle';
import release1 from '../fixtures/storage/release1.json';
import {
  KAVERI,
  STATIONS,
  advanceTime,
  awaitWithTimers,
  installFakeTimers,
  launchApp,
  listRequests,
  setConnected,
} from './harness';

installFakeTimers();

function launchOffline(asyncStorage: Record<string, string> = release1.asyncStorage) {
  jest.setSystemTime(new Date('2027-01-10T08:00:00Z'));
  const services = createStandInServices({
    storage: createMemoryStorage(new Map(Object.entries(asyncStorage))),
    files: createMemoryFiles(new Map(Object.entries(release1.files))),
  });
  services.network.set(false);
  return launchApp(services);
}

/** Makes the app write each key that the user edits, with its content unchanged. */
async function rewriteUserValues(app) {
  app.preferences.getState().setAppearance('dark');
  app.filter.getState().setGrades(['XP100', 'E85']);
  await (await app.saved.getState().remove(KAVERI.id)).undo?.();
  await app.outbox.getState().retrySubmission('00000000-0000-4000-8000-000000000009');
  await advanceTime();
}

describe('storage of the first release', () => {
  test('keeps the preferences', async () => {
    expect((await launchOffline()).preferences.getState()).toMatchObject({
      caveatsAcknowledged: true,
      appearance: 'dark',
      language: 'hi',
      lastViewport: { lat: 13, lng: 77.6, zoom: 10 },
    });
  });

  test('keeps the range', async () => {
    expect(getRangeKm((await launchOffline()).preferences.getState().vehicle)).toBe(180);
  });

  test('keeps the filter', async () => {
    expect((await launchOffline()).filter.getState()).toMatchObject({
      grades: ['XP100', 'E85'],
      hideLow: true,
    });
  });

  test('keeps the saved stations', async () => {
    const locality = { city: 'Bengaluru', state: 'Karnataka' };
    expect((await launchOffline()).saved.getState().stations).toMatchObject([
      {
        id: 'iocl-900001',
        name: 'Kaveri Fuels',
        brand: 'IndianOil',
        ...locality,
        products: [{ grade: 'E0', productName: 'XP100' }],
      },
      {
        id: 'bpcl-900003',
        name: 'Hebbal Auto Centre',
        brand: 'Bharat Petroleum',
        ...locality,
        products: [
          { grade: 'E0', productName: 'Speed 100' },
          { grade: 'E85', productName: 'E85' },
        ],
      },
      { id: 'shell-900014', name: 'Ulsoor Lake Fuels', brand: 'Shell', ...locality, products: [] },
    ]);
  });

  test('gives a saved station its address once its data is read', async () => {
    const app = await launchOffline();
    await awaitWithTimers(app.e20.getState().load());
    const addresses = app.saved.getState().stations.map(({ contact }) => contact.address);
    expect(addresses).toEqual(['1 Main Road', '3 Main Road', '14 Main Road']);
  });

  test('keeps the retry delay of a queued submission', async () => {
    const { delay } = (await launchOffline()).outbox.getState().submissions[1];
    expect(delay).toEqual({ startMs: Date.parse('2027-01-10T07:40:03.200Z'), durationMs: 60_000 });
  });

  test('keeps the queued, failed and sent submissions', async () => {
    const rows = (await launchOffline()).outbox
      .getState()
      .submissions.map((entry) => [
        entry.stationName,
        entry.status,
        entry.attempts,
        entry.reason ?? entry.kind,
        entry.grade,
        entry.note,
      ]);
    expect(rows).toEqual([
      ['Deccan Filling Station', 'queued', 0, 'confirmation', 'E0', undefined],
      ['Penna Highway Fuels', 'queued', 1, 'grade_not_available', 'E0', null],
      ['Hebbal Auto Centre', 'failed', 5, 'confirmation', 'E85', undefined],
      ['Chamundi Petroleum', 'failed', 1, 'closed_permanently', null, 'बंद है 🚫'],
      ['Lalbagh Service Station', 'sent', 1, 'confirmation', 'E0', undefined],
      ['Kaveri Fuels', 'sent', 1, 'wrong_price', 'E0', 'Now ₹170'],
    ]);
  });

  test('sends the queued submissions under their original IDs', async () => {
    const app = await launchOffline();
    await setConnected(app, true);
    expect([...app.server.submissions.values()]).toEqual([
      {
        localId: '00000000-0000-4000-8000-000000000008',
        stationId: 'iocl-900005',
        reason: 'grade_not_available',
        grade: 'E0',
        note: null,
        createdAt: '2027-01-10T07:40:03.200Z',
      },
      {
        localId: '00000000-0000-4000-8000-000000000009',
        stationId: 'hpcl-900006',
        grade: 'E0',
        createdAt: '2027-01-10T07:40:04.300Z',
      },
    ]);
  });

  test('keeps the main feed', async () => {
    expect((await launchOffline()).feed.getState()).toMatchObject({
      meta: { version: 'v1', generatedAt: '2027-01-10T00:00:00Z', stationCount: 13 },
      stations: STATIONS.slice(0, 13),
      droppedCount: 0,
    });
  });

  test("keeps the main feed's ETag", async () => {
    const app = await launchOffline();
    await setConnected(app, true);
    expect(listRequests(app.services, '/stations')[0].headers['if-none-match']).toBe('W/"v1"');
  });

  test('keeps the E20 stations', async () => {
    const app = await launchOffline();
    await awaitWithTimers(app.e20.getState().load());
    const { index } = app.stationIndex.getState();
    const expected = STATIONS.slice(13);
    expect(expected.map(({ id }) => index.getStation(id))).toEqual(expected);
  });

  test('keeps the places', async () => {
    const app = await launchOffline();
    await awaitWithTimers(app.places.getState().load());
    expect(app.places.getState().value.search('Hassan', 1)).toMatchObject([
      { name: 'Hassan', state: 'Karnataka', lat: 13.009, lng: 76.1 },
    ]);
  });

  test.each(['preferences', 'filter', 'saved', 'outbox'])(
    'has its key %s rewritten in the same format, or under a higher formatVersion',
    async (key) => {
      const app = await launchOffline();
      const writeSpy = jest.spyOn(app.services.storage, 'setItem');
      await rewriteUserValues(app);
      const [, text] = writeSpy.mock.calls.findLast(([writtenKey]) => writtenKey === key);
      const [written, released] = [JSON.parse(text), JSON.parse(release1.asyncStorage[key])];
      if (written.formatVersion === released.formatVersion) expect(written).toEqual(released);
      else expect(written.formatVersion).toBeGreaterThan(released.formatVersion);
    },
  );
});

test('no key or file of a newer release is overwritten, deleted or added to', async () => {
  const newerStorage = Object.fromEntries(
    Object.entries(release1.asyncStorage).map(([key, text]) => [
      key,
      text.replace(/^\{"formatVersion":1,/, '{"formatVersion":1000,'),
    ]),
  );
  const app = await launchOffline(newerStorage);
  await setConnected(app, true);
  await rewriteUserValues(app);
  await app.saved.getState().save(KAVERI);
  await app.outbox
    .getState()
    .submitReport({ station: KAVERI, reason: 'other', product: null, note: null });
  await awaitWithTimers(app.e20.getState().download());
  await awaitWithTimers(app.e20.getState().remove());
  const listEntries = (entries, prefix) => [...entries].filter(([name]) => prefix.test(name));
  const releasedName = /^(preferences|filter|saved|outbox|stations|e20|places)\b/;
  expect(Object.fromEntries(listEntries(app.services.storage.entries, releasedName))).toEqual(
    newerStorage,
  );
  expect(Object.fromEntries(listEntries(app.services.files.entries, releasedName))).toEqual(
    release1.files,
  );
});
