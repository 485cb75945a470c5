import { attemptStorage, type StoredValue } from './storedValue';

interface Removal<Entry> {
  entry: Entry;
  /** Restores `entry` at its former index. Resolves to false when storage fails. */
  undo(): Promise<boolean>;
}

export type RemovalOutcome<Entry> = Removal<Entry> | 'absent' | 'storageFailed';

export interface ListEditor<Entry> {
  /** Adds nothing when the list holds the key of `entry`. Resolves to false when storage fails. */
  prepend(entry: Entry): Promise<boolean>;
  remove(key: string): Promise<RemovalOutcome<Entry>>;
}

export function createListEditor<Entry>(
  stored: StoredValue<Entry[]>,
  getKey: (entry: Entry) => string,
): ListEditor<Entry> {
  function insertEntry(entry: Entry, index: number): Promise<boolean> {
    return attemptStorage(
      stored.update((entries) =>
        entries.some((other) => getKey(other) === getKey(entry))
          ? entries
          : [...entries.slice(0, index), entry, ...entries.slice(index)],
      ),
    );
  }

  return {
    prepend: (entry) => insertEntry(entry, 0),

    async remove(key) {
      const change = await stored
        .update((entries) => entries.filter((entry) => getKey(entry) !== key))
        .catch(() => null);
      if (!change) return 'storageFailed';
      const index = change.previous.findIndex((entry) => getKey(entry) === key);
      if (index === -1) return 'absent';
      const entry = change.previous[index];
      return { entry, undo: () => insertEntry(entry, index) };
    },
  };
}
