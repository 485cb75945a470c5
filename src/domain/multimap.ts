/** Appends `value` to the list of `key`, and creates that list if it is absent. */
export function appendValue<Key, Value>(
  valuesByKey: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}
