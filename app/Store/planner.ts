import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@Types/device';
import type { StampedRecord } from '@Types/records';
import type { Subscribe } from '@Types/subscription';
import type { Day, Instant } from '@Types/time';
import { createSignal, stopAll } from '@Utils/signal';
import { plannerDayAt } from '@Utils/wallClock';

import { createLoader } from './memory/loader';
import { createMemory } from './memory/memory';
import { createRoutineViews, type RoutineViews } from './memory/routineViews';
import { createSessionViews, type SessionViews } from './memory/sessionViews';
import { createTaskViews, type TaskViews } from './memory/taskViews';
import { isDamagedSummary, rebuildSummaries } from './persistence/rebuildSummaries';
import { type Batch, createRepository, type Repository } from './persistence/repository';
import { isRecordKey, KEY, NewerStoreError } from './persistence/rows';
import { SHELF } from './persistence/shelves';
import type { PlannerState } from './state';

/**
 * A view answers from memory, with the same object until its answer changes. It gives undefined
 * while its records are still in the storage, and asking is what starts reading them.
 */
export type Views = TaskViews & SessionViews;

/** `clock`: the day or the time zone changed. `otherWindow`: it was stored by another window. */
export type ChangeCause = 'records' | 'settings' | 'clock' | 'otherWindow';

export interface Planner {
  device: Device;
  /** Lasts for one launch. A stored id would be copied along with the phone's data. */
  deviceId: string;
  store: StoreApi<PlannerState>;
  repository: Repository;
  views: Views;
  routines: RoutineViews;
  /** Waits until the view has an answer. Rejects when the store can't be read. */
  read<Value>(select: (views: Views) => Value | undefined): Promise<Value>;
  /** The time now, but never the same value twice, so new records keep their sequence. */
  nextInstant(): Instant;
  onChange: Subscribe<ChangeCause>;
  /** Tries again after the phase became `unreadable`. */
  reopen(): void;
  close(): void;
}

export const createPlanner = (device: Device): Planner => {
  const { clock, lifecycle, storage } = device;
  const deviceId = device.newId();
  const memory = createMemory();
  const changes = createSignal<ChangeCause>();
  const dayNow = (): Day => plannerDayAt(clock.now(), memory.lists().settings.dayStartsAt);
  const zoneNow = (): number => new Date(clock.now()).getTimezoneOffset();

  const store = createStore<PlannerState>(() => ({
    ...memory.lists(),
    phase: 'opening',
    today: dayNow(),
    revision: 0,
    setAside: 0,
    isStorageKept: true,
    clouds: [],
    syncControls: null,
  }));

  const publish = (more?: Partial<PlannerState>): void =>
    store.setState(({ revision }) => ({ ...memory.lists(), revision: revision + 1, ...more }));

  const absorb = (batch: Batch, wants: (record: StampedRecord) => boolean): void =>
    memory.absorb(batch.records.map(({ record }) => record).filter(wants), batch.others);

  const publishChange = (batch: Batch, cause: ChangeCause): void => {
    absorb(batch, (record) => memory.holds(record) || loader.follows(record));
    publish({ today: dayNow() });
    changes.emit(cause);
  };

  const fail = (error: unknown): void =>
    store.setState({ phase: error instanceof NewerStoreError ? 'newer' : 'unreadable' });

  const repository = createRepository(device, deviceId, {
    onCommitted: (batch) => publishChange(batch, batch.records.length > 0 ? 'records' : 'settings'),
    onSetAside: (count) => store.setState(({ setAside }) => ({ setAside: setAside + count })),
  });

  const loader = createLoader(repository, {
    onRead: (batch) => {
      // What memory holds is kept up to date, and reading it again would only cause renders.
      absorb(batch, (record) => !memory.holds(record));
      publish();
    },
    onFailure: fail,
  });

  const routines = createRoutineViews(memory, store.getState);
  const sources = { memory, loader, repository, routines, getState: store.getState };
  const views = { ...createTaskViews(sources), ...createSessionViews(sources) };

  const readCore = async (): Promise<string[]> => {
    let damaged: string[] = [];
    await repository.read({ shelves: [SHELF.core], keys: [KEY.settings] }, (batch) => {
      absorb(batch, () => true);
      damaged = batch.others.filter(isDamagedSummary).map(({ key }) => key);
    });
    return damaged;
  };

  const open = async (): Promise<void> => {
    const damaged = await readCore();
    if (damaged.length > 0) await rebuildSummaries(storage, damaged).then(readCore);
    const [setAside = 0] = await storage.countShelves([SHELF.setAside]);
    publish({ phase: 'ready', today: dayNow(), setAside });
  };

  const read: Planner['read'] = async (select) => {
    for (;;) {
      const { phase } = store.getState();
      if (phase === 'newer' || phase === 'unreadable') throw new Error(`The store is ${phase}`);
      const value = phase === 'ready' ? select(views) : undefined;
      if (value !== undefined) return value;
      await new Promise<void>((resolve) => {
        const stop = store.subscribe(() => resolve(stop()));
      });
    }
  };

  let zone = zoneNow();
  const followClock = (): void => {
    if (dayNow() === store.getState().today && zoneNow() === zone) return;
    zone = zoneNow();
    publish({ today: dayNow() });
    changes.emit('clock');
  };

  // Keys stay here until they are read, so that `reopen` can catch up after a failed read.
  const changedOutside = new Set<string[]>();
  const followOtherWindow = (keys: string[]): void => {
    if (!keys.some((key) => isRecordKey(key) || key === KEY.settings)) return;
    changedOutside.add(keys);
    repository
      .read({ keys }, (batch) => publishChange(batch, 'otherWindow'))
      .then(() => changedOutside.delete(keys), fail);
  };

  const subscriptions = [
    clock.onMinute(followClock),
    lifecycle.onForeground(followClock),
    storage.onOutsideWrite(followOtherWindow),
  ];

  let lastInstant = 0;
  open().catch(fail);

  return {
    device,
    deviceId,
    store,
    repository,
    views,
    routines,
    read,
    nextInstant: () => (lastInstant = Math.max(clock.now(), lastInstant + 1)),
    onChange: changes.subscribe,
    reopen: () => {
      loader.forgetPending();
      store.setState({ phase: 'opening' });
      changedOutside.forEach(followOtherWindow);
      open().catch(fail);
    },
    close: () => stopAll(subscriptions),
  };
};
