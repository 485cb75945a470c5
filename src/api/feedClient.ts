import type { Client } from 'openapi-fetch';
import * as v from 'valibot';
import type { Submission } from '../domain/submission/submission';
import type { SendResult } from '../domain/submission/retry';
import { positiveCountSchema } from '../domain/schemas';
import type { FeedTransport, Unsubscribe } from '../services/services';
import { runRequest } from './request';
import { parseJson } from './json';
import { getRequestFailure } from './requestFailure';
import { readBody, withTimeout } from './responseBody';
import { ResponseError } from './responseError';
import type { components, paths } from './schema';

export type E20Meta = components['schemas']['E20Meta'];

export type DocumentPath = '/stations' | '/places' | '/roads';

export interface FeedDocument {
  text: string;
  etag: string | null;
}

interface LineListeners {
  /** The next line is delivered only after the returned promise resolves. */
  onLine(line: string): Promise<void>;
  /** `receivedBytes` is the uncompressed total so far. */
  onProgress(receivedBytes: number): void;
}

interface UpdateListeners {
  onVersion(version: string): void;
  onClose(): void;
}

/** Downloads reject on no connection, a stall, an abort and any unexpected status; see `getRequestFailure`. */
export interface FeedClient {
  /** Resolves to null when `etag` is still current. */
  getDocument(
    path: DocumentPath,
    etag: string | null,
    stallTimeoutMs?: number,
  ): Promise<FeedDocument | null>;
  getE20Meta(signal?: AbortSignal): Promise<E20Meta>;
  /** Delivers each line that ends with a line feed. */
  streamE20Lines(listeners: LineListeners, signal: AbortSignal): Promise<void>;
  /** Never rejects. */
  sendSubmission(submission: Submission): Promise<SendResult>;
  listenForUpdates(listeners: UpdateListeners): Unsubscribe;
}

const e20MetaSchema = v.object({
  formatVersion: v.literal(1),
  version: v.string(),
  generatedAt: v.string(),
  stationCount: positiveCountSchema,
  downloadBytes: positiveCountSchema,
  uncompressedBytes: positiveCountSchema,
});

const announcementSchema = v.object({ version: v.string() });

/** Lists the wire fields explicitly, so that local fields never leave the device. */
function postSubmission(
  client: Client<paths>,
  submission: Submission,
): Promise<{
  data?: components['schemas']['Receipt'];
  error?: components['schemas']['Error'];
  response: Response;
}> {
  const { localId, stationId, createdAt } = submission;
  switch (submission.kind) {
    case 'report': {
      const { reason, grade, note } = submission;
      const productName = submission.productName ?? undefined;
      return client.POST('/reports', {
        body: { localId, stationId, reason, grade, productName, note, createdAt },
      });
    }
    case 'confirmation': {
      const { grade } = submission;
      return client.POST('/confirmations', { body: { localId, stationId, grade, createdAt } });
    }
    case 'find': {
      const { productName, note } = submission;
      return client.POST('/finds', { body: { localId, stationId, productName, note, createdAt } });
    }
  }
}

/** `onDownload` is called after each successful download, which shows that the server works. */
export function createFeedClient(transport: FeedTransport, onDownload?: () => void): FeedClient {
  async function runDownload<Result>(
    send: (client: Client<paths>) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const result = await runRequest(transport, send, signal);
    onDownload?.();
    return result;
  }

  return {
    getDocument: (path, etag, stallTimeoutMs) =>
      runDownload(async (client) => {
        const header = { 'If-None-Match': etag ?? undefined };
        const { data, response } = await withTimeout(
          client.GET(path, { params: { header }, parseAs: 'stream' }),
          stallTimeoutMs,
        );
        if (response.status === 304 && etag !== null) return null;
        if (!data) throw new ResponseError(path, response.status);
        const chunks: string[] = [];
        await readBody(data, (text) => void chunks.push(text), stallTimeoutMs);
        return { text: chunks.join(''), etag: response.headers.get('ETag') };
      }),

    getE20Meta: (signal) =>
      runDownload(async (client) => {
        const { data } = await withTimeout(client.GET('/stations/e20/meta'));
        return v.parse(e20MetaSchema, data);
      }, signal),

    streamE20Lines: ({ onLine, onProgress }, signal) =>
      runDownload(async (client) => {
        const { data, response } = await withTimeout(
          client.GET('/stations/e20', { parseAs: 'stream' }),
        );
        if (!data) throw new ResponseError('/stations/e20', response.status);
        let partialLine = '';
        await readBody(data, async (text, receivedBytes) => {
          const lines = text.split('\n');
          lines[0] = partialLine + lines[0];
          partialLine = lines.pop() ?? '';
          for (const line of lines) await onLine(line);
          onProgress(receivedBytes);
        });
      }, signal),

    sendSubmission: (submission) =>
      runRequest<SendResult>(transport, async (client) => {
        const { data, error, response } = await withTimeout(postSubmission(client, submission));
        // A 200 without the receipt comes from an intermediary, such as a captive portal.
        if (data?.localId === submission.localId) return 'accepted';
        if (error?.code === 'limit_reached') return 'limitReached';
        return response.status >= 400 && response.status < 500 ? 'rejected' : 'unavailable';
      }).catch((error) => (getRequestFailure(error) === 'network' ? 'unreachable' : 'unavailable')),

    listenForUpdates: ({ onVersion, onClose }) =>
      transport.openSocket(
        `${transport.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/updates`,
        {
          onMessage(text) {
            const announcement = parseJson(text);
            if (v.is(announcementSchema, announcement)) onVersion(announcement.version);
          },
          onClose,
        },
      ),
  };
}
