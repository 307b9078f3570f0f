// After a flight west the same wall-clock time comes round again. A phone does not say what it has
// shown, so the log keeps what was handed to it: whatever has since fallen due has rung.
import { DAY_MS } from '@Constants/durations';
import type { Planner } from '@Store/planner';
import type { Reminder } from '@Types/notifier';
import type { Instant } from '@Types/time';
import { sameJson } from '@Utils/json';
import { wallTimeAt } from '@Utils/wallClock';

const NOTE = 'reminders';

/** More than any two time zones differ by. */
const KEPT_MS = 2 * DAY_MS;

interface ReminderLog {
  hasFallenDue(reminder: Reminder): boolean;
  record(scheduled: readonly Reminder[]): Promise<void>;
}

const keyOf = ({ taskId, at }: Reminder): string => `${taskId} ${wallTimeAt(at)}`;

export const openReminderLog = async ({ repository, device }: Planner): Promise<ReminderLog> => {
  const stored = ((await repository.readNote(NOTE)) ?? {}) as Record<string, Instant>;
  const now = device.clock.now();
  const due = new Map(Object.entries(stored).filter(([, at]) => at <= now && at > now - KEPT_MS));
  return {
    hasFallenDue: (reminder) => due.has(keyOf(reminder)),
    record: async (scheduled) => {
      const entries = scheduled.map((reminder) => [keyOf(reminder), reminder.at] as const);
      const log = Object.fromEntries([...due, ...entries]);
      if (!sameJson(log, stored)) await repository.updateNote(NOTE, () => log);
    },
  };
};
