import { WIDGET_TASKS_PER_DAY } from '@Constants/widget';
import type { DDay, Task } from '@Types/entities';
import type { Day } from '@Types/time';
import type { WidgetDay, WidgetSnapshot } from '@Types/widget';
import { shortDayName } from '@Utils/dayNames';
import { memoizeByObject } from '@Utils/memoize';

import { dDayLabel, pinnedDDays } from './dDays';
import { type GoalTasks, sumOfRings } from './rings';

export interface PlannedDay {
  day: Day;
  rings: readonly GoalTasks[];
}

// The memo is left out for its size. An absent field loses every merge; a blank one might win.
const copyOf = memoizeByObject(({ memo, ...shown }: Task) => JSON.stringify(shown));

// Swift refuses a whole JSON text for one half of a surrogate pair.
const wellFormed = (text: string): string => text.replace(/[\ud800-\udfff]/gu, '\ufffd');

export const widgetDay = ({ day, rings }: PlannedDay, dDays: readonly DDay[]): WidgetDay => {
  const [dDay] = pinnedDDays(dDays, day);
  return {
    day,
    name: shortDayName(day, day),
    dDay: dDay ? { label: dDayLabel(dDay.targetDate, day), title: wellFormed(dDay.title) } : null,
    ...sumOfRings(rings),
    tasks: rings
      .flatMap(({ goal, tasks }) => tasks.map((task) => ({ task, color: goal.color })))
      .filter(({ task }) => !task.done)
      .slice(0, WIDGET_TASKS_PER_DAY)
      .map(({ task, color }) => ({
        id: task.id,
        title: wellFormed(task.title),
        color,
        copy: copyOf(task),
      })),
  };
};

export const widgetSnapshot = (
  days: readonly PlannedDay[],
  dDays: readonly DDay[],
  dayStartsAt: number,
): WidgetSnapshot => ({ dayStartsAt, days: days.map((day) => widgetDay(day, dDays)) });
