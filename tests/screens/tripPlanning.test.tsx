import * as planner from '../../src/domain/trip/planTrip';
import { advanceTime } from '../support/renderApp';
import { planTrip } from '../support/tripFixture';
import { expectText, navigateTo, openTab, press, submitReport } from '../support/userActions';

test.each(['Map', /Pumps near the route/])('opening %s reuses the plan', async (buttonName) => {
  await planTrip('Bengaluru', 'Hyderabad', { vehicle: { tankLitres: 16 } });
  const planSpy = jest.spyOn(planner, 'planTrip');

  await press(buttonName);
  await press('Back');

  expect(planSpy).not.toHaveBeenCalled();
  expectText('Ethanol-free all the way');
});

test('changes to the vehicle are planned once, when the Trip tab is focused again', async () => {
  await planTrip('Bengaluru', 'Hyderabad', { vehicle: { tankLitres: 16 } });
  const planSpy = jest.spyOn(planner, 'planTrip');
  await openTab('Settings');
  await press(/My vehicle/);
  await press('Increase tank size');
  await press('Increase tank size');
  await press('Back');

  await openTab('Trip');

  expect(planSpy).toHaveBeenCalledTimes(1);
  expectText(/^1 stop/);
});

describe('a write to the outbox', () => {
  /** Plans a trip, then opens the detail of the station with `stationId`. */
  async function openStationDuringTrip(stationId: string) {
    const services = await planTrip('Bengaluru', 'Hyderabad', { vehicle: { tankLitres: 16 } });
    await navigateTo(`/station/${stationId}`);
    return { ...services, planSpy: jest.spyOn(planner, 'planTrip') };
  }

  test('plans once for an answer, and not again when that is sent', async () => {
    const { planSpy, feedTransport } = await openStationDuringTrip('iocl-900001');

    await press(/^It was out/);
    await press('Back');
    await advanceTime(60_000);

    expect(feedTransport.submissions.size).toBe(1);
    expect(planSpy).toHaveBeenCalledTimes(1);
  });

  test('plans again when the server rejects the answer', async () => {
    const { planSpy, feedTransport } = await openStationDuringTrip('iocl-900001');
    feedTransport.overrides.set('/reports', () => new Response(null, { status: 400 }));

    await press(/^It was out/);
    await press('Back');
    await advanceTime(60_000);

    expect(planSpy).toHaveBeenCalledTimes(2);
  });

  test('does not plan for a report that is no answer', async () => {
    const { planSpy } = await openStationDuringTrip('iocl-900001');

    await submitReport('Wrong location');
    await press('Back');

    expect(planSpy).not.toHaveBeenCalled();
  });

  test('does not plan for an answer on another fuel', async () => {
    const { planSpy } = await openStationDuringTrip('bpcl-900003');

    await press(/^It was out: E85/);
    await press('Back');

    expect(planSpy).not.toHaveBeenCalled();
  });
});
