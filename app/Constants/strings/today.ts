import { counted, numeral } from './common';

export const TODAY = {
  noGoals: 'No goals yet – create your first goal',
  noGoalsLine: 'Each goal gets a ring. Finish the day’s tasks to close it.',
  createGoal: 'Create goal',
  dayMenu: 'Day menu',
  goToDate: 'Go to a date',
} as const;

export const CARRY_OVER = {
  heading: (count: number) => `${numeral(count)} unfinished from earlier`,
  counting: 'Counting unfinished tasks…',
  toTomorrow: 'Move unfinished to tomorrow',
  toToday: 'Move to today',
  caption: (count: number, day: string) => `${counted(count, 'task')} to ${day}`,
  namedToday: (day: string) => `today, ${day}`,
  moved: (count: number, day: string) => `Moved ${counted(count, 'task')} to ${day}`,
  showMore: (count: number) => `Show more (${numeral(count)})`,
  leaveNamed: (title: string) => `Leave as missed: ${title}`,
  leaveRoutines: 'Leave routine tasks as missed',
  leaveAll: 'Leave all as missed',
  leaveCaption: (count: number) =>
    count === 1 ? '1 task stays on its day' : `${counted(count, 'task')} stay on their days`,
  left: (count: number) => `Left ${counted(count, 'task')} as missed`,
} as const;
