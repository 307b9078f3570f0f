import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

import { createIndexedDbStorage } from '../../../platform/browser/indexedDbStorage';
import { createMmkvStorage } from '../../../platform/phone/mmkvStorage';
import { createMemoryMmkv } from '../../support/memoryMmkv';

// An open channel would keep Node running after the tests.
globalThis.BroadcastChannel = class extends BroadcastChannel {
  constructor(name) {
    super(name);
    queueMicrotask(() => this.unref());
  }
};

const row = (key, text, ...shelves) => ({ key, text, shelves });
const write = (storage, ...rows) => storage.transact([], () => rows);
const keysOn = async (storage, ...shelves) =>
  (await storage.readShelves(shelves)).map(({ key }) => key).sort();

describe.each([
  ['MMKV', () => createMmkvStorage(createMemoryMmkv())],
  ['IndexedDB', () => createIndexedDbStorage(randomUUID())],
])('%s storage', (_name, createStorage) => {
  let storage;
  beforeEach(async () => {
    storage = createStorage();
    await write(storage, row('a', 'first', 'red', 'blue'), row('b', 'second', 'blue'));
  });

  it('finds rows by key and leaves out missing ones', async () => {
    expect(await storage.read(['b', 'missing'])).toEqual([{ key: 'b', text: 'second' }]);
    expect((await storage.keys()).sort()).toEqual(['a', 'b']);
  });

  it('finds and counts rows by shelf', async () => {
    expect(await keysOn(storage, 'red', 'blue', 'green')).toEqual(['a', 'a', 'b']);
    expect(await storage.countShelves(['red', 'blue', 'green'])).toEqual([1, 2, 0]);
  });

  it('keeps any text as it is', async () => {
    await write(storage, row('c', '\n수학 📚\r\n"'), row('d', ''));
    expect((await storage.read(['c', 'd'])).map(({ text }) => text)).toEqual([
      '\n수학 📚\r\n"',
      '',
    ]);
  });

  it('moves a rewritten row between shelves, the last write winning', async () => {
    await write(storage, row('a', 'between', 'gold'), row('a', 'moved', 'blue', 'green'));
    expect(await storage.countShelves(['red', 'gold', 'blue'])).toEqual([0, 0, 2]);
    expect(await storage.readShelves(['green'])).toEqual([{ key: 'a', text: 'moved' }]);
  });

  it('removes a row from every shelf', async () => {
    await write(storage, row('a', null));
    expect(await storage.read(['a'])).toEqual([]);
    expect(await keysOn(storage, 'red', 'blue')).toEqual(['b']);
  });

  it('loses no update when transactions overlap', async () => {
    const append = (mark) => storage.transact(['b'], ([{ text }]) => [row('b', text + mark)]);
    await Promise.all(['1', '2', '3'].map(append));
    expect(await storage.read(['b'])).toEqual([{ key: 'b', text: 'second123' }]);
  });

  it('passes on the error of a failed decision and stays usable', async () => {
    const failing = storage.transact(['a'], () => {
      throw new Error('No');
    });
    await expect(failing).rejects.toThrow('No');
    await write(storage, row('c', 'third', 'red'));
    expect(await keysOn(storage, 'red')).toEqual(['a', 'c']);
  });
});

it('MMKV storage holds all of a transaction or none, wherever it is cut short', async () => {
  const change = [row('a', 'new', 'blue'), row('b', 'added', 'blue')];
  let cutShort = 0;
  for (let writesLeft = 0; ; writesLeft = ++cutShort) {
    const mmkv = createMemoryMmkv();
    await write(createMmkvStorage(mmkv), row('a', 'old', 'red'));
    const before = new Map(mmkv.values);
    mmkv.beforeWrite = () => {
      if (writesLeft-- <= 0) throw new Error('Crash');
    };
    const [attempt] = await Promise.allSettled([write(createMmkvStorage(mmkv), ...change)]);
    if (attempt.status === 'fulfilled') break;

    await createMmkvStorage(createMemoryMmkv(mmkv.values)).read([]);
    expect(mmkv.values).toEqual(before);
  }
  expect(cutShort).toBeGreaterThan(4);
});

it('IndexedDB storage tells other windows which keys were written', async () => {
  const name = randomUUID();
  const [writer, reader] = [createIndexedDbStorage(name), createIndexedDbStorage(name)];
  const heard = new Promise((resolve) => reader.onOutsideWrite(resolve));
  await write(writer, row('a', 'first'));
  expect([...(await heard)]).toEqual(['a']);
});
