import { expect } from '@playwright/test';

import { FIXED_OUTLETS } from '../../../dev/sample/fixedOutlets';
import type { ScenarioContext } from './scenarioContext';

/** The mileage is 25 km/L. */
async function setRange({ page, t, press }: ScenarioContext, rangeKm: number) {
  await press(t('vehicle.title'));
  await page.getByRole('textbox', { name: t('vehicle.tank.label') }).fill(String(rangeKm / 25));
  await press(t('common.back'));
}

async function planTrip(context: ScenarioContext, start: string, destination: string) {
  await context.chooseWaypoint('start', start);
  await context.chooseWaypoint('destination', destination);
}

async function openTripTab({ t, launch, openTab }: ScenarioContext) {
  await launch();
  await openTab(t('tabs.trip'));
}

async function clearTrip({ t, press }: ScenarioContext) {
  await press(t('trip.form.edit'));
  await press(t('trip.form.clear'));
}

async function scrollToEnd({ page, t }: ScenarioContext) {
  await page.getByText(t('trip.roads.credit')).scrollIntoViewIfNeeded();
}

async function addIslandOutlet({ feedServer }: ScenarioContext) {
  const locality = { city: 'Port Blair', state: 'Andaman and Nicobar Islands', pincode: '744101' };
  await feedServer.importOutlets([
    { ...FIXED_OUTLETS[0], ...locality, outletId: '900099', lat: 11.66, lng: 92.73 },
  ]);
  await expect
    .poll(async () => (await fetch(`${feedServer.url}/places`)).text())
    .toContain(locality.city);
}

function openMap({ page, t }: ScenarioContext) {
  return page.getByRole('button', { name: t('trip.map'), exact: true }).click();
}

export const TRIP_SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  async trip(context) {
    const { page, t, press, search, openTab, chooseWaypoint, expectText, capture } = context;
    await openTripTab(context);
    await capture('trip-empty');
    await press(t('trip.choose.start'));
    await capture('trip-place');
    await search('ba');
    await capture('trip-place-results');
    await press(t('common.back'));

    await setRange(context, 350);
    await planTrip(context, 'Mumbai', 'Panaji');
    await expectText(t('trip.verdict.allClear.ethanolFree'));
    await capture('trip');
    await openMap(context);
    await expect(page.getByTestId('map-roads').last()).toHaveAttribute('d', /^M/);
    await capture('trip-map');
    await press(t('common.back'));
    await page
      .getByRole('button', { name: new RegExp(t('trip.stop.others_other', { count: '\\d' })) })
      .first()
      .click();
    await capture('trip-swap');
    await press(t('common.close'));
    await scrollToEnd(context);
    await capture('trip-itinerary');
    await press(t('trip.pumps.title'));
    await capture('trip-pumps');
    await press(t('common.back'));

    await press(t('trip.form.edit'));
    for (const town of ['Pune', 'Kolhapur', 'Belagavi']) await chooseWaypoint('stop', town);
    await capture('trip-form');
    await press(t('trip.saved.add'));
    await openTab(t('tabs.saved'));
    await capture('trip-saved');
  },

  async 'trip with a dry stretch'(context) {
    const { t, press, expectText, capture } = context;
    await openTripTab(context);
    await setRange(context, 150);
    await planTrip(context, 'Bengaluru', 'Hyderabad');
    await expectText(t('trip.verdict.e20Offer'));
    await capture('trip-e20-offer');
    await press(/MB/);
    await expectText(t('e20.outcome.updated'));
    await expectText(/E20.*E\d/);
    await capture('trip-top-up');
    await scrollToEnd(context);
    await capture('trip-top-up-itinerary');
    await clearTrip(context);
    await planTrip(context, 'Manali', 'Leh');
    await expectText(t('trip.verdict.noPumpAdvice'));
    await capture('trip-no-pump');
    await openMap(context);
    await capture('trip-no-pump-map');
  },

  async 'trip without a verdict'(context) {
    const { page, t, press, chooseWaypoint, expectText, capture, updateSettings } = context;
    await addIslandOutlet(context);
    await page.route('**/roads', (route) => route.fulfill({ status: 404, json: {} }));
    await openTripTab(context);
    await planTrip(context, 'Bengaluru', 'Devanahalli');
    await expectText(t('trip.short.title'));
    await capture('trip-short');

    await clearTrip(context);
    await press(t('trip.choose.start'));
    await press(t('trip.useMyLocation'));
    await chooseWaypoint('destination', 'Port Blair');
    await expectText(t('trip.roads.absent.title'));
    await capture('trip-no-road-data');
    for (const [settings, status] of [
      [{ feedBehaviour: 'error' }, 'failed'],
      [{ feedBehaviour: 'normal', isOnline: false }, 'offline'],
    ] as const) {
      await updateSettings(settings);
      await press(t('common.retry'));
      await expectText(t(`trip.roads.${status}.title`));
      await capture(`trip-roads-${status}`);
    }
    await page.unroute('**/roads');
    await updateSettings({ isOnline: true });
    await expectText(t('trip.noRoadDetail'));
    await capture('trip-no-road');

    await updateSettings({ isLocationPermitted: false });
    await page.reload();
    await expectText(t('trip.needsPosition'));
    await capture('trip-needs-position');
  },

  async vehicle({ page, t, launch, press, openTab, capture }) {
    await launch();
    await openTab(t('tabs.settings'));
    await press(t('vehicle.title'));
    await capture('vehicle');
    await page.getByRole('radio', { name: t('vehicle.fuelType.flex') }).click();
    await page.getByRole('textbox', { name: t('vehicle.tank.label') }).fill('450');
    await capture('vehicle-flex-invalid');
    await page.getByRole('textbox', { name: t('vehicle.price.field', { fuel: 'E85' }) }).fill('82');
    await capture('vehicle-cost');
  },
};
