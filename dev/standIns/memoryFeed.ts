import type { components } from '../../src/api/schema';
import { toIndianDate } from '../../src/domain/calendar';
import type { IsoDate, Station } from '../../src/domain/station';
import type { FeedTransport, SocketListeners } from '../../src/services/services';
import { encodeE20Payload, encodePlaces, encodeStationFeed } from '../feedEncoding';
import { encodeRoads } from '../roadsEncoding';
import { generateHighways } from '../sample/highways';
import { createFixtureStations, FIXTURE_NEIGHBOURHOODS } from './fixtureStations';

/** A reserved name that never resolves. */
const BASE_URL = 'https://feed.invalid';

/** Small, so that the fixture's E20 payload has several blocks. */
const E20_BLOCK_SIZE = 2;

interface MemoryFeedOptions {
  today?: IsoDate;
  /** Stations of every grade. Defaults to the fixture. */
  stations?: Station[];
  /** While this returns false, requests and sockets fail as they do without a connection. */
  isConnected?(): boolean;
}

interface RecordedRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  /** The parsed JSON body, or null. */
  body: Record<string, unknown> | null;
}

export interface MemoryFeed extends FeedTransport {
  /** 200 serves normally. Any other number is the status of every response. */
  status: number | 'noConnection';
  delayMs: number;
  acceptsSockets: boolean;
  /** Replaces the normal response for a path such as `/stations`. */
  overrides: Map<string, (request: RecordedRequest) => Response | Promise<Response>>;
  /** Every request made with a connection, in order, whatever its outcome. */
  requests: RecordedRequest[];
  /** The bodies of the stored reports and confirmations, by `localId`. */
  submissions: Map<string, Record<string, unknown>>;
  sockets: Set<SocketListeners>;
  /** Serves `stations` as a new version (`v2`, `v3`, …) and announces it on every socket. */
  publish(stations: Station[]): void;
  /** Closes every socket from the server's side. */
  dropSockets(): void;
}

function encodeBodies(stations: Station[], version: string, today: IsoDate): Map<string, string> {
  const meta = { version, generatedAt: `${today}T00:00:00Z` };
  const isE20Only = ({ products }: Station): boolean =>
    products.every(({ grade }) => grade === 'E20');
  const mainStations = stations.filter((station) => !isE20Only(station));
  const e20Stations = stations.filter(isE20Only);
  const e20Body = encodeE20Payload(e20Stations, meta, E20_BLOCK_SIZE);
  const uncompressedBytes = new TextEncoder().encode(e20Body).byteLength;
  const e20Meta: components['schemas']['E20Meta'] = {
    ...meta,
    formatVersion: 1,
    stationCount: e20Stations.length,
    downloadBytes: Math.ceil(uncompressedBytes / 4),
    uncompressedBytes,
  };
  return new Map([
    ['/stations', JSON.stringify(encodeStationFeed(mainStations, meta))],
    ['/stations/e20', e20Body],
    ['/stations/e20/meta', JSON.stringify(e20Meta)],
    ['/places', JSON.stringify(encodePlaces(stations, version, FIXTURE_NEIGHBOURHOODS))],
    ['/roads', JSON.stringify(encodeRoads(generateHighways(), version))],
  ]);
}

function waitUnlessAborted(delayMs: number, signal: RequestInit['signal']): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Request was aborted'));
    });
  });
}

/** The station feed service, in memory. */
export function createMemoryFeed(options: MemoryFeedOptions = {}): MemoryFeed {
  const { today = toIndianDate(Date.now()), isConnected = (): boolean => true } = options;
  let versionNumber = 1;
  let bodies = encodeBodies(options.stations ?? createFixtureStations(today), 'v1', today);

  function createResponse({ path, headers, body }: RecordedRequest): Response {
    if (body) {
      const localId = String(body.localId);
      const status = feed.submissions.has(localId) ? 200 : 201;
      feed.submissions.set(localId, body);
      return new Response(JSON.stringify({ localId }), { status });
    }
    if (!bodies.has(path)) return new Response(null, { status: 404 });
    const etag = `W/"v${versionNumber}"`;
    if (headers['if-none-match'] === etag) return new Response(null, { status: 304 });
    return new Response(bodies.get(path), { headers: { ETag: etag } });
  }

  function announceVersion(socket: SocketListeners): void {
    socket.onMessage(JSON.stringify({ version: `v${versionNumber}` }));
  }

  function dropSocket(socket: SocketListeners): void {
    feed.sockets.delete(socket);
    socket.onClose();
  }

  const feed: MemoryFeed = {
    baseUrl: BASE_URL,
    status: 200,
    delayMs: 0,
    acceptsSockets: true,
    overrides: new Map(),
    requests: [],
    submissions: new Map(),
    sockets: new Set(),

    async fetch(url, init) {
      if (!isConnected() || init.signal?.aborted) throw new TypeError('Network request failed');
      const request: RecordedRequest = {
        method: init.method ?? 'GET',
        path: url.slice(BASE_URL.length),
        headers: Object.fromEntries(new Headers(init.headers).entries()),
        body: typeof init.body === 'string' ? JSON.parse(init.body) : null,
      };
      feed.requests.push(request);
      if (feed.delayMs > 0) await waitUnlessAborted(feed.delayMs, init.signal);
      if (feed.status === 'noConnection' || !isConnected()) {
        throw new TypeError('Network request failed');
      }
      if (feed.status !== 200) return new Response(null, { status: feed.status });
      return (feed.overrides.get(request.path) ?? createResponse)(request);
    },

    openSocket(_url, socket) {
      feed.sockets.add(socket);
      void Promise.resolve().then(() => {
        if (!feed.sockets.has(socket)) return;
        if (feed.acceptsSockets && feed.status === 200 && isConnected()) announceVersion(socket);
        else dropSocket(socket);
      });
      return () => void feed.sockets.delete(socket);
    },

    publish(stations) {
      versionNumber += 1;
      bodies = encodeBodies(stations, `v${versionNumber}`, today);
      feed.sockets.forEach(announceVersion);
    },

    dropSockets: () => [...feed.sockets].forEach(dropSocket),
  };
  return feed;
}
