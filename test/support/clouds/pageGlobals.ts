import { setMaxListeners } from 'node:events';

const items = new Map();
const events = new EventTarget();
// One window serves all the tests of a file, and each adds its listeners.
setMaxListeners(100, events);

globalThis.localStorage = {
  getItem: (key) => items.get(key) ?? null,
  setItem: (key, value) => void items.set(key, value),
  removeItem: (key) => void items.delete(key),
  key: (index) => [...items.keys()][index] ?? null,
  clear: () => items.clear(),
};
globalThis.window = Object.assign(events, { localStorage });
