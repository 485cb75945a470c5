import { createFoundLocation, POSITIONS } from '../../../dev/preview/previewSettings';
import { FIXED_OUTLETS } from '../../../dev/sample/fixedOutlets';
import type { ScenarioContext } from './scenarioContext';

/** Sampige Flex Point, which lists only E85 and E20. */
const FLEX_OUTLET = FIXED_OUTLETS[3];

export const STATION_SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  async 'flex fuel'({ page, t, launch, press, expectText, capture, updateSettings }) {
    await launch();
    await updateSettings({ location: createFoundLocation(FLEX_OUTLET) });
    await press(t('nearMe.action'));
    await expectText(t('flexWarning.question'));
    await capture('near-me-flex-question');
    await page.getByRole('button', { name: t('flexWarning.no'), exact: true }).click();
    await page.getByRole('checkbox', { name: t('filter.all') }).click();
    await expectText(t('flexWarning.notForVehicle'));
    await capture('near-me-flex-warning');
  },

  async 'empty view'({ page, t, launch, press, expectText, capture, updateSettings }) {
    await launch();
    await updateSettings({ location: createFoundLocation(POSITIONS.Hyderabad) });
    await press(t('nearMe.action'));
    await page
      .getByRole('button', { name: `${t('nearMe.nearest')} · ` })
      .first()
      .click();
    await press(t('station.showOnMap'));
    await page.getByRole('checkbox', { name: /^E100/ }).click();
    await expectText(t('emptyView.title'));
    await capture('map-empty-view');
  },

  async 'listed hours'({ page, t, launch, press, expectText, capture }) {
    await launch();
    // 23:00 in India, an hour after Tamarind Auto Centre's listed hours end.
    await page.clock.setSystemTime(new Date().setUTCHours(17, 30));
    await page.goto('/station/hpcl-900002');
    await expectText(t('station.footer'));
    await capture('detail-closed');
    await press(t('station.showOnMap'));
    await capture('card-closed');
  },
};
