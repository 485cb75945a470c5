import { createFeedTransport } from '../../src/services/device/feedTransport';

const transport = createFeedTransport('https://api.example.invalid');

function openSocket() {
  const socket = { close: jest.fn(), onopen: null, onmessage: null, onclose: null };
  globalThis.WebSocket = jest.fn(() => socket);
  const listeners = { onMessage: jest.fn(), onClose: jest.fn() };
  const close = transport.openSocket('wss://api.example.invalid/updates', listeners);
  return { socket, listeners, close };
}

afterEach(() => jest.restoreAllMocks());

test('a trailing slash is removed from the API address', () => {
  expect(createFeedTransport('https://example.invalid/api/').baseUrl).toBe(
    'https://example.invalid/api',
  );
});

test.each([undefined, ''])('an API address of %j names the missing setting', (apiUrl) => {
  expect(() => createFeedTransport(apiUrl)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test('a request is passed to fetch unchanged', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 304 });
  const init = { headers: { 'If-None-Match': '"1"' } };
  expect(await transport.fetch('https://api.example.invalid/stations', init)).toEqual({
    status: 304,
  });
  expect(fetch).toHaveBeenCalledWith('https://api.example.invalid/stations', init);
});

test('only text frames reach onMessage', () => {
  const { socket, listeners } = openSocket();
  socket.onmessage({ data: new ArrayBuffer(1) });
  socket.onmessage({ data: '{"version":"2"}' });
  expect(listeners.onMessage.mock.calls).toEqual([['{"version":"2"}']]);
});

test('a lost connection calls onClose', () => {
  const { socket, listeners } = openSocket();
  socket.onclose();
  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

test('closing by the caller does not call onClose', () => {
  const { socket, listeners, close } = openSocket();
  close();
  socket.onclose?.();
  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(listeners.onClose).not.toHaveBeenCalled();
});

test('a socket that opens after the caller closed it is closed again', () => {
  const { socket, close } = openSocket();
  close();
  socket.onopen();
  expect(socket.close).toHaveBeenCalledTimes(2);
});
