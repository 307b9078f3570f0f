import { randomUUID } from 'node:crypto';

import { createLocks } from '@Utils/queue';
import { createSignal } from '@Utils/signal';
import { instantOf } from '@Utils/wallClock';

import { createStandInAiReport } from '../../dev/standIns/aiReport';
import { createStandInNotifier } from '../../dev/standIns/notifier';
import { createStandInWidgetHost } from '../../dev/standIns/widgetHost';
import { createMmkvStorage } from '../../platform/phone/mmkvStorage';
import { createMemoryMmkv } from './memoryMmkv';
import { createTestFiles } from './testFiles';
import { createTestShell } from './testShell';

/** Stands still until a test moves it. */
export const createTestClock = (start = '2027-01-08T09:00') => {
  const minutes = createSignal();
  let now = instantOf(start);
  const advance = (milliseconds) => {
    now += milliseconds;
    minutes.emit();
  };
  return {
    now: () => now,
    onMinute: minutes.subscribe,
    advance,
    set: (wallTime) => advance(instantOf(wallTime) - now),
  };
};

export const createTestLifecycle = () => {
  const [foreground, background, online] = [createSignal(), createSignal(), createSignal()];
  let inFront = true;
  return {
    isInFront: () => inFront,
    onForeground: foreground.subscribe,
    onBackground: background.subscribe,
    onOnline: online.subscribe,
    comeOnline: online.emit,
    comeToFront: () => {
      inFront = true;
      foreground.emit();
    },
    goToBackground: () => {
      inFront = false;
      background.emit();
    },
  };
};

export const createTestDevice = ({
  mmkv = createMemoryMmkv(),
  clock = createTestClock(),
  ...parts
} = {}) => ({
  mmkv,
  storage: createMmkvStorage(mmkv),
  clock,
  lifecycle: createTestLifecycle(),
  exclusively: createLocks(),
  newId: randomUUID,
  notifier: createStandInNotifier({ clock }),
  aiReport: createStandInAiReport(),
  files: createTestFiles(),
  clouds: [],
  widget: createStandInWidgetHost(),
  shell: createTestShell(),
  ...parts,
});
