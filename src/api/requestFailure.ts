/** `network`: no server answered, or the connection broke. `server`: an error or unusable answer. */
export type RequestFailure = 'network' | 'server';

export class NetworkError extends Error {}

export function throwNetworkError(cause: unknown): never {
  throw new NetworkError('The connection failed', { cause });
}

/** Classifies the rejection of a request, or of the parsing of its body. */
export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof NetworkError ? 'network' : 'server';
}
