import type { FeedTransport, SocketListeners, Unsubscribe } from '../services';

export function createFeedTransport(apiUrl: string | undefined): FeedTransport {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Copy .env.example to .env and fill it in.');
  }
  return {
    baseUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    openSocket,
  };
}

function openSocket(url: string, listeners: SocketListeners): Unsubscribe {
  const socket = new WebSocket(url);
  socket.onmessage = ({ data }) => {
    if (typeof data === 'string') listeners.onMessage(data);
  };
  // A failed connection also ends in a close event.
  socket.onclose = () => listeners.onClose();

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores `close` during the handshake, and the socket would then stay open.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
