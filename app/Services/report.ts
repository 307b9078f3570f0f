import { SECOND_MS } from '@Constants/durations';
import type { Figures, MonthStats } from '@Rules/stats';
import type { Planner } from '@Store/planner';
import type { ReportFigures, ReportStats } from '@Types/aiReport';
import type { Day, Month } from '@Types/time';
import { fullDayName, monthName } from '@Utils/dayNames';
import { monthOf } from '@Utils/days';
import { wholeMinutes } from '@Utils/durationNames';

import { canReport, statsOf } from './stats';

export const REPORT_TIMEOUT_MS = 45 * SECOND_MS;

/** Built-in models take about 4,000 tokens, answer included. */
const GOALS_TOLD = 12;

export type ReportResult =
  { outcome: 'written'; text: string } | { outcome: 'failed' | 'unavailable' | 'nothingToReport' };

const figuresOf = ({ done, total, rate, seconds }: Figures): ReportFigures => ({
  tasksDone: done,
  tasksPlanned: total,
  percentDone: rate,
  timerMinutes: wholeMinutes(seconds),
});

const isEmpty = ({ total, seconds }: Figures): boolean => total + seconds === 0;

const reportStatsOf = (stats: MonthStats, today: Day): ReportStats => ({
  month: monthName(stats.month),
  monthIsOver: stats.month < monthOf(today),
  ...figuresOf(stats),
  percentDoneOfThoseDueSoFar: stats.isCurrent ? stats.rateSoFar : null,
  percentagePointsGainedSinceMonthBefore: stats.rateChange,
  daysWithSomethingDone: stats.days.filter(({ done }) => done > 0).length,
  bestDay: stats.bestDay && {
    date: fullDayName(stats.bestDay.day, today),
    tasksDone: stats.bestDay.done,
  },
  goals: stats.goals
    .filter((row) => !isEmpty(row))
    .sort((a, b) => b.total - a.total)
    .slice(0, GOALS_TOLD)
    .map((row) => ({ name: row.goal.name, ...figuresOf(row) })),
});

const write = async (
  planner: Planner,
  month: Month,
  signal: AbortSignal,
): Promise<ReportResult> => {
  if (!(await canReport(planner))) return { outcome: 'unavailable' };
  const stats = await planner.read(() => statsOf(planner, month));
  if (isEmpty(stats)) return { outcome: 'nothingToReport' };
  if (signal.aborted) return { outcome: 'failed' };
  const told = reportStatsOf(stats, planner.store.getState().today);
  const text = (await planner.device.aiReport.summarize(told, signal)).trim();
  return text ? { outcome: 'written', text } : { outcome: 'failed' };
};

/** Calls `onResult` once, unless the function that it returns has cancelled the request first. */
export const requestReport = (
  planner: Planner,
  month: Month,
  onResult: (result: ReportResult) => void,
): (() => void) => {
  const request = new AbortController();
  const cancel = (): void => {
    clearTimeout(timer);
    request.abort();
  };
  const finish = (result: ReportResult): void => {
    if (request.signal.aborted) return;
    cancel();
    onResult(result);
  };
  const fail = (): void => finish({ outcome: 'failed' });

  const timer = setTimeout(fail, REPORT_TIMEOUT_MS);
  write(planner, month, request.signal).then(finish, fail);
  return cancel;
};
