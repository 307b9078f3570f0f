import { counted } from './common';

export const SEARCH = {
  field: 'Search titles and memos',
  invitation: 'Find any task',
  invitationLine: 'Every title and memo is searched, however long ago you wrote it.',
  count: (tasks: number) => counted(tasks, 'task'),
  countSoFar: (tasks: number) => `${counted(tasks, 'task')} so far – searching older history…`,
  nothing: 'No tasks found',
  nothingLine: 'Try fewer words, or another spelling.',
} as const;
