import { counted } from './common';

export const TASKS = {
  addTo: (goal: string) => `Add to ${goal}`,
  reminderAt: (time: string) => `Reminder at ${time}`,
  routine: 'Routine',
  carriedFrom: (day: string) => `from ${day}`,
  missed: 'Missed',
  nothingPlanned: 'Nothing planned',
  nothingPlannedLine: 'Add a task and this day gets its first ring.',
  addTask: 'Add a task',
  movedTo: (place: string) => `Moved to ${place}`,
  addedTo: (place: string) => `Added to ${place}`,
  ticked: (title: string, done: boolean) => `${done ? 'Ticked' : 'Unticked'} ${title}`,
  duplicated: 'Task duplicated',
  deleted: 'Task deleted',
} as const;

export const TASK_MENU = {
  today: 'Move to today',
  tomorrow: 'Move to tomorrow',
  anotherDate: 'Move to another date',
  setDate: 'Set date',
  inbox: 'Move to Inbox',
  anotherGoal: 'Move to another goal',
  duplicate: 'Duplicate',
} as const;

export const TASK_EDITOR = {
  titlePlaceholder: 'What needs doing?',
  date: 'Date',
  noDate: 'No date – it waits in the Inbox',
  reminder: 'Reminder',
  noReminder: 'No reminder',
  reminderNeedsDate: 'A reminder needs a date',
  reminderInPast: 'That time is in the past',
  memo: 'Memo',
  memoPlaceholder: 'Anything worth remembering',
  routine: 'Routine',
  deletedRoutine: 'A deleted routine',
  deletedMeanwhile: 'This task was deleted while you edited it. Restore it from Recently deleted.',
} as const;

export const TASK_DETAIL = {
  deleteTask: 'Delete task',
  deleteQuestion: 'Delete this task?',
  deleteBody: (title: string) => `“${title}” stays in Recently deleted for 30 days.`,
  move: 'Move',
  addMemo: 'Add a memo',
} as const;

export const INBOX = {
  count: (tasks: number) => `${counted(tasks, 'task')} without a date`,
  noneChosen: 'Choose a task',
  noneChosenLine: 'Its memo and timer show here.',
  empty: 'Inbox is empty',
  emptyLine: 'Tasks without a date wait here until you pick a day.',
} as const;
