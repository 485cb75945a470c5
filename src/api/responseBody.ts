import { NetworkError, throwNetworkError } from './requestFailure';

/** Limits inactivity, not total duration, so a slow download that makes progress completes. */
const STALL_TIMEOUT_MS = 30_000;
const MAX_BODY_BYTES = 64 * 1024 * 1024;

type ChunkListener = (text: string, receivedBytes: number) => void | Promise<void>;

/** Rejects when `operation` is still pending after `timeoutMs`. */
export async function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = STALL_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new NetworkError(`No data received for ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Decodes `body` as UTF-8, and reads the next chunk only after `onChunk` has resolved. */
export async function readBody(
  body: ReadableStream<Uint8Array>,
  onChunk: ChunkListener,
  stallTimeoutMs?: number,
): Promise<void> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let receivedBytes = 0;
  for (;;) {
    const { done, value } = await withTimeout(
      reader.read().catch(throwNetworkError),
      stallTimeoutMs,
    );
    if (done) return;
    receivedBytes += value.byteLength;
    if (receivedBytes > MAX_BODY_BYTES) {
      throw new Error(`Response body exceeds ${MAX_BODY_BYTES} bytes`);
    }
    await onChunk(decoder.decode(value, { stream: true }), receivedBytes);
  }
}
