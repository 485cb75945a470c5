export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Wraps `task` so that a call made while it runs shares the pending result. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let pending: Promise<Result> | null = null;
  return () => {
    pending ??= task().finally(() => {
      pending = null;
    });
    return pending;
  };
}

/** Lets input and rendering run between two steps of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export interface Timer {
  /** Replaces the pending timeout, if any. */
  schedule(delayMs: number): void;
  cancel(): void;
}

export function createTimer(callback: () => void): Timer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(delayMs) {
      clearTimeout(timeout);
      timeout = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(timeout),
  };
}
