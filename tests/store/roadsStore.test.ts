import { createStandInServices } from '../../dev/standIns/standInServices';
import {
  awaitWithTimers,
  installFakeTimers,
  launchApp,
  relaunchOffline,
  resumeAfter,
  DAY_DURATION_MS,
} from './harness';

installFakeTimers();

async function loadRoads(app) {
  await awaitWithTimers(app.roads.getState().load());
  return app.roads.getState().status;
}

test('the roads download by themselves, and then load offline', async () => {
  expect(await loadRoads(await relaunchOffline(await launchApp()))).toBe('ready');
});

test('roads that the operator imports later arrive with the next refresh', async () => {
  const services = createStandInServices();
  services.feedTransport.overrides.set('/roads', () => new Response(null, { status: 404 }));
  const app = await launchApp(services);
  expect(await loadRoads(app)).toBe('absent');

  services.feedTransport.overrides.clear();
  await resumeAfter(app, DAY_DURATION_MS);

  expect(app.roads.getState().status).toBe('ready');
});
