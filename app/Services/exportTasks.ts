import { goalOf } from '@Rules/goals';
import { ringsOf } from '@Rules/rings';
import type { ExportRange } from '@Rules/spreadsheet/exportRange';
import { SHEET_OPENING, sheetFileName, sheetLines, sheetRowOf } from '@Rules/spreadsheet/taskSheet';
import { newestFirst } from '@Rules/tasks';
import { totalSeconds } from '@Rules/timer';
import type { Planner } from '@Store/planner';
import { undatedTasks } from '@Store/storedRecords';
import type { Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { daysOfMonth } from '@Utils/days';
import { inSlices, type ReportProgress } from '@Utils/pacing';

const ROWS_WRITTEN_AT_ONCE = 1000;

export interface ExportChoice {
  range: ExportRange;
  withInbox: boolean;
}

export type ExportResult =
  { outcome: 'nothingToExport' } | { outcome: 'exported'; fileName: string; rows: number };

const timerSecondsOf = ({ views }: Planner, task: Task): number =>
  // An untouched routine task has no sessions, and its id is costly to work out.
  task.routineId && task.editedAt === undefined ? 0 : totalSeconds(views.sessionsOf(task.id) ?? []);

/** Builds the spreadsheet and hands it to the user. Rejects when either step fails. */
export const exportTasks = async (
  planner: Planner,
  { range: { first, last }, withInbox }: ExportChoice,
  onProgress?: ReportProgress,
): Promise<ExportResult> => {
  await planner.read((views) => views.allSessions());
  const { getState } = planner.store;
  const parts = [SHEET_OPENING];
  const daysWritten: Day[] = [];
  let rows = 0;

  const rowOf = (task: Task): string[] =>
    sheetRowOf(task, goalOf(getState().goals, task.goalId), timerSecondsOf(planner, task));
  const write = (tasks: readonly Task[]): Promise<void> => {
    rows += tasks.length;
    return inSlices(tasks, ROWS_WRITTEN_AT_ONCE, (some) => parts.push(sheetLines(some.map(rowOf))));
  };

  const writeDays = async (days: readonly Day[]): Promise<void> => {
    const lists = await planner.read((views) => {
      const found = days.map(views.tasksOn);
      return found.every((tasks) => tasks !== undefined) ? found : undefined;
    });
    daysWritten.push(...days.filter((_, index) => lists[index]?.length));
    const byGoal = lists.flatMap((tasks) => ringsOf(tasks, getState().goals));
    await write(byGoal.flatMap(({ tasks }) => tasks));
  };

  const inRange = (day: Day): boolean => day >= (first ?? day) && day <= (last ?? day);
  const daysByMonth = planner.views
    .monthsInUse()
    .map((month) => daysOfMonth(month).filter(inRange))
    .filter((days) => days.length > 0);
  await inSlices(daysByMonth, 1, ([days = []]) => writeDays(days), onProgress);

  if (withInbox) {
    const undated = await undatedTasks(planner);
    await write(undated.sort(newestFirst).reverse());
  }
  if (rows === 0) return { outcome: 'nothingToExport' };

  const opening = first ?? daysWritten[0] ?? last ?? getState().today;
  const fileName = sheetFileName(opening, last ?? daysWritten[daysWritten.length - 1] ?? opening);
  await planner.device.files.handOver({ name: fileName, type: 'text/csv', parts });
  return { outcome: 'exported', fileName, rows };
};
