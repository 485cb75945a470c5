import createClient, { type Client } from 'openapi-fetch';
import type { FeedTransport } from '../services/services';
import { throwNetworkError } from './requestFailure';
import type { paths } from './schema';

/** Runs one request, and aborts it when `send` rejects or `signal` is aborted. */
export async function runRequest<Result>(
  transport: FeedTransport,
  send: (client: Client<paths>) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const client = createClient<paths>({
    baseUrl: transport.baseUrl,
    fetch: async (request) =>
      transport
        .fetch(request.url, {
          method: request.method,
          headers: request.headers,
          body: request.method === 'POST' ? await request.text() : undefined,
          // A cookie from a proxy or CDN would be a device identifier.
          credentials: 'omit',
          signal: controller.signal,
        })
        .catch(throwNetworkError),
  });
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await send(client);
  } catch (error) {
    abort();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abort);
  }
}
