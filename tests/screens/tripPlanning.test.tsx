import * as planner from '../../src/domain/trip/planTrip';
import { planTrip } from '../support/tripFixture';
import { expectText, openTab, press } from '../support/userActions';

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
