interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** What the cache holds for the key, made and kept if it holds nothing yet. */
export const remembered = <Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  make: (key: Key) => Value,
): Value => {
  let value = cache.get(key);
  if (value === undefined) {
    value = make(key);
    cache.set(key, value);
  }
  return value;
};

export const memoize = <Key extends string | number, Value>(
  make: (key: Key) => Value,
): ((key: Key) => Value) => {
  const cache = new Map<Key, Value>();
  return (key) => remembered(cache, key, make);
};

/** Keeps each result only as long as its argument lives. */
export const memoizeByObject = <Key extends object, Value>(
  make: (key: Key) => Value,
): ((key: Key) => Value) => {
  const cache = new WeakMap<Key, Value>();
  return (key) => remembered(cache, key, make);
};
