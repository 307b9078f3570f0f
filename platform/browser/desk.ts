import type { Workbox } from 'workbox-window';

import type { Desk } from '@Types/desk';

import { lifecycle } from '../lifecycle';

/** Shared by every window with unsaved work. An update waits until it can have it alone. */
const UNSAVED_WORK = 'dayrondo-unsaved-work';

/** The worker fetches the whole app, which must not compete with the launch. */
const REGISTER_AFTER_MS = 1500;

/**
 * Closing an editor sets off requests, and one that reaches the old worker as it is being stopped
 * leaves the new one waiting.
 */
const SETTLING_MS = 1000;

const whenNothingIsUnsaved = (act: () => void): void =>
  void navigator.locks.request(UNSAVED_WORK, act);

export const createDesk = (): Desk => {
  let workbox: Workbox | undefined;
  let isUpdateWaiting = false;

  const register = async (onWaiting: () => void): Promise<void> => {
    const { Workbox } = await import('workbox-window');
    workbox = new Workbox('/service-worker.js');
    workbox.addEventListener('waiting', () => {
      workbox?.addEventListener('controlling', () => whenNothingIsUnsaved(() => location.reload()));
      isUpdateWaiting = true;
      onWaiting();
    });
    await workbox.register();
  };

  return {
    keepStorage: () => navigator.storage.persist(),
    holdOpen: () => {
      const hold = new AbortController();
      const released = new Promise((resolve) => hold.signal.addEventListener('abort', resolve));
      void navigator.locks.request(UNSAVED_WORK, { mode: 'shared' }, () => released);
      addEventListener('beforeunload', (event) => event.preventDefault(), { signal: hold.signal });
      return () => hold.abort();
    },
    // Offline, or in a private window without workers, the app simply goes on as it is.
    onUpdateReady: (listener) => {
      const timer = setTimeout(() => Promise.allSettled([register(listener)]), REGISTER_AFTER_MS);
      const stopChecking = lifecycle.onForeground(() => {
        // Any other toast takes the offer's place, so it is made again.
        if (isUpdateWaiting) listener();
        void Promise.allSettled([workbox?.update()]);
      });
      return () => {
        clearTimeout(timer);
        stopChecking();
      };
    },
    takeUpdate: () =>
      whenNothingIsUnsaved(() => setTimeout(() => workbox?.messageSkipWaiting(), SETTLING_MS)),
  };
};
