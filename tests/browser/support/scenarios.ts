import { expect } from '@playwright/test';

import { createFoundLocation, POSITIONS } from '../../../dev/preview/previewSettings';
import { FIXED_OUTLETS } from '../../../dev/sample/fixedOutlets';
import type { ScenarioContext } from './scenarioContext';
import { SEARCH_SCENARIOS } from './searchScenarios';
import { STATION_SCENARIOS } from './stationScenarios';
import { SUBMISSION_SCENARIOS } from './submissionScenarios';
import { TRIP_SCENARIOS } from './tripScenarios';

const STATION_NAME = 'Gulmohar Service Station';

/** Walks through every screen and state, for the screenshots and the accessibility checks. */
export const SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  ...SEARCH_SCENARIOS,
  ...STATION_SCENARIOS,
  ...SUBMISSION_SCENARIOS,
  ...TRIP_SCENARIOS,

  async 'first launch'({ page, t, press, expectText, capture, updateSettings }) {
    await page.route('**/stations', () => undefined);
    await page.goto('/');
    await expectText(t('welcome.title'));
    await capture('welcome');
    await press(t('welcome.action'));
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('loading');
    await updateSettings({ isOnline: false });
    await page.reload();
    await expectText(t('feed.unavailable'));
    await capture('no-data');
  },

  async map({ t, launch, press, search, expectText, capture, updateSettings }) {
    await launch();
    await capture('map');
    await press(t('nearMe.action'));
    await expectText(STATION_NAME);
    await capture('near-me');
    await updateSettings({ location: createFoundLocation(POSITIONS.Leh, true) });
    await press(t('nearMe.action'));
    await expectText(t('nearMe.noneWithin', { radius: 200 }));
    await capture('near-me-none-within-radius');
    await updateSettings({ location: { status: 'blocked' } });
    await search('zzz');
    await expectText(t('stations.empty'));
    await capture('map-empty');
    await press(t('nearMe.action'));
    await expectText(t('nearMe.locationOff'));
    await capture('near-me-location-off');
  },

  async list({ t, launch, press, search, expectText, capture, updateSettings }) {
    await launch();
    await press(t('nearMe.action'));
    await expectText(STATION_NAME);
    await press(t('stations.showList'));
    await capture('list');
    await search('zzz');
    await expectText(t('stations.empty'));
    await capture('list-empty');
    await search('Hassan');
    await press(/Hassan, Karnataka/);
    await updateSettings({ isOnline: false });
    await capture('list-near-town-offline');
  },

  async filter({ page, t, launch, press, expectText, capture, openTab, updateSettings }) {
    await launch();
    await press(t('filter.title'));
    await capture('filter');
    await page.getByRole('dialog').getByRole('checkbox', { name: /^E20/ }).click();
    await page.getByRole('dialog').getByRole('button').last().click();
    await expectText(t('e20.promptTitle'));
    await capture('e20-offer');
    await updateSettings({ feedBehaviour: 'error' });
    await press(/MB/);
    await expectText(t('e20.failure.server'));
    await capture('e20-failed');
    await updateSettings({ feedBehaviour: 'normal' });
    await page.route('**/stations/e20', () => undefined, { times: 1 });
    await press(t('common.retry'));
    await expectText(t('common.cancel'));
    await capture('e20-downloading');
    await press(t('common.cancel'));
    await press(/MB/);
    await expectText(t('e20.outcome.updated'));
    await capture('e20-map');
    await openTab(t('tabs.settings'));
    await press(t('e20.title'));
    await capture('e20-data');
  },

  async detail({ page, t, launch, press, openStation, expectText, capture, updateSettings }) {
    await launch();
    await press(t('nearMe.action'));
    await openStation(STATION_NAME);
    await capture('detail');
    await press(t('evidence.answer.available'));
    await expectText(t('evidence.unverified'));
    await capture('detail-confirmed');
    await press(t('confidence.explain'));
    await capture('confidence');
    await page.goto('/station/bpcl-0000900003');
    await updateSettings({ isLinkingAvailable: false });
    await press(t('station.directions'));
    await capture('detail-no-phone-no-maps');
    await page.goto('/station/iocl-0');
    await expectText(t('e20.notOnPhone'));
    await capture('station-not-downloaded');
    await press(/MB/);
    await expectText(t('station.gone'));
    await capture('station-gone');
    await page.goto('/nowhere');
    await expectText(t('notFound.title'));
    await capture('not-found');
  },

  async reports(context) {
    const { page, t, launch, press, openStation, submitReport, capture, updateSettings } = context;
    await launch();
    await openStation(STATION_NAME);
    await submitReport(t('report.reason.wrong_price'), 'The board showed ₹169 this morning.');
    await page.route('**/reports', (route) => route.fulfill({ status: 400, json: {} }));
    await submitReport(t('report.reason.other'));
    await press(t('report.title'));
    await page.getByRole('radio', { name: t('report.reason.grade_not_available') }).click();
    await page.getByRole('checkbox', { name: 'XP100' }).last().click();
    await page.getByRole('textbox').fill('Dry since Tuesday, says the attendant.');
    await expect(page.getByRole('alert')).toBeHidden();
    await capture('report');
    await press(t('common.back'));
    await capture('report-discard');
    await press(t('report.keepEditing'));
    await updateSettings({ isOnline: false });
    await press(t('report.submit'));
    await context.expectText(t('report.outcome.queuedOffline'));
    await capture('report-queued');
    await page.goto('/my-reports');
    await context.expectText(t('myReports.status.queued'));
    await capture('my-reports');
  },

  async saved({ page, t, launch, press, openTab, expectText, capture, feedServer }) {
    await launch();
    await openTab(t('tabs.saved'));
    await capture('saved-empty');
    for (const stationId of ['iocl-900001', 'bpcl-0000900004', 'hpcl-900002']) {
      await page.goto(`/station/${stationId}`);
      await press(t('saved.add'));
      await expectText(t('saved.added'));
    }
    const products = [{ name: 'Petrol', priceInr: 110.93 }];
    await feedServer.importOutlets([{ ...FIXED_OUTLETS[1], products, ageDays: 0 }]);
    await page.goto('/saved');
    await expectText(t('saved.fuelRemoved', { fuels: 'Power 100' }));
    await capture('saved');
  },

  async error({ page, t, launch, openTab, expectText, capture }) {
    await launch();
    await page.evaluate(() => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
        get() {
          throw new RangeError('simulated rendering failure');
        },
      });
    });
    await openTab(t('tabs.settings'));
    await expectText(t('error.title'));
    await capture('error');
  },

  async settings({ t, launch, press, openTab, capture }) {
    await launch();
    await openTab(t('tabs.settings'));
    await capture('settings');
    await press(t('settings.languageOption.system'));
    await capture('language');
    await press(t('common.close'));
    const pages = {
      'my-reports-empty': t('myReports.title'),
      'fuel-guide': t('guide.title'),
      caveats: t('caveats.title'),
      privacy: t('privacy.title'),
      notices: t('notices.title'),
    };
    for (const [name, title] of Object.entries(pages)) {
      await press(title);
      await capture(name);
      await press(t('common.back'));
    }
  },
};
