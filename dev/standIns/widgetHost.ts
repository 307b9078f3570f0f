import { dayShownAt } from '@Rules/widgetFace';
import type { Device } from '@Types/device';
import type { Subscribe } from '@Types/subscription';
import type { Instant } from '@Types/time';
import type { CheckOff, WidgetDay, WidgetHost, WidgetSnapshot, WidgetTask } from '@Types/widget';
import { parseJson } from '@Utils/json';
import { createSignal } from '@Utils/signal';

import { createBrowserWidgetHost } from '../../platform/browser/widgetHost';
import {
  createSharedStorageHost,
  SHARED_KEYS,
  type SharedStorage,
} from '../../platform/phone/widget/sharedStorageHost';

/** The app's real half of the iOS exchange, and a stand-in for the half that is written in Swift. */
export interface StandInWidgetHost extends WidgetHost {
  storage: SharedStorage;
  onRedraw: Subscribe;
  shownAt(now: Instant): WidgetDay | undefined;
  checkOff(task: WidgetTask, phone: Pick<Device, 'clock' | 'newId' | 'notifier'>): Promise<void>;
}

const storageIn = (memory?: Storage): SharedStorage => {
  const texts = new Map<string, string>();
  return memory
    ? {
        get: (key) => memory.getItem(`dev-widget-${key}`),
        set: (key, text) => memory.setItem(`dev-widget-${key}`, text),
      }
    : { get: (key) => texts.get(key) ?? null, set: (key, text) => texts.set(key, text) };
};

/** In a browser, the badge and the compact window work as well. */
export const createStandInWidgetHost = (browser?: { memory: Storage }): StandInWidgetHost => {
  const storage = storageIn(browser?.memory);
  const redraws = createSignal();
  const host = createSharedStorageHost(storage, redraws.emit);
  const desk = browser && createBrowserWidgetHost();

  return {
    ...host,
    windows: desk?.windows,
    publish: async (snapshot) => {
      await host.publish(snapshot);
      await Promise.allSettled([desk?.publish(snapshot)]);
    },
    storage,
    onRedraw: redraws.subscribe,
    shownAt: (now) => {
      const snapshot = parseJson(storage.get(SHARED_KEYS.snapshot) ?? '');
      return dayShownAt(snapshot as WidgetSnapshot | undefined, now, host.queue.waiting());
    },
    checkOff: async ({ id: taskId, copy }, { clock, newId, notifier }) => {
      const checkOff: CheckOff = { id: newId(), taskId, copy, tappedAt: clock.now() };
      storage.set(SHARED_KEYS.checkOffs, JSON.stringify([...host.queue.waiting(), checkOff]));
      redraws.emit();
      await notifier.cancel(taskId);
    },
  };
};
