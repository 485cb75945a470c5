import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import { loseResponses } from '../store/harness';
import {
  advanceTime,
  createServices,
  launchApp,
  launchOnKaveri,
  omitStation,
  publishStations,
  relaunchApp,
  resumeAfterDays,
  setConnected,
} from '../support/renderApp';
import {
  chooseOption,
  chooseWaypoint,
  closeSheet,
  enterNote,
  expectNoText,
  expectText,
  getButton,
  installBackButton,
  navigateTo,
  openMyReports,
  openSheet,
  openTab,
  press,
  pressElement,
  pressToastAction,
  submitReport,
  toggleCheckbox,
} from '../support/userActions';

const MINUTE_MS = 60_000;

const getNoteField = () => screen.getByLabelText('Note (optional)');

async function launchOnForm() {
  const services = await launchOnKaveri();
  await press('Report a problem');
  return services;
}

describe('the form', () => {
  test('says that the report is saved for later while the server is unreachable', async () => {
    const services = await launchOnKaveri();
    services.feedTransport.status = 'noConnection';
    await relaunchApp(services, '/station/iocl-900001');
    await submitReport('Wrong price');

    expectText('Saved, will send when online');
  });

  test('says thanks for a report that is sent while the feed fails', async () => {
    const services = await launchOnKaveri();
    services.feedTransport.overrides.set('/stations', () => new Response(null, { status: 500 }));
    await relaunchApp(services, '/station/iocl-900001');
    await submitReport('Wrong price');

    expectText('Thanks');
  });

  test('says that a report is delayed by the service when the server answers 503', async () => {
    (await launchOnKaveri()).feedTransport.status = 503;
    await submitReport('Wrong price');

    expectText('Saved. Our service can’t take it just now, so it will be sent later.');
  });

  test('does not call a queued report reported', async () => {
    await setConnected(await launchOnKaveri(), false);
    await submitReport('Wrong price');

    await press('Report a problem');

    expect(screen.getByRole('radio', { disabled: true })).toHaveTextContent(
      'Wrong priceWaiting to be sent',
    );
  });

  test('offers five reasons', async () => {
    await launchOnForm();

    expect(screen.getAllByRole('radio')).toHaveLength(5);
  });

  test('states the limit', async () => {
    await launchOnForm();

    expectText('You can report each problem at a station once in 24 hours.');
  });

  test('needs a reason', async () => {
    await launchOnForm();

    expect(getButton('Submit')).toBeDisabled();
  });

  test('sends the reason, product and note, and returns to the detail with thanks', async () => {
    const { feedTransport } = await launchOnForm();
    await chooseOption('Grade not available');
    await toggleCheckbox('XP100');
    await enterNote(' टंकी खाली है ⛽ ');

    await press('Submit');

    expectText('Thanks');
    expectText('Availability is not guaranteed. Confirm at the pump.');
    expect([...feedTransport.submissions.values()]).toEqual([
      {
        localId: expect.any(String),
        stationId: 'iocl-900001',
        reason: 'grade_not_available',
        grade: 'E0',
        productName: 'XP100',
        note: 'टंकी खाली है ⛽',
        createdAt: expect.stringMatching(/^2027-01-10T06:30/),
      },
    ]);
  });

  test('disables a reported reason, and says why before anything is typed', async () => {
    await launchOnKaveri();
    await submitReport('Wrong price');

    await press('Report a problem');
    expectText('Already reported in the last 24 hours');
    expect(screen.getByRole('radio', { disabled: true })).toHaveTextContent(/^Wrong price/);
  });

  test('enables a reported reason again after 24 hours', async () => {
    const services = await launchOnKaveri();
    await submitReport('Wrong price');

    await resumeAfterDays(services, 1);
    await press('Report a problem');
    expect(screen.getByRole('radio', { name: 'Wrong price' })).toBeEnabled();
  });

  test('accepts 300 code points', async () => {
    await launchOnForm();
    await chooseOption('Other');

    await enterNote('🛵'.repeat(300));
    expectText('300/300');
    expect(getButton('Submit')).toBeEnabled();
  });

  test('refuses 301 code points without cutting the note', async () => {
    await launchOnForm();
    await chooseOption('Other');

    await enterNote('🛵'.repeat(301));
    expectText('Remove 1 character to send');
    expect(getButton('Submit')).toBeDisabled();
    expect(getNoteField()).toHaveDisplayValue('🛵'.repeat(301));
  });

  test('asks before leaving with a note, and "Keep editing" keeps it', async () => {
    await launchOnForm();
    await enterNote('Pump is dry');

    await openSheet('Back');
    expectText('Discard this report?');
    await closeSheet(() => press('Keep editing'));

    expect(getNoteField()).toHaveDisplayValue('Pump is dry');
  });

  test('asks on Android’s back button too', async () => {
    const pressBackButton = installBackButton();
    await launchOnForm();
    await enterNote('Pump is dry');

    await pressBackButton();

    expectText('Discard this report?');
  });

  test('"Discard" returns to the detail and sends nothing', async () => {
    const { feedTransport } = await launchOnForm();
    await enterNote('Pump is dry');
    await openSheet('Back');

    await closeSheet(() => press('Discard'));

    expectText('Availability is not guaranteed. Confirm at the pump.');
    expectNoText('Discard this report?');
    expect(feedTransport.submissions.size).toBe(0);
  });

  test('keeps the note when storage fails, and submits once it works', async () => {
    const { storage, feedTransport } = await launchOnForm();
    await chooseOption('Other');
    await enterNote('Pump is dry');
    storage.failWrites = true;

    await press('Submit');
    expectText('Couldn’t save this. Free some space on your phone and try again.');
    expect(getNoteField()).toHaveDisplayValue('Pump is dry');

    storage.failWrites = false;
    await press('Submit');
    expect(feedTransport.submissions.size).toBe(1);
  });

  test('keeps the note when an update removes the station', async () => {
    const services = await launchOnForm();
    await enterNote('Pump is dry');

    await publishStations(services, omitStation('Kaveri Fuels'));

    expect(getNoteField()).toHaveDisplayValue('Pump is dry');
  });
});

describe('a failed report', () => {
  async function launchWithFailedReport() {
    const { feedTransport } = await launchOnKaveri();
    feedTransport.status = 400;
    await submitReport('Wrong price');
    feedTransport.status = 200;
    return feedTransport;
  }

  test('is announced', async () => {
    await launchWithFailedReport();

    expectText('Your report on Kaveri Fuels was not sent');
  });

  test.each([
    ['station', async () => {}],
    ['form', () => press('Report a problem')],
  ])('is "Not sent" on the %s, with the reason, and Retry sends it', async (_, openScreen) => {
    const feedTransport = await launchWithFailedReport();
    await openScreen();
    expectText('Not sent: Wrong price');
    expectText('The server didn’t accept it.');
    expectNoText(/Already reported/);

    await press('Retry');

    expectNoText(/^Not sent/);
    expect(feedTransport.submissions.size).toBe(1);
  });
});

describe('a report deleted after its response was lost', () => {
  async function deleteAfterLostResponse() {
    const { feedTransport } = await launchOnKaveri();
    const lossSpy = loseResponses(feedTransport);
    await submitReport('Wrong price');
    await openMyReports();
    await press('Delete');
    lossSpy.mockRestore();
    return feedTransport;
  }

  test('may have been sent', async () => {
    await deleteAfterLostResponse();

    expectText('Removed your report on Kaveri Fuels. It may have been sent already.');
    expectText('No reports yet');
  });

  test('can be sent again from the form, without a second row', async () => {
    const feedTransport = await deleteAfterLostResponse();
    await navigateTo('/report/iocl-900001');
    expectText('May have been sent: Wrong price');

    await press('Send again');

    expectText('Already reported in the last 24 hours');
    expect(feedTransport.submissions.size).toBe(1);
  });
});

describe('My reports', () => {
  async function launchWithTwoQueued() {
    await setConnected(await launchOnKaveri(), false);
    await submitReport('Wrong price');
    await submitReport('Other');
    await openMyReports();
  }

  const listDeleteButtons = () => screen.getAllByRole('button', { name: 'Delete' });

  test('deletes one report on a double tap, and names it', async () => {
    await launchWithTwoQueued();

    await pressElement(listDeleteButtons()[0]);
    await pressElement(listDeleteButtons()[0]);

    expect(listDeleteButtons()).toHaveLength(1);
    expectText('Deleted your report on Kaveri Fuels');
  });

  test('restores a deleted report on Undo', async () => {
    await launchWithTwoQueued();
    await pressElement(listDeleteButtons()[0]);

    await pressToastAction('Undo');

    expect(listDeleteButtons()).toHaveLength(2);
  });

  test('sends a delayed report on "Send now"', async () => {
    const { feedTransport } = await launchOnKaveri();
    feedTransport.status = 503;
    await submitReport('Wrong price');
    await openMyReports();
    expectText('Our service had a problem.');
    feedTransport.status = 200;

    await press('Send now');

    expectText('Sent');
  });

  test('shows the product that the rider picked', async () => {
    await launchOnForm();
    await chooseOption('Wrong price');
    await toggleCheckbox('XP95');
    await press('Submit');

    await openMyReports();

    expectText('Wrong price · XP95 · 10 Jan 2027');
  });

  test('clamps a long note until it is pressed', async () => {
    await launchOnKaveri();
    await submitReport('Other', 'Dry\n'.repeat(70));
    await openMyReports();
    expect(screen.getByText(/^Dry/)).toHaveProp('numberOfLines', 3);

    await pressElement(screen.getByText(/^Dry/));

    expect(screen.getByText(/^Dry/)).not.toHaveProp('numberOfLines');
  });

  test('says how to report when it is empty', async () => {
    await launchApp(createServices(), '/my-reports');

    expectText('If a listing looks wrong, open the station and tap “Report a problem”.');
  });

  test('keeps a queued report across a relaunch', async () => {
    const services = await launchOnKaveri();
    await setConnected(services, false);
    await submitReport('Wrong location', 'Across the road');

    await relaunchApp(services, '/settings');
    await press(/^My reports.*1 queued/);

    expectText('Wrong location · 10 Jan 2027');
    expectText('Across the road');
  });

  test('never sends a deleted report', async () => {
    const services = await launchOnKaveri();
    await setConnected(services, false);
    await submitReport('Wrong price');
    await openMyReports();

    await press('Delete');
    await setConnected(services, true);

    expectText('No reports yet');
    expect(services.feedTransport.submissions.size).toBe(0);
  });

  test('shows a report as failed after five attempts, and Retry sends it', async () => {
    const { feedTransport } = await launchOnKaveri();
    feedTransport.overrides.set('/reports', () => new Response(null, { status: 503 }));
    await submitReport('Wrong price');
    await openMyReports();

    await advanceTime(65 * MINUTE_MS);
    expectText('Queued');
    await advanceTime(2 * MINUTE_MS);
    expectText('Not sent');

    feedTransport.overrides.clear();
    await press('Retry');
    expectText('Sent');
    expectNoText('Delete');
  });
});

test('after Near Me, a trip from the user’s position and a report, no position or device identifier is stored or sent', async () => {
  const position = { lat: 12.86431, lng: 77.43729, isApproximate: false };
  const location = createFakeLocation({ status: 'found', position });
  const { storage, files, feedTransport } = await launchApp(createServices({ location }));

  await press('Near Me');
  await openTab('Trip');
  await press(/Choose a start/);
  await press('Use my location');
  await chooseWaypoint(/Choose a destination/, 'Hyderabad');
  await press('Map');
  await navigateTo('/station/iocl-900001');
  await submitReport('Wrong price');
  await submitReport('Other');
  await press('I got it: XP100');
  await advanceTime(MINUTE_MS);

  const { requests } = feedTransport;
  expect(JSON.stringify([...storage.entries, ...files.entries, ...requests])).not.toMatch(
    /\b12\.8[67]|\b77\.4[34]/,
  );
  expect(JSON.parse(storage.entries.get('preferences')!)).toMatchObject({
    value: { lastViewport: { lat: 12.9, lng: 77.4, zoom: 10 } },
  });
  expect(new Set(requests.map(({ path }) => path))).toEqual(
    new Set(['/stations', '/stations/e20/meta', '/places', '/roads', '/reports', '/confirmations']),
  );
  expect(new Set(requests.flatMap(({ headers }) => Object.keys(headers)))).toEqual(
    new Set(['content-type']),
  );
  expect(new Set(requests.flatMap(({ body }) => Object.keys(body ?? {})))).toEqual(
    new Set(['localId', 'stationId', 'reason', 'grade', 'note', 'createdAt']),
  );
  expect(feedTransport.submissions.size).toBe(3);
});
