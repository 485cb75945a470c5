import type { ScenarioContext } from './scenarioContext';

export const SEARCH_SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  async search({ page, t, launch, press, search, expectText, capture }) {
    await launch();
    await search('indira');
    await expectText('Indira Nagar');
    await capture('search-suggestions');
    await press(/^Indiranagar, /);
    await capture('search-place');
    await search('hsr layout');
    await page.keyboard.press('Enter');
    await press(t('stations.showList'));
    await expectText(t('search.nearestTo', { place: 'HSR Layout' }));
    await capture('search-place-list');
    await press(t('stations.showMap'));
    await press(t('search.clear'));
    await expectText(t('search.recent'));
    await capture('search-recent');
  },

  async 'map area'({ t, launch, press, search, panMap, expectText, capture }) {
    await launch();
    await search('bangalore');
    await press(/^Bengaluru, /);
    await press(t('search.clear'));
    await press(t('search.clearRecentLabel'));
    await expectText(t('search.cleared'));
    await panMap();
    await expectText(t('search.listArea'));
    await capture('map-panned');
    await press(t('search.listArea'));
    await expectText(t('search.inArea'));
    await capture('list-map-area');
  },

  async 'places failure'({ page, t, launch, press, search, expectText, capture }) {
    await page.route('**/places', (route) => route.abort());
    await launch();
    await search('Hassan');
    await expectText(t('search.placesOffline'));
    await capture('search-places-offline');
    await page.unroute('**/places');
    await page.route('**/places', () => undefined);
    await press(t('common.retry'));
    await expectText(t('search.placesLoading'));
    await capture('search-places-loading');
  },
};
