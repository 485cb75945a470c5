import { createMemoryFeed } from '../../dev/standIns/memoryFeed';
import { createFeedClient } from '../../src/api/feedClient';
import { advanceTime, createStreamedResponse, installFakeTimers } from '../store/harness';

installFakeTimers();

const localFields = {
  stationName: 'Kaveri Fuels',
  status: 'queued',
  attempts: 2,
  delay: null,
  lastFailure: 'unreachable',
  mayBeStored: true,
};
const commonFields = {
  localId: 'id-1',
  stationId: 'iocl-900001',
  grade: 'E0',
  createdAt: '2027-01-10T06:30:00.000Z',
};
const report = {
  ...localFields,
  ...commonFields,
  kind: 'report',
  reason: 'other',
  productName: 'XP100',
  note: 'बंद 🚫',
};

let feed;
let client;

beforeEach(() => {
  feed = createMemoryFeed();
  client = createFeedClient(feed);
});

function streamPath(path) {
  const stream = createStreamedResponse();
  feed.overrides.set(path, () => stream.response);
  return stream;
}

describe('getDocument', () => {
  test('resolves to null for the current ETag', async () => {
    const { etag } = await client.getDocument('/stations', null);
    expect(etag).toBe('W/"v1"');
    expect(await client.getDocument('/stations', etag)).toBeNull();
  });

  test.each([304, 404, 500])('rejects status %d to an unconditional request', async (status) => {
    feed.status = status;
    await expect(client.getDocument('/stations', null)).rejects.toThrow(`status ${status}`);
  });

  test('a slow download that keeps progressing completes', async () => {
    const stream = streamPath('/stations');
    const result = client.getDocument('/stations', null);
    for (const text of 'abcdef') {
      await advanceTime(29_000);
      stream.send(text);
    }
    stream.close();
    expect((await result).text).toBe('abcdef');
  });

  test('30 seconds without data abort the request', async () => {
    const fetchSpy = jest.spyOn(feed, 'fetch');
    streamPath('/stations').send('{');
    const result = client.getDocument('/stations', null).catch((error) => error.message);
    await advanceTime(30_000);
    expect(await result).toBe('No data received for 30000 ms');
    expect(fetchSpy.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('rejects a body above 64 MiB', async () => {
    streamPath('/stations').send(new Uint8Array(64 * 1024 * 1024 + 1));
    await expect(client.getDocument('/stations', null)).rejects.toThrow('exceeds 67108864 bytes');
  });
});

test('streamE20Lines joins lines and characters that span chunks', async () => {
  const stream = streamPath('/stations/e20');
  for (const byte of new TextEncoder().encode('बंद\ntwo\nunterminated')) {
    stream.send(Uint8Array.of(byte));
  }
  stream.close();
  const lines = [];
  await client.streamE20Lines(
    { onLine: async (line) => void lines.push(line), onProgress() {} },
    new AbortController().signal,
  );
  expect(lines).toEqual(['बंद', 'two']);
});

describe('sendSubmission', () => {
  test('a report carries only the fields of the contract', async () => {
    await client.sendSubmission(report);
    expect(feed.requests).toEqual([
      {
        method: 'POST',
        path: '/reports',
        headers: { 'content-type': 'application/json' },
        body: { ...commonFields, reason: 'other', productName: 'XP100', note: 'बंद 🚫' },
      },
    ]);
  });

  test('a confirmation carries only the fields of the contract', async () => {
    await client.sendSubmission({
      ...localFields,
      ...commonFields,
      kind: 'confirmation',
      productName: 'XP100',
    });
    expect([feed.requests[0].path, feed.requests[0].body]).toEqual([
      '/confirmations',
      commonFields,
    ]);
  });

  test('a find carries only the fields of the contract', async () => {
    const { grade: _grade, ...findFields } = { ...commonFields, productName: 'E85', note: null };
    await client.sendSubmission({ ...localFields, ...findFields, kind: 'find' });
    expect([feed.requests[0].path, feed.requests[0].body]).toEqual(['/finds', findFields]);
  });

  test('a 503 with the code limit_reached is limitReached', async () => {
    feed.overrides.set('/reports', () => Response.json({ code: 'limit_reached' }, { status: 503 }));
    expect(await client.sendSubmission(report)).toBe('limitReached');
  });

  test('a repeated localId is accepted', async () => {
    await client.sendSubmission(report);
    expect(await client.sendSubmission(report)).toBe('accepted');
  });

  test.each([
    [400, 'rejected'],
    [429, 'rejected'],
    [500, 'unavailable'],
    [503, 'unavailable'],
    ['noConnection', 'unreachable'],
  ])('status %s is %s', async (status, expected) => {
    feed.status = status;
    expect(await client.sendSubmission(report)).toBe(expected);
  });

  test.each(['<html>Sign in to Wi-Fi</html>', '{}'])(
    'a 200 with body %s is unavailable',
    async (body) => {
      feed.overrides.set('/reports', () => new Response(body));
      expect(await client.sendSubmission(report)).toBe('unavailable');
    },
  );

  test('no response within 30 seconds is unreachable', async () => {
    feed.delayMs = 31_000;
    const result = client.sendSubmission(report);
    await advanceTime(30_000);
    expect(await result).toBe('unreachable');
  });
});

describe('listenForUpdates', () => {
  test('derives the socket URL from baseUrl', () => {
    const openSocket = jest.fn();
    createFeedClient({ baseUrl: 'https://feed.invalid/v1/', openSocket }).listenForUpdates({});
    expect(openSocket.mock.calls[0][0]).toBe('wss://feed.invalid/v1/updates');
  });

  test('ignores malformed messages', () => {
    const onVersion = jest.fn();
    const close = client.listenForUpdates({ onVersion, onClose() {} });
    const [socket] = feed.sockets;
    for (const text of ['', 'null', '{"version":1}', '{"version":"v9"}']) socket.onMessage(text);
    close();
    expect(onVersion.mock.calls).toEqual([['v9']]);
  });
});
