import * as v from 'valibot';
import { parseJson } from '../../api/json';
import type { KeyValueStorage } from '../../services/services';
import { createSerialQueue } from '../concurrency';

interface StoredValueOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  formatVersion: number;
  schema: v.GenericSchema<unknown, Value>;
  /** Stands for a value that is missing, corrupt or of another `formatVersion`. */
  defaultValue: Value;
  /** Called with each value that was read from or written to `storage`. */
  onCommit?(value: Value): void;
}

/**
 * One JSON value in storage. Operations run one at a time and reject when storage fails. Nothing
 * is written until a read has succeeded, so a transient read failure cannot erase the value.
 */
export interface StoredValue<Value> {
  read(): Promise<Value>;
  /** Writes nothing when `transform` returns its argument. */
  update(transform: (current: Value) => Value): Promise<Value>;
}

export function createStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { storage, key, formatVersion, schema, defaultValue, onCommit } = options;
  const envelopeSchema = v.object({ formatVersion: v.literal(formatVersion), value: schema });
  const enqueue = createSerialQueue();
  let committed: { value: Value } | null = null;

  function commitValue(value: Value): Value {
    committed = { value };
    onCommit?.(value);
    return value;
  }

  async function readOnce(): Promise<Value> {
    if (committed) return committed.value;
    const envelope = v.safeParse(envelopeSchema, parseJson((await storage.getItem(key)) ?? ''));
    return commitValue(envelope.success ? envelope.output.value : defaultValue);
  }

  return {
    read: () => enqueue(readOnce),
    update: (transform) =>
      enqueue(async () => {
        const current = await readOnce();
        const value = transform(current);
        if (value === current) return current;
        // A rejected write may still have been applied, so the next operation reads again.
        committed = null;
        await storage.setItem(key, JSON.stringify({ formatVersion, value }));
        return commitValue(value);
      }),
  };
}

/** Resolves to whether the storage `operation` succeeded. */
export function attemptStorage(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
