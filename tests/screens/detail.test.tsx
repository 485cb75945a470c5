import { screen } from '@testing-library/react-native';

import { createServices, launchApp, launchOnKaveri } from '../support/renderApp';
import { expectText, openSheet, press, pressToastAction } from '../support/userActions';

test('the detail shows the address, each product’s price and date, the source and the caveat', async () => {
  await launchOnKaveri();

  expectText('1 Main Road, Bengaluru, Karnataka 560042');
  ['₹167.35/L', '₹110.40/L', '₹102.92/L'].forEach(expectText);
  expectText('High · verified 8 Jan 2027');
  expect(screen.getAllByText('verified 8 Jan')).toHaveLength(2);
  expectText('Sample data · confirmed 8 Jan 2027');
  expectText('Availability is not guaranteed. Confirm at the pump.');
});

test('a flex-fuel product carries its warning', async () => {
  await launchApp(createServices(), '/station/iocl-900012');

  expectText('E100 · flex-fuel vehicles only');
});

test('the confidence label has an explainer', async () => {
  await launchOnKaveri();

  await openSheet('What does confidence mean?');

  expectText('Medium · verified 8 to 30 days ago');
});

test('the detail links to the fuel guide', async () => {
  await launchOnKaveri();

  await press('Fuel guide');

  expectText('“Premium” is not ethanol-free');
});

describe('other apps', () => {
  test('Call opens the dialler', async () => {
    const { linking } = await launchOnKaveri();

    await press('Call');

    expect(linking.calls).toEqual([{ kind: 'dialler', phone: '+915550900001' }]);
  });

  test.each([
    ['Call', 'Couldn’t open the dialler. Call +915550900001', '+915550900001'],
    [
      'Directions',
      'Couldn’t open a maps app. The station is at 12.9784, 77.6192',
      '12.9784, 77.6192',
    ],
  ])('%s without its app offers the value to copy', async (action, message, value) => {
    const { linking, copiedTexts } = await launchOnKaveri();
    linking.isAvailable = false;

    await press(action);
    expectText(message);
    await pressToastAction('Copy');

    expect(copiedTexts).toEqual([value]);
    expectText('Copied');
  });

  test('Share sends the prices, their dates, the phone number and a map link', async () => {
    const { linking } = await launchApp(createServices(), '/station/bpcl-900003');

    await press('Share');

    expect(linking.calls.map(({ text }) => text.split('\n'))).toEqual([
      [
        'Hebbal Auto Centre (Bharat Petroleum)',
        '3 Main Road, Bengaluru, Karnataka 560042',
        'Speed 100 (E0) · ₹169.00/L · verified 5 Jan 2027',
        'E85 · flex-fuel vehicles only · ₹84.50/L · verified 5 Jan 2027',
        'Petrol (E20) · ₹102.92/L · verified 5 Jan 2027',
        'Phone: +915550900003',
        'https://www.google.com/maps/search/?api=1&query=13.0358,77.597',
        'Found with Sahi Fuel. Confirm at the pump.',
      ],
    ]);
  });
});
