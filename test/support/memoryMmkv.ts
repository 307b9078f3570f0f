/** MMKV's four calls over a Map. `beforeWrite` may throw, as a full disk or a crash would. */
export const createMemoryMmkv = (values = new Map()) => {
  const mmkv = {
    values,
    beforeWrite: (_name) => undefined,
    getString: (name) => values.get(name),
    getAllKeys: () => [...values.keys()],
    set: (name, value) => {
      mmkv.beforeWrite(name);
      values.set(name, value);
    },
    remove: (name) => {
      mmkv.beforeWrite(name);
      return values.delete(name);
    },
  };
  return mmkv;
};
