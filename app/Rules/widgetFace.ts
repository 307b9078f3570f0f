// What a widget draws from its snapshot. targets/widget/Face.swift does the same on iOS.
import type { WIDGET_NOTES } from '@Constants/strings/widget';
import { WIDGET_GRIDS } from '@Constants/widget';
import type { Instant } from '@Types/time';
import type { CheckOff, WidgetDay, WidgetSize, WidgetSnapshot, WidgetTask } from '@Types/widget';
import { chunksOf } from '@Utils/lists';
import { plannerDayAt } from '@Utils/wallClock';

export type WidgetNote = keyof typeof WIDGET_NOTES;

export interface WidgetFace {
  /** The small size has room for the label alone. */
  dDay: string | null;
  columns: WidgetTask[][];
  more: number;
  fraction: number;
  /** Stands in place of the tasks when there are none to list. */
  note: WidgetNote | null;
}

/** Without the tasks whose check-offs still wait for the app. Undefined beyond the snapshot. */
export const dayShownAt = (
  snapshot: WidgetSnapshot | undefined,
  now: Instant,
  waiting: readonly CheckOff[],
): WidgetDay | undefined => {
  const today = snapshot && plannerDayAt(now, snapshot.dayStartsAt);
  const found = snapshot?.days.find(({ day }) => day === today);
  if (!found) return undefined;
  const tasks = found.tasks.filter(({ id }) => !waiting.some(({ taskId }) => taskId === id));
  return { ...found, tasks, done: found.done + found.tasks.length - tasks.length };
};

const noteFor = ({ tasks, done, total }: WidgetDay): WidgetNote | null => {
  if (tasks.length > 0) return null;
  if (total === 0) return 'nothingPlanned';
  return done === total ? 'allDone' : 'outOfDate';
};

export const widgetFace = (day: WidgetDay | undefined, size: WidgetSize): WidgetFace => {
  if (!day) return { dDay: null, columns: [], more: 0, fraction: 0, note: 'outOfDate' };
  const { columns, rows } = WIDGET_GRIDS[size];
  const shown = day.tasks.slice(0, columns * rows);
  return {
    dDay: day.dDay && (size === 'small' ? day.dDay.label : `${day.dDay.label} ${day.dDay.title}`),
    columns: chunksOf(shown, rows),
    more: day.total - day.done - shown.length,
    fraction: day.total > 0 ? day.done / day.total : 0,
    note: noteFor(day),
  };
};
