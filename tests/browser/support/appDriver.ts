import { expect, type Page } from '@playwright/test';

import type { Language } from '../../../src/domain/language';
import { createI18n } from '../../../src/i18n/createI18n';
import { waitUntilSettled } from './settle';

/** Operates the app through its visible labels, in `language`. */
export function createAppDriver(page: Page, language: Language = 'en') {
  const { t } = createI18n(language);

  const getButton = (name: string | RegExp) => page.getByRole('button', { name }).last();
  const press = (name: string | RegExp) => getButton(name).click();
  const expectText = (text: string | RegExp) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const search = (query: string) => page.getByRole('searchbox').last().fill(query);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  /** Opens the app for the first time and waits for the stations. */
  async function launch() {
    await page.goto('/');
    await press(t('welcome.action'));
    await expect(getButton(t('nearMe.action'))).toBeVisible();
  }

  async function openStation(name: string) {
    await press(t('stations.showList'));
    await search(name);
    await press(name);
    await expectText(t('station.footer'));
  }

  /** Drags the map to the right by about a third of its width, once the camera is at rest. */
  async function panMap() {
    // A drag stops a moving camera wherever it is.
    await waitUntilSettled(page);
    const { width, height } = page.viewportSize();
    await page.mouse.move(width * 0.1, height * 0.3);
    await page.mouse.down();
    await page.mouse.move(width * 0.4, height * 0.3, { steps: 4 });
    await page.mouse.up();
  }

  async function submitReport(reason: string, note = '', productName?: string) {
    await press(t('report.title'));
    await page.getByRole('radio', { name: reason }).click();
    if (productName) await page.getByRole('checkbox', { name: productName }).last().click();
    await page.getByRole('textbox', { name: t('report.noteTitle') }).fill(note);
    await press(t('report.submit'));
    await expectText(t('station.footer'));
  }

  async function chooseWaypoint(role: 'start' | 'stop' | 'destination', town: string) {
    await press(t(`trip.choose.${role}`));
    await search(town);
    await page
      .getByRole('button', { name: new RegExp(`^${town}, `) })
      .first()
      .click();
  }

  return {
    t,
    getButton,
    press,
    expectText,
    search,
    openTab,
    launch,
    openStation,
    panMap,
    submitReport,
    chooseWaypoint,
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
