import { createFaultyTransport } from '../../dev/preview/faultyTransport';
import { createControlledSignal } from '../../dev/standIns/controlledSignal';

function setUpTransport(feedBehaviour = 'normal') {
  const network = createControlledSignal();
  const closeSocket = jest.fn();
  const inner = {
    baseUrl: '',
    fetch: jest.fn(async () => new Response('feed')),
    openSocket: jest.fn(() => closeSocket),
  };
  const transport = createFaultyTransport(inner, network, () => feedBehaviour);
  return { transport, inner, network, closeSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request fails while offline and succeeds after reconnecting', async () => {
  const { transport, network } = setUpTransport();

  network.set(false);
  await expect(transport.fetch('/stations', {})).rejects.toThrow('Network request failed');
  network.set(true);

  expect((await transport.fetch('/stations', {})).status).toBe(200);
});

test('the error behaviour answers 500 without reaching the server', async () => {
  const { transport, inner } = setUpTransport('error');

  expect((await transport.fetch('/stations', {})).status).toBe(500);
  expect(inner.fetch).not.toHaveBeenCalled();
});

test('the slow behaviour holds a request for 5 seconds', async () => {
  const { transport, inner } = setUpTransport('slow');

  void transport.fetch('/stations', {});
  await jest.advanceTimersByTimeAsync(4999);
  expect(inner.fetch).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(inner.fetch).toHaveBeenCalledTimes(1);
});

test('going offline ends a pending request', async () => {
  const { transport, network } = setUpTransport('slow');

  const response = transport.fetch('/stations', {});
  network.set(false);

  await expect(response).rejects.toThrow('Network request failed');
});

test('going offline closes an open socket and tells its listener', () => {
  const { transport, network, closeSocket } = setUpTransport();
  const onClose = jest.fn();

  transport.openSocket('/updates', { onMessage() {}, onClose });
  network.set(false);

  expect(closeSocket).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a socket that its caller closed reports no later disconnection', () => {
  const { transport, network } = setUpTransport();
  const onClose = jest.fn();

  const closeSocket = transport.openSocket('/updates', { onMessage() {}, onClose });
  closeSocket();
  network.set(false);

  expect(onClose).not.toHaveBeenCalled();
});
