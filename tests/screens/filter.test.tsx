import { screen } from '@testing-library/react-native';

import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import {
  changeStation,
  createServices,
  launchApp,
  omitStation,
  relaunchApp,
} from '../support/renderApp';
import {
  closeSheet,
  expectNoText,
  expectText,
  getButton,
  getCheckbox,
  installBackButton,
  listStationNames,
  openSheet,
  press,
  pressElement,
  search,
  toggleCheckbox,
} from '../support/userActions';

async function launchOnList(services = createServices()) {
  await launchApp(services);
  await press('Show list');
  return services;
}

/** Kaveri Fuels with fresh petrol and an XP100 listing that is 45 days old. */
function createServicesWithOldListing() {
  const stations = changeStation('Kaveri Fuels', ({ products: [xp100, ...others] }) => ({
    products: [{ ...xp100, lastVerifiedAt: '2026-11-26' }, ...others],
  }));
  return createServices({ feedTransport: createMemoryFeed({ stations }) });
}

const toggleHideLow = () =>
  pressElement(screen.getByRole('switch', { name: 'Hide low confidence' }));

describe('chips', () => {
  test('a second chip adds its stations, and clearing both returns to All', async () => {
    await launchOnList();

    await toggleCheckbox('Power 100');
    await toggleCheckbox('E85 · flex-fuel vehicles only');
    expectText('5 stations · by name');
    expect(getCheckbox('All')).not.toBeChecked();

    await toggleCheckbox('Power 100');
    await toggleCheckbox(/^E85/);
    expectText('13 stations · by name');
    expect(getCheckbox('All')).toBeChecked();
  });

  test('the E0 chip matches every ethanol-free product', async () => {
    await launchOnList();

    await toggleCheckbox('E0');

    expectText('11 stations · by name');
  });

  test('a grade without stations says that no company lists one, and offers a reset', async () => {
    const stations = omitStation('Ridge Road North');
    await launchOnList(createServices({ feedTransport: createMemoryFeed({ stations }) }));

    await toggleCheckbox(/^E100/);
    expectText('No company lists a station for E100 right now.');

    await press('Reset filters');
    expectText('12 stations · by name');
  });

  test('the grades survive a relaunch and the query does not', async () => {
    const services = await launchOnList();
    await toggleCheckbox('XP100');
    await search('Goa');

    await relaunchApp(services);

    expect(getCheckbox('XP100')).toBeChecked();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('the sheet', () => {
  test('starts with six grades selected and E20 off', async () => {
    await launchApp();

    await openSheet('Filters');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
    expect(getCheckbox(/^E20/)).not.toBeChecked();
  });

  test('edits the state of the chips, and counts the result before it is applied', async () => {
    await launchOnList();
    await toggleCheckbox('XP100');
    await openSheet('Filters, active');
    expectText('Show 5 stations');

    await toggleCheckbox(/^Power 100/);
    await closeSheet(() => press('Show 8 stations'));

    expect(getCheckbox('Power 100')).toBeChecked();
    expectText('8 stations · by name');
  });

  test('cannot be applied without a grade', async () => {
    await launchApp();
    await toggleCheckbox('XP100');
    await openSheet('Filters, active');

    await toggleCheckbox(/^XP100/);

    expect(getButton('Choose at least one grade')).toBeDisabled();
  });

  test('Reset restores the default', async () => {
    await launchApp();
    await toggleCheckbox('XP100');
    await openSheet('Filters, active');
    await toggleHideLow();

    await press('Reset');
    await closeSheet(() => press('Show 13 stations'));

    expect(getButton('Filters')).toBeOnTheScreen();
  });

  test('closes on Android’s back button without applying its changes', async () => {
    const pressBackButton = installBackButton();
    await launchOnList();
    await openSheet('Filters');
    await toggleHideLow();

    await closeSheet(pressBackButton);

    expectNoText('Hide low confidence');
    expectText('13 stations · by name');
  });
});

describe('the matched product', () => {
  test('gives a row its price', async () => {
    await launchOnList();
    await search('Hebbal');
    expectText('₹169.00/L');

    await toggleCheckbox(/^E85/);

    expectText('₹84.50/L');
  });

  test('gives a row its confidence, however fresh the station’s petrol is', async () => {
    await launchOnList(createServicesWithOldListing());

    await search('Kaveri');

    expectText('Low · verified 45 days ago');
  });

  test('decides whether "Hide low confidence" hides the station', async () => {
    await launchOnList(createServicesWithOldListing());
    await toggleCheckbox('XP100');
    await openSheet('Filters, active');

    await toggleHideLow();
    await closeSheet(() => press('Show 3 stations'));

    expect(listStationNames()).toEqual([
      'Café Lumière Fuels',
      'Mandovi Motors',
      'Penna Highway Fuels',
    ]);
  });
});
