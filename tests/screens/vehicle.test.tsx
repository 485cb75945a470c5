import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/standIns/fakeLocation';
import {
  advanceTime,
  createServices,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { chooseOption, expectNoText, expectText, press } from '../support/userActions';

const launchOnVehicle = (services = createServices()) => launchApp(services, '/vehicle');

/** Types `text` one character at a time. */
async function enterNumber(label: string, text: string) {
  for (let length = 0; length <= text.length; length++) {
    await fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
  await fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

async function enterMotorcycle() {
  await enterNumber('Tank', '13');
  await enterNumber('Mileage on E20', '35');
}

describe('the vehicle', () => {
  test('is named in Settings once it is set', async () => {
    await launchApp(createServices(), '/settings');
    await press(/^My vehicle.*Not set/);

    await chooseOption('Petrol');
    await enterMotorcycle();
    await press('Back');

    expectText('Petrol · 455 km');
  });

  test('survives a restart', async () => {
    const services = await launchOnVehicle();
    await chooseOption('Flex fuel');
    await press('Increase tank size');
    await press('Decrease mileage');

    await relaunchApp(services, '/vehicle');

    expect(screen.getByRole('radio', { name: 'Flex fuel' })).toBeChecked();
    expectText('264 km');
    expectNoText(/a guess/);
  });

  test('takes over the range that the first release stored', async () => {
    const services = createServices();
    services.storage.entries.set(
      'preferences',
      '{"formatVersion":1,"value":{"caveatsAcknowledged":true,"rangeKm":325}}',
    );

    await renderApp(services, '/vehicle');

    expectText('325 km');
    expectText(/These figures are a guess/);
  });

  test.each(['12.5', '12,5', '१२.५', ' 12.5 '])('accepts a tank of "%s"', async (text) => {
    await launchOnVehicle();

    await enterNumber('Tank', text);

    expectText('313 km');
  });

  test.each(['130', '1', '12 L', '1,000'])(
    'refuses a tank of "%s", and keeps the old one',
    async (text) => {
      await launchOnVehicle();

      await enterNumber('Tank', text);

      expectText('Enter a number from 2 to 120');
      expectText('250 km');
    },
  );
});

describe('the cost', () => {
  test('of half a tank of each gives the litres, the blend and the bill', async () => {
    await launchOnVehicle();

    await enterMotorcycle();
    await enterNumber('Price of Petrol (E20)', '102.12');
    await enterNumber('Price of Ethanol-free (E0)', '167.35');

    for (const text of ['E10', '₹1,752', '6.5 L petrol (E20)', '₹2.92', '₹3.71', '₹4.45']) {
      expectText(text);
    }
  });

  test('follows the slider', async () => {
    await launchOnVehicle();

    await fireEvent(screen.getByLabelText(/^Share of/), 'valueChange', 15);

    expectText('Your mix (E5)');
    expectText('2.5 L petrol (E20)');
  });

  test.each([
    ['82', 'E85 costs 6% more per km than petrol. It is cheaper only below ₹77.62 a litre.'],
    ['70', 'E85 costs 10% less per km than petrol.'],
    ['77.6', 'E85 costs about the same per km as petrol.'],
  ])('of E85 at ₹%s is compared with petrol at ₹102', async (price, expectedText) => {
    await launchOnVehicle();
    await chooseOption('Flex fuel');

    await enterNumber('Price of Petrol (E20)', '102');
    await enterNumber('Price of E85', price);

    expectText(expectedText);
  });

  test('never offers E85 to a vehicle that is not flex-fuel', async () => {
    await launchOnVehicle();

    await chooseOption('Petrol');

    expectNoText(/E85/);
  });

  test('asks for prices while no station data is downloaded', async () => {
    const services = createServices();
    services.network.set(false);

    await launchOnVehicle(services);

    expectText('Enter prices below');
  });
});

describe('the prices', () => {
  test('are those of the nearest pumps once the position is known', async () => {
    await launchOnVehicle();
    expect(screen.getAllByText('Typical across India')).toHaveLength(2);

    await press('Use prices near me');

    expect(screen.getAllByText('Kaveri Fuels, Bengaluru')).toHaveLength(2);
  });

  test('stay national when location is denied', async () => {
    await launchOnVehicle(createServices({ location: createFakeLocation({ status: 'denied' }) }));

    await press('Use prices near me');

    expectText('Couldn’t get your location. Type the prices that you pay.');
  });

  test('that the rider entered are kept until they are reset', async () => {
    const services = await launchOnVehicle();
    await enterNumber('Price of Petrol (E20)', '99');
    await relaunchApp(services, '/vehicle');
    expect(screen.getByLabelText('Price of Petrol (E20)')).toHaveDisplayValue('99.00');

    await press('Use the listed price of Petrol (E20)');

    expect(screen.getByLabelText('Price of Petrol (E20)')).toHaveDisplayValue('102.92');
  });
});

test('the fuel guide names its sources on mileage and older vehicles, and leads here', async () => {
  await launchApp(createServices(), '/fuel-guide');
  expectText('Source: The New Indian Express, 14 October 2025');
  expectText('Sold before April 2023');

  await press('Compare costs for my vehicle');

  expectText('Cost per km');
});
