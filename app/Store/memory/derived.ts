type Derive<Value> = (key: string, inputs: readonly unknown[], make: () => Value) => Value;

const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Gives the same value for a key until one of its inputs changes, so screens can skip a render. */
export const createDerived = <Value>(): Derive<Value> => {
  const cache = new Map<string, { inputs: readonly unknown[]; value: Value }>();
  return (key, inputs, make) => {
    const cached = cache.get(key);
    if (cached && sameItems(cached.inputs, inputs)) return cached.value;
    const made = make();
    const old = cached?.value;
    const value = Array.isArray(old) && Array.isArray(made) && sameItems(old, made) ? old : made;
    cache.set(key, { inputs, value });
    return value;
  };
};
