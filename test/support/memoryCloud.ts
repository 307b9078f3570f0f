import { randomUUID } from 'node:crypto';

import { passSetupFor } from '@Services/sync/passSetup';
import { runPass } from '@Sync/pass';
import { memoizeByObject } from '@Utils/memoize';

export const changeFileOf = (records, header = {}) => ({
  version: 1,
  deviceId: randomUUID(),
  seq: 1,
  generation: 1,
  records,
  ...header,
});

/** A folder in memory. `before` runs ahead of each call, and may wait or throw. */
export const createMemoryFolder = (files = new Map()) => {
  const call =
    (kind, work) =>
    async (...args) => {
      folder.calls.push(kind);
      await folder.before(kind, ...args);
      return work(...args);
    };
  const folder = {
    files,
    calls: [],
    before: (_kind, _name, _bytes) => undefined,
    list: call('list', () => [...folder.files.keys()]),
    read: call('read', (name) => folder.files.get(name) ?? null),
    write: call('write', (name, bytes) => void folder.files.set(name, bytes)),
    remove: call('remove', (name) => void folder.files.delete(name)),
    /** Adds a file as some other device would, and gives its name. */
    drop: (bytes) => {
      const name = `${randomUUID()}-1.json`;
      folder.files.set(name, bytes);
      return name;
    },
    texts: () => [...folder.files.values()].map((bytes) => new TextDecoder().decode(bytes)),
  };
  return folder;
};

export const createMemoryCloud = (parts = {}) => ({
  id: 'memory',
  wording: { name: 'Memory', connect: 'Connect', hint: '' },
  onByDefault: true,
  folder: createMemoryFolder(),
  connect: async () => true,
  reconnect: async () => true,
  disconnect: async () => undefined,
  ...parts,
});

const setupsOf = memoizeByObject((planner) =>
  memoizeByObject((cloud) => passSetupFor(planner, cloud)),
);

/** One pass, without the service and its timers. A cloud's `limits` replace the usual ones. */
export const passOver = (cloud, planner, agreed = false) => {
  const setup = setupsOf(planner)(cloud);
  return runPass({ ...setup, limits: cloud.limits ?? setup.limits }, agreed);
};

export const syncInTurn = async (cloud, ...planners) => {
  for (const planner of planners) await passOver(cloud, planner);
};

export const waitingFor = (cloud, planner) => setupsOf(planner)(cloud).ledger.countWaiting();
