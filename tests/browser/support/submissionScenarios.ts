import { expect } from '@playwright/test';

import type { ScenarioContext } from './scenarioContext';

const STATION_URL = '/station/iocl-900001';

/** The screens and states of riders' answers and finds, and of a failing service. */
export const SUBMISSION_SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  async answers({ page, t, launch, press, getButton, expectText, capture }) {
    await launch();
    await page.goto(STATION_URL);
    await press(t('evidence.answer.unavailable'));
    await getButton(t('evidence.goThere')).scrollIntoViewIfNeeded();
    await capture('answer-out');
    await expect(getButton(t('evidence.undo.action'))).toBeHidden();
    await page.route('**/confirmations', (route) => route.fulfill({ status: 400, json: {} }));
    await press(t('evidence.answer.available'));
    await expectText(t('unsent.cause.rejected'));
    await capture('answer-not-sent');
  },

  async finds({ page, t, launch, press, getButton, openTab, search, expectText, capture }) {
    await launch();
    await openTab(t('tabs.settings'));
    await press(t('find.entry'));
    await expect(getButton(/MB/)).toBeVisible();
    await capture('find-picker');
    await search('zzzz');
    await expectText(t('find.noMatch'));
    await capture('find-picker-empty');
    await search('Gulmohar Service');
    await press(/Gulmohar Service Station/);
    await page.getByRole('radio', { name: /^E85/ }).click();
    await capture('find');
  },

  async 'E20 removal'({ page, t, launch, press, openTab, search, expectText, capture }) {
    await launch();
    await page.getByRole('checkbox', { name: 'E20' }).click();
    await press(/MB/);
    await expectText(t('e20.outcome.updated'));
    await press(t('stations.showList'));
    await search('Hassan');
    await press(/₹/);
    await press(t('saved.add'));
    await expectText(t('saved.added'));
    const stationUrl = page.url();
    await page.goto('/e20-data');
    await press(t('e20.remove'));
    await capture('e20-remove');
    await page.getByRole('dialog').getByRole('button').last().click();
    await expectText(t('e20.removed'));
    await page.goto(stationUrl);
    await expectText(/MB/);
    await capture('station-saved-not-downloaded');
    await press(t('common.back'));
    await openTab(t('tabs.saved'));
    await expectText(t('saved.notDownloaded'));
    await capture('saved-not-downloaded');
  },

  async 'service problem'({ page, t, press, openTab, expectText, capture, updateSettings }) {
    await page.route('**/stations', (route) => route.fulfill({ status: 503, json: {} }));
    await page.goto('/');
    await press(t('welcome.action'));
    await expectText(t('feed.serviceDown'));
    await capture('service-problem');
    await page.unroute('**/stations');
    await page.reload();
    await expectText(t('nearMe.action'));
    await updateSettings({ feedBehaviour: 'error' });
    await openTab(t('tabs.settings'));
    await press(t('settings.refresh'));
    await expectText(t('feed.showingStored'));
    await openTab(t('tabs.stations'));
    await capture('service-problem-cached');
  },
};
