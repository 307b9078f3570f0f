import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@Types/device';
import type { Notifier, Permission, Reminder } from '@Types/notifier';
import { parseJson } from '@Utils/json';
import { createSignal } from '@Utils/signal';

const MEMORY_KEY = 'dev-notifier';

interface StandInState {
  permission: Permission;
  /** Soonest first. */
  scheduled: Reminder[];
  rung: Reminder[];
}

export interface StandInNotifier extends Notifier {
  store: StoreApi<StandInState>;
  setPermission(permission: Permission): void;
  tap(taskId: string): void;
}

interface StandInParts {
  clock: Clock;
  /** Keeps the state across a reload, as a phone does across a restart. */
  memory?: Pick<Storage, 'getItem' | 'setItem'>;
}

/** Keeps a list in place of ringing. Asked for an undecided permission, it grants it. */
export const createStandInNotifier = ({ clock, memory }: StandInParts): StandInNotifier => {
  const taps = createSignal<string>();
  const answers = createSignal();
  const store = createStore<StandInState>(() => ({
    permission: 'granted',
    scheduled: [],
    rung: [],
    ...(parseJson(memory?.getItem(MEMORY_KEY) ?? '') as Partial<StandInState>),
  }));
  const { getState, setState } = store;
  store.subscribe((state) => memory?.setItem(MEMORY_KEY, JSON.stringify(state)));

  clock.onMinute(() => {
    const { scheduled, rung } = getState();
    const due = scheduled.filter(({ at }) => at <= clock.now());
    if (due.length === 0) return;
    setState({ scheduled: scheduled.slice(due.length), rung: [...rung, ...due] });
  });

  const without = (id: string): Reminder[] =>
    getState().scheduled.filter(({ taskId }) => taskId !== id);

  const setPermission = (permission: Permission): void => {
    setState({ permission });
    answers.emit();
  };

  return {
    store,
    setPermission,
    tap: taps.emit,
    schedule: async (taskId, at, words) => {
      if (at <= clock.now()) throw new Error('A reminder must be in the future');
      const scheduled = [...without(taskId), { taskId, at, ...words }];
      setState({ scheduled: scheduled.sort((a, b) => a.at - b.at) });
      return taskId;
    },
    cancel: async (id) => setState({ scheduled: without(id) }),
    pending: async () => getState().scheduled,
    permission: async () => getState().permission,
    requestPermission: async () => {
      if (getState().permission === 'undecided') setPermission('granted');
      return getState().permission;
    },
    limitation: async () => null,
    onPermissionChange: answers.subscribe,
    onTap: taps.subscribe,
  };
};
