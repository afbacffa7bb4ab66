export function sumBy<T>(items: Iterable<T>, getValue: (item: T) => number): number {
  return Array.from(items).reduce((total, item) => total + getValue(item), 0);
}

export function omitKey<T>(record: Record<string, T>, key: string): Record<string, T> {
  const result = { ...record };
  delete result[key];
  return result;
}

/** Returns the value under `key`, creating and storing it on first use. */
export function getOrCreate<Value>(
  map: Map<string, Value>,
  key: string,
  createValue: () => Value,
): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}
