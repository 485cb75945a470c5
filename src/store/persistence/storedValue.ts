import * as v from 'valibot';
import { parseJson } from '../../api/json';
import { positiveCountSchema } from '../../domain/schemas';
import type { KeyValueStorage } from '../../services/services';
import { createSerialQueue } from '../concurrency';

interface StoredValueOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  /** The current format, whose `formatVersion` is `migrations.length + 1`. */
  schema: v.GenericSchema<unknown, Value>;
  /** Item `i` parses a value of format `i + 1` and outputs it in format `i + 2`. Append only. */
  migrations?: readonly v.GenericSchema[];
  /** Stands for a value that is missing or corrupt. */
  defaultValue: Value;
  /** Called with each value that was read from or written to `storage`. */
  onCommit?(value: Value): void;
}

/**
 * One JSON value in storage. Operations run one at a time and reject when storage fails. Nothing
 * is written until a read has succeeded, so a transient read failure cannot erase the value.
 * Reading a value of a newer format rejects, so that value is never overwritten either.
 */
export interface StoredValue<Value> {
  read(): Promise<Value>;
  /** Writes nothing when `transform` returns its argument. */
  update(transform: (current: Value) => Value): Promise<{ previous: Value; value: Value }>;
}

const envelopeSchema = v.object({ formatVersion: positiveCountSchema, value: v.unknown() });

export function createStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { storage, key, schema, migrations = [], defaultValue, onCommit } = options;
  const formatVersion = migrations.length + 1;
  const enqueue = createSerialQueue();
  let committed: { value: Value } | null = null;

  function commitValue(value: Value): Value {
    committed = { value };
    onCommit?.(value);
    return value;
  }

  function decodeValue(text: string): Value {
    const envelope = parseJson(text);
    if (!v.is(envelopeSchema, envelope)) return defaultValue;
    if (envelope.formatVersion > formatVersion) {
      throw new Error(
        `Key ${key} has formatVersion ${envelope.formatVersion}; the newest supported is ${formatVersion}`,
      );
    }
    let { value } = envelope;
    for (const migration of migrations.slice(envelope.formatVersion - 1)) {
      const migrated = v.safeParse(migration, value);
      if (!migrated.success) return defaultValue;
      value = migrated.output;
    }
    const parsed = v.safeParse(schema, value);
    return parsed.success ? parsed.output : defaultValue;
  }

  async function readOnce(): Promise<Value> {
    if (committed) return committed.value;
    return commitValue(decodeValue((await storage.getItem(key)) ?? ''));
  }

  return {
    read: () => enqueue(readOnce),
    update: (transform) =>
      enqueue(async () => {
        const previous = await readOnce();
        const value = transform(previous);
        if (value === previous) return { previous, value };
        // A rejected write may still have been applied, so the next operation reads again.
        committed = null;
        await storage.setItem(key, JSON.stringify({ formatVersion, value }));
        return { previous, value: commitValue(value) };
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
