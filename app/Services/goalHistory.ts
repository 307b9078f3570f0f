import { goalOf } from '@Rules/goals';
import { endsRun, ringsOfGoal, type Runs, runsOf } from '@Rules/runs';
import type { DayTally } from '@Rules/stats';
import type { Planner } from '@Store/planner';
import type { Month } from '@Types/time';
import { monthOf } from '@Utils/days';
import { breathe, startStretch } from '@Utils/pacing';

const LONGEST_STRETCH_MS = 10;

export interface HistoryListener {
  onMonth(month: Month, rings: readonly DayTally[]): void;
  /** The current run comes as soon as its start is found, the best once all history is in. */
  onRuns(runs: Partial<Runs>): void;
  onFailure(error: unknown): void;
}

/**
 * Tells a goal's rings in the months on show, then its runs, and again after every change. History
 * is read a month at a time, the latest first, and only until the returned function is called.
 */
export const followGoalHistory = (
  planner: Planner,
  goalId: string,
  shownMonths: readonly Month[],
  listener: HistoryListener,
): (() => void) => {
  let latestWalk = 0;

  const walk = async (): Promise<void> => {
    const thisWalk = ++latestWalk;
    const { goals, today } = planner.store.getState();
    const { archived } = goalOf(goals, goalId);
    let isStretchOver = startStretch(LONGEST_STRETCH_MS);

    const ringsIn = async (month: Month): Promise<DayTally[]> => {
      const tasks = await planner.read((views) => views.tasksIn(month));
      if (isStretchOver()) {
        await breathe();
        isStretchOver = startStretch(LONGEST_STRETCH_MS);
      }
      // As on the calendar, an archived goal has no days to come.
      return ringsOfGoal(tasks, goals, goalId).filter(({ day }) => !archived || day <= today);
    };

    for (const month of shownMonths) {
      const rings = await ringsIn(month);
      if (thisWalk !== latestWalk) return;
      listener.onMonth(month, rings);
    }

    const past = planner.views.monthsInUse().filter((month) => month <= monthOf(today));
    const history: DayTally[] = [];
    let knowsCurrent = false;
    for (const month of past.reverse()) {
      const rings = await ringsIn(month);
      if (thisWalk !== latestWalk) return;
      history.unshift(...rings);
      if (knowsCurrent || !rings.some((ring) => endsRun(ring, today))) continue;
      knowsCurrent = true;
      listener.onRuns({ current: runsOf(history, today).current });
    }
    listener.onRuns(runsOf(history, today));
  };

  const start = (): void => void walk().catch(listener.onFailure);
  const stopFollowing = planner.onChange(start);
  start();
  return () => {
    latestWalk += 1;
    stopFollowing();
  };
};
