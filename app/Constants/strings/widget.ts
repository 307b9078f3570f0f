import { APP_NAME, numeral } from './common';

export const WIDGET = {
  name: 'Today',
  description: 'See what is left today and tick it off.',
  openApp: `Open ${APP_NAME}`,
  more: (count: number) => `+${numeral(count)} more`,
  tally: (done: number, total: number) => `${numeral(done)}/${numeral(total)}`,
  markDone: (title: string) => `Mark done: ${title}`,
  ticked: 'Marked done',
} as const;

export const WIDGET_NOTES = {
  allDone: { title: 'All done', line: 'Every ring is closed' },
  nothingPlanned: { title: 'Nothing planned', line: `Add a task in ${APP_NAME}` },
  outOfDate: { title: WIDGET.openApp, line: 'to see today’s tasks' },
} as const;
