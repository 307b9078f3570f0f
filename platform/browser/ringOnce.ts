import { openDB } from 'idb';

import { DAY_MS } from '@Constants/durations';
import type { Reminder } from '@Types/notifier';
import { wallTimeAt } from '@Utils/wallClock';

const RUNG = 'rung';

/** More than any two time zones differ by. */
const KEPT_MS = 2 * DAY_MS;

/** True for the first window to ask. By wall-clock time, so a change of zone is no new reminder. */
const claim = async ({ taskId, at }: Reminder): Promise<boolean> => {
  const database = await openDB('dayrondo-reminders', 1, {
    upgrade: (empty) => empty.createObjectStore(RUNG),
  });
  const { store, done } = database.transaction(RUNG, 'readwrite');
  const key = `${wallTimeAt(at)} ${taskId}`;
  const [earlierClaims] = await Promise.all([
    store.count(key),
    store.put(true, key),
    store.delete(IDBKeyRange.upperBound(wallTimeAt(at - KEPT_MS))),
    done,
  ]).finally(() => database.close());
  return earlierClaims === 0;
};

export const ringOnce = async (reminder: Reminder, onTap: () => void): Promise<void> => {
  // With the storage full it must still ring; the tag then folds the windows' copies into one.
  if (!(await claim(reminder).catch(() => true))) return;
  const { taskId, at, title, body } = reminder;
  const options = { body, tag: `${taskId} ${at}`, icon: '/icons/icon-192.png', data: { taskId } };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onTap();
    };
  } catch {
    // Phone browsers refuse the constructor. Their taps come back through reminder-taps.js.
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, options);
  }
};
