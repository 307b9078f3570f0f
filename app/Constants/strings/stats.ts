import { counted, numeral } from './common';

export const STATS = {
  percent: (rate: number | null) => (rate === null ? '–' : `${rate}%`),
  rateName: (rate: number | null) =>
    rate === null ? 'No completion rate' : `Completion rate, ${rate}%`,
  noTasks: 'No tasks this month',
  dueSoFar: (rate: number) => `${rate}% of those due so far`,
  change: (points: number, month: string) =>
    points === 0
      ? `Level with ${month}`
      : `${points > 0 ? 'Up' : 'Down'} ${counted(Math.abs(points), 'point')} from ${month}`,
  onTimer: 'on the timer',
  timeBefore: (duration: string, month: string) => `${duration} in ${month}`,
  doneEachDay: 'Done each day',
  bar: (day: string, done: number) => `${day}, ${numeral(done)} done`,
  goals: 'By goal',
  goal: 'Goal',
  columns: ['Done', 'Rate', 'Minutes'],
  archived: 'Archived',
  timerMinutes: (minutes: number) => counted(minutes, 'timer minute'),
  chooseGoal: 'Choose a goal to see its year and streaks.',
  opensYear: 'Opens its year and streaks',
} as const;
