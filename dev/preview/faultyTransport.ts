import type { FeedTransport } from '../../src/services/services';
import type { ControlledSignal } from '../standIns/controlledSignal';
import type { FeedBehaviour } from './previewSettings';

const SLOW_RESPONSE_DELAY_MS = 5000;

/** Wraps `transport` with simulated faults. Going offline also ends open requests and sockets. */
export function createFaultyTransport(
  transport: FeedTransport,
  network: ControlledSignal,
  getFeedBehaviour: () => FeedBehaviour,
): FeedTransport {
  let connection = new AbortController();
  network.subscribe((isConnected) => {
    if (!isConnected) connection.abort(new TypeError('Network request failed'));
    else if (connection.signal.aborted) connection = new AbortController();
  });

  return {
    baseUrl: transport.baseUrl,

    async fetch(url, init) {
      const signal = AbortSignal.any([connection.signal, ...(init.signal ? [init.signal] : [])]);
      signal.throwIfAborted();
      if (getFeedBehaviour() === 'error') {
        return Response.json({ code: 'internal', message: 'Simulated failure' }, { status: 500 });
      }
      if (getFeedBehaviour() === 'slow') await waitForDelay(SLOW_RESPONSE_DELAY_MS, signal);
      return transport.fetch(url, { ...init, signal });
    },

    openSocket(url, listeners) {
      const { signal } = connection;
      if (signal.aborted || getFeedBehaviour() === 'error') {
        const timer = setTimeout(() => listeners.onClose());
        return () => clearTimeout(timer);
      }
      const closeTransportSocket = transport.openSocket(url, { ...listeners, onClose: dropSocket });
      signal.addEventListener('abort', dropSocket);

      function closeSocket(): void {
        signal.removeEventListener('abort', dropSocket);
        closeTransportSocket();
      }
      function dropSocket(): void {
        closeSocket();
        listeners.onClose();
      }
      return closeSocket;
    },
  };
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}
