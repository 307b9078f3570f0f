// The app's half of the exchange with a widget that runs in a process of its own.
import { WIDGET_DAYS_AHEAD } from '@Constants/widget';
import type { CheckOff, CheckOffQueue, WidgetHost } from '@Types/widget';
import { isObject, parseJson } from '@Utils/json';

/** The widget alone writes `checkOffs` and the app alone the others, so no write undoes another. */
export const SHARED_KEYS = { snapshot: 'snapshot', applied: 'applied', checkOffs: 'checkOffs' };

export interface SharedStorage {
  get(key: string): string | null;
  set(key: string, text: string): void;
}

export const createSharedStorageHost = (
  storage: SharedStorage,
  redraw: () => void,
): WidgetHost & { queue: CheckOffQueue } => {
  const listAt = (key: string): unknown[] => {
    const list = parseJson(storage.get(key) ?? '');
    return Array.isArray(list) ? list : [];
  };

  const queued = (): CheckOff[] =>
    listAt(SHARED_KEYS.checkOffs).filter(
      (entry): entry is CheckOff => isObject(entry) && typeof entry.id === 'string',
    );

  // iOS rations redraws that are asked for from the background.
  const share = (key: string, value: unknown): void => {
    const text = JSON.stringify(value);
    if (text === storage.get(key)) return;
    storage.set(key, text);
    redraw();
  };

  return {
    daysAhead: WIDGET_DAYS_AHEAD,
    publish: async (snapshot) => share(SHARED_KEYS.snapshot, snapshot),
    queue: {
      waiting: () => {
        const applied = new Set(listAt(SHARED_KEYS.applied));
        return queued().filter(({ id }) => !applied.has(id));
      },
      acknowledge: (checkOffs) => {
        const applied = new Set([...listAt(SHARED_KEYS.applied), ...checkOffs.map(({ id }) => id)]);
        const stillQueued = queued().flatMap(({ id }) => (applied.has(id) ? [id] : []));
        share(SHARED_KEYS.applied, stillQueued);
      },
    },
  };
};
