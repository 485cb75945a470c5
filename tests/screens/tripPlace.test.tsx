import { act, screen } from '@testing-library/react-native';

import { advanceTime, createServices, launchApp } from '../support/renderApp';
import { planTrip } from '../support/tripFixture';
import { expectText, getButton, press, search } from '../support/userActions';

const launchOnTrip = (services = createServices()) => launchApp(services, '/trip');

describe('the place picker', () => {
  test('says when no town matches', async () => {
    await launchOnTrip();
    await press(/Choose a start/);

    await search('qzxv');

    expectText('No area, town or PIN code matches');
  });

  test('adds one waypoint on a double tap', async () => {
    await planTrip('Bengaluru', 'Anantapur');
    await press(/Edit the trip/);
    await press('Add a via point');
    await search('Hassan');
    const { onClick } = getButton(/^Hassan/).props;

    // Jest unmounts the picker without its exit animation, so both taps must precede the next render.
    await act(() => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });
    await advanceTime();

    expect(screen.getAllByRole('button', { name: 'Remove Hassan' })).toHaveLength(1);
  });

  test('offers Retry until the list of towns has been downloaded', async () => {
    const services = createServices();
    services.feedTransport.overrides.set('/places', () => new Response(null, { status: 503 }));
    await launchOnTrip(services);
    await press(/Choose a start/);
    expectText('Our server couldn’t send the list of areas, towns and PIN codes');
    services.feedTransport.overrides.clear();

    await press('Retry');

    expectText('Type an area, a town or a six-digit PIN code');
  });
});
