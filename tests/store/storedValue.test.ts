import * as v from 'valibot';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createStoredValue } from '../../src/store/persistence/storedValue';

/** Format 1 is a number of kilometres, format 2 is `{ km }`, and format 3 is `{ metres }`. */
function openDistance(storedText: string) {
  const storage = createMemoryStorage(new Map([['distance', storedText]]));
  const stored = createStoredValue({
    storage,
    key: 'distance',
    schema: v.object({ metres: v.number() }),
    migrations: [
      v.pipe(
        v.number(),
        v.transform((km) => ({ km })),
      ),
      v.pipe(
        v.object({ km: v.number() }),
        v.transform(({ km }) => ({ metres: km * 1000 })),
      ),
    ],
    defaultValue: { metres: 0 },
  });
  return { stored, getStoredText: () => storage.entries.get('distance') };
}

test.each([
  '{"formatVersion":1,"value":5}',
  '{"formatVersion":2,"value":{"km":5}}',
  '{"formatVersion":3,"value":{"metres":5000}}',
])('%s is read in the current format', async (text) => {
  expect(await openDistance(text).stored.read()).toEqual({ metres: 5000 });
});

test('reading an older format writes nothing', async () => {
  const { stored, getStoredText } = openDistance('{"formatVersion":1,"value":5}');
  await stored.read();
  expect(getStoredText()).toBe('{"formatVersion":1,"value":5}');
});

test('an update of an older format writes the current one', async () => {
  const { stored, getStoredText } = openDistance('{"formatVersion":1,"value":5}');
  await stored.update(({ metres }) => ({ metres: metres + 1 }));
  expect(getStoredText()).toBe('{"formatVersion":3,"value":{"metres":5001}}');
});

test.each(['{"formatVersion":1,"value":"five"}', '{"formatVersion":0,"value":5}', '{"format'])(
  'the corrupt value %s is read as the default',
  async (text) => {
    expect(await openDistance(text).stored.read()).toEqual({ metres: 0 });
  },
);

test('an update of a newer format rejects and writes nothing', async () => {
  const { stored, getStoredText } = openDistance('{"formatVersion":4,"value":{"feet":3}}');
  await expect(stored.update(() => ({ metres: 1 }))).rejects.toThrow('has formatVersion 4');
  expect(getStoredText()).toBe('{"formatVersion":4,"value":{"feet":3}}');
});
