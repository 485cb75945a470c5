import { screen, within } from '@testing-library/react-native';

import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { createFilterStore } from '../../src/store/filterStore';
import { createPreferencesStore } from '../../src/store/preferencesStore';
import {
  advanceTime,
  changeStation,
  createServices,
  KAVERI_URL,
  launchApp,
  launchOnKaveri,
} from '../support/renderApp';
import {
  expectNoText,
  expectText,
  getStationLink,
  listStationNames,
  openStation,
  press,
  search,
} from '../support/userActions';

function launchWithKaveri(changes, url = '/') {
  const stations = changeStation('Kaveri Fuels', changes);
  return launchApp(createServices({ feedTransport: createMemoryFeed({ stations }) }), url);
}

function changeFirstProduct(changes) {
  return ({ products: [first, ...others] }) => ({
    products: [{ ...first, ...changes }, ...others],
  });
}

const setHours = (opensAt: string, closesAt: string) => () => ({
  openingHours: { opensAt, closesAt },
});

async function showKaveriRow() {
  await press('Show list');
  await search('Kaveri');
  return within(getStationLink('Kaveri Fuels'));
}

test('a row has the brand and the neighbourhood', async () => {
  await launchWithKaveri(() => ({ address: 'No 4, Palash Layout, Ring Road' }));

  const row = await showKaveriRow();

  expect(row.getByLabelText('IndianOil')).toHaveTextContent('IOCL');
  expect(row.getByText('Palash Layout, Bengaluru, Karnataka')).toBeOnTheScreen();
});

test('a row without a neighbourhood or road has the PIN code', async () => {
  await launchWithKaveri(() => ({ address: 'Survey No 38' }));

  const row = await showKaveriRow();

  expect(row.getByText('Bengaluru, Karnataka 560042')).toBeOnTheScreen();
});

describe('listed hours, at noon', () => {
  test('the card warns once their last hour begins', async () => {
    await launchWithKaveri(setHours('06:00', '13:01'));
    await press('Near Me');
    expectText(/ · until 1:01\spm$/);

    await advanceTime(60_000);

    expectText(/^listed hours end at 1:01\spm$/);
  });

  test('a station outside them stays in the list, with a warning', async () => {
    await launchWithKaveri(setHours('18:00', '02:00'));

    const row = await showKaveriRow();

    expect(row.getByText(/^listed as closed until 6\spm$/)).toBeOnTheScreen();
  });

  test.each([
    ['06:30', '00:00', /^Listed hours: 6:30\sam to midnight$/],
    ['00:00', '00:00', /^Listed hours: open 24 hours$/],
    ['12:30', '23:00', /^Listed as closed until 12:30\spm$/],
  ])('from %s to %s, the detail says %s', async (opensAt, closesAt, expectedText) => {
    await launchWithKaveri(setHours(opensAt, closesAt), KAVERI_URL);

    expectText(expectedText);
  });
});

describe('an area-wide listing', () => {
  test('says to call first on the card and the detail', async () => {
    await launchWithKaveri(changeFirstProduct({ areaWide: true }));
    await press('Near Me');
    expectText('call first');

    await openStation('Kaveri Fuels');

    expectText('IndianOil lists XP100 widely in this city, so this pump may not stock it.');
  });

  test('needs no call once a rider has confirmed it', async () => {
    await launchWithKaveri(changeFirstProduct({ areaWide: true, riderConfirmedAt: '2027-01-09' }));

    await press('Near Me');

    expect(getStationLink('Kaveri Fuels')).not.toHaveTextContent(/call first/);
  });
});

describe('a price', () => {
  test.each([
    ['2027-01-02', 'price of 2 Jan'],
    ['2026-10-03', 'price of 3 Oct 2026'],
  ])('of %s, older than its listing, has its own date', async (priceUpdatedAt, expectedText) => {
    await launchWithKaveri(changeFirstProduct({ priceUpdatedAt }), KAVERI_URL);

    expectText(expectedText);
  });

  test('gives the cost of a tank once its size is known', async () => {
    const services = createServices();
    createPreferencesStore(services.storage)
      .getState()
      .updateVehicle({ tankLitres: 13, isSizeKnown: true });
    await advanceTime();

    await launchApp(services, KAVERI_URL);

    expectText('₹2,176 a tank');
  });

  test('as recent as its listing has no date of its own', async () => {
    await launchOnKaveri();

    expectNoText(/price of/);
  });
});

test('with low confidence hidden, the detail starts with the product of the card', async () => {
  const services = createServices({
    feedTransport: createMemoryFeed({
      stations: changeStation(
        'Hebbal Auto Centre',
        changeFirstProduct({ lastVerifiedAt: '2026-11-01' }),
      ),
    }),
  });
  createFilterStore(services.storage)
    .getState()
    .applyFilter({ grades: ['E0', 'E85'], hideLow: true });
  await launchApp(services, '/station/bpcl-900003');

  const [first, second] = screen.getAllByText(/^(High|Low) · /);

  expect(first).toHaveTextContent('High · verified 5 Jan 2027');
  expect(second).toHaveTextContent('Low · verified 1 Nov 2026');
});

test.each([['1 Main Road, Bengaluru, Karnataka 560042'], ['+91 55509 00001']])(
  'pressing %s on the detail copies it',
  async (text) => {
    const { copiedTexts } = await launchOnKaveri();

    await press(text);

    expect(copiedTexts).toEqual([text]);
  },
);

describe('the alternatives on the detail', () => {
  test('are the two nearest stations with the same grade, of any brand', async () => {
    await launchOnKaveri();

    expect(listStationNames()).toEqual(['Lalbagh Service Station', 'Hebbal Auto Centre']);
    expect(getStationLink('Lalbagh Service Station')).toHaveTextContent(/4\.8 km/);
  });

  test('open their own detail, and Back returns to the first', async () => {
    await launchOnKaveri();
    await openStation('Hebbal Auto Centre');
    expect(screen.getByRole('heading', { name: 'Hebbal Auto Centre' })).toBeOnTheScreen();

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Kaveri Fuels' })).toBeOnTheScreen();
  });
});
