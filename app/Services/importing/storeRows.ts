import { GOAL_COLORS } from '@Constants/goalColors';
import { RECORDS_PER_COMMIT } from '@Constants/limits';
import { suggestedColor } from '@Rules/goals';
import { goalFinder } from '@Rules/importing/matching';
import type { Reading, Schedule } from '@Rules/importing/reading';
import { sessionTimesOf } from '@Rules/importing/sessionTimes';
import { generateTask, nextDayOf } from '@Rules/routines';
import { draftGoal } from '@Store/actions/goals';
import { draftRoutine } from '@Store/actions/routines';
import { draftTask } from '@Store/actions/tasks';
import { creation, taskRevision } from '@Store/edits';
import type { Edit } from '@Store/persistence/applyEdit';
import type { Planner } from '@Store/planner';
import type { Goal } from '@Types/entities';
import type { StampedRecord } from '@Types/records';
import { remembered } from '@Utils/memoize';
import { inSlices, type ReportProgress } from '@Utils/pacing';

const taskEdits = (planner: Planner, reading: Reading, goalId: string): Edit[] => {
  const { title, date, reminderTime, memo, done, doneAt } = reading;
  const reminderAt = date && reminderTime && (`${date}T${reminderTime}` as const);
  const draft = draftTask(planner, { goalId, title, date, reminderAt, memo });
  const createdAt = Math.min(reading.createdAt ?? Infinity, draft.createdAt);
  const task = creation('task', { ...draft, done, doneAt, createdAt });
  if (reading.timerSeconds === 0) return [task];

  const { clock, newId } = planner.device;
  const times = sessionTimesOf(reading, clock.now());
  return [task, creation('timerSession', { ...times, id: newId(), taskId: draft.id, createdAt })];
};

const routineEdits = (
  planner: Planner,
  { title, reminderTime, memo }: Reading,
  goalId: string,
  schedule: Schedule,
): Edit[] => {
  const { today, settings } = planner.store.getState();
  const routine = draftRoutine(planner, { ...schedule, goalId, title, reminderTime });
  const firstDay = memo ? nextDayOf(routine, today) : undefined;
  const firstTask = firstDay && generateTask(routine, firstDay, settings.dayStartsAt);
  return [creation('routine', routine), ...(firstTask ? [taskRevision(firstTask, { memo })] : [])];
};

/**
 * A row is stored in one commit with its timer session and its new goal. After a failure every row
 * is therefore whole or absent, and `onStored` has heard of exactly those that are whole.
 */
export const storeRows = (
  planner: Planner,
  readings: readonly Reading[],
  onStored: (rows: Reading[], records: StampedRecord[]) => void,
  onProgress?: ReportProgress,
): Promise<void> => {
  const { goals } = planner.store.getState();
  const findGoal = goalFinder(goals);
  const goalsByName = new Map<string, Goal>();
  const newGoals: Goal[] = [];

  const newGoal = (name: string): Goal => {
    const aRoundAgo = newGoals[newGoals.length - GOAL_COLORS.length];
    const color = aRoundAgo?.color ?? suggestedColor([...goals, ...newGoals]);
    const goal = draftGoal(planner, { name, color });
    newGoals.push(goal);
    return goal;
  };

  const editsOf = (reading: Reading): Edit[] => {
    const goal = remembered(
      goalsByName,
      reading.goalName,
      (name) => findGoal(name) ?? newGoal(name),
    );
    return reading.schedule
      ? routineEdits(planner, reading, goal.id, reading.schedule)
      : taskEdits(planner, reading, goal.id);
  };

  const store = async (rows: Reading[]): Promise<void> => {
    const goalsStored = newGoals.length;
    const edits = rows.flatMap(editsOf);
    const goalEdits = newGoals.slice(goalsStored).map((goal) => creation('goal', goal));
    const outcomes = await planner.repository.commit([...goalEdits, ...edits]);
    onStored(
      rows,
      outcomes.map(({ after }) => after.record),
    );
  };
  return inSlices(readings, RECORDS_PER_COMMIT, store, onProgress);
};
