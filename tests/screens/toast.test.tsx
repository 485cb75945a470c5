import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime, launchApp, launchOnKaveri } from '../support/renderApp';
import { planTrip } from '../support/tripFixture';
import {
  expectNoText,
  expectText,
  getButton,
  openStation,
  press,
  pressElement,
} from '../support/userActions';

async function removeSavedStation() {
  await launchOnKaveri();
  await press('Save station');
  await press('Remove from saved');
}

test('the second tap of a double tap on an answer does not undo it', async () => {
  const { feedTransport } = await launchOnKaveri();

  await press(/^It was out/);
  await press('Undo');
  await advanceTime(60_000);

  expect(feedTransport.submissions.size).toBe(1);
});

test('the action of a toast that replaces another is disabled at first too', async () => {
  await launchOnKaveri();
  await press(/^I got it/);
  await advanceTime(1_000);
  expect(getButton('Undo')).toBeEnabled();

  await press(/^It was out/);

  expect(getButton('Undo')).toBeDisabled();
});

test('after Undo, the toast takes the second tap of a double tap and is then dismissed', async () => {
  await removeSavedStation();
  await advanceTime(1_000);

  await press('Undo');

  expect(getButton('Undo')).toBeDisabled();
  await advanceTime(1_000);
  expectNoText(/^Removed/);
});

test('the toast that Undo shows outlasts the one that it replaced', async () => {
  await launchOnKaveri();
  await press(/^It was out/);
  await advanceTime(1_000);

  await press('Undo');
  await advanceTime(1_000);

  expectText('Undone. Nothing was sent.');
});

describe('a toast lies above', () => {
  const getToastBottom = () => StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom;

  async function measureRiseAboveCard() {
    const bottomWithCard = getToastBottom();
    await pressElement(screen.getByTestId('map-background'));
    return bottomWithCard - getToastBottom();
  }

  test('the card of the Stations tab', async () => {
    await launchApp();
    await press('Near Me');
    await openStation('Kaveri Fuels');
    await press('Save station');

    await press('Back');

    expect(await measureRiseAboveCard()).toBe(208);
  });

  test('the card of the trip map', async () => {
    await planTrip('Bengaluru', 'Hyderabad');
    await press('Save the trip');

    await press('Map');

    expect(await measureRiseAboveCard()).toBe(202);
  });
});
