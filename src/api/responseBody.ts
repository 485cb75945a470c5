/** Limits inactivity, not total duration, so a slow download that makes progress completes. */
const STALL_TIMEOUT_MS = 30_000;
const MAX_BODY_BYTES = 64 * 1024 * 1024;

type ChunkListener = (text: string, receivedBytes: number) => void | Promise<void>;

/** Rejects when `operation` is still pending after `STALL_TIMEOUT_MS`. */
export async function withTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No data received for ${STALL_TIMEOUT_MS} ms`)),
      STALL_TIMEOUT_MS,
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
): Promise<void> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let receivedBytes = 0;
  for (;;) {
    const { done, value } = await withTimeout(reader.read());
    if (done) return;
    receivedBytes += value.byteLength;
    if (receivedBytes > MAX_BODY_BYTES) {
      throw new Error(`Response body exceeds ${MAX_BODY_BYTES} bytes`);
    }
    await onChunk(decoder.decode(value, { stream: true }), receivedBytes);
  }
}
