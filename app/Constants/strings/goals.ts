import type { GoalColor } from '@Types/entities';

import { counted } from './common';

export const GOALS = {
  editGoal: 'Edit goal',
  name: 'Name',
  namePlaceholder: 'Study, Fitness, Home…',
  color: 'Colour',
  archivedHeading: 'Archived',
  archivedLine: 'Archived goals keep their past rings and stats.',
  moveUp: 'Move up',
  moveDown: 'Move down',
  archive: 'Archive',
  unarchive: 'Unarchive',
  archived: (name: string) => `Archived ${name}`,
  unarchived: (name: string) => `${name} is back`,
  deleted: (name: string) => `Deleted ${name}`,
  deleteQuestion: (name: string) => `Delete ${name}?`,
  holds: (tasks: number, routines: number) =>
    `It holds ${counted(tasks, 'task')}${routines > 0 ? ` and ${counted(routines, 'routine')}` : ''}.`,
  holdsNothing: 'It holds no tasks.',
  deleteGoal: 'Delete goal',
  deleteTasksToo: 'Delete its tasks too',
  moveTasks: 'Move its tasks to another goal',
  moveTasksTo: 'Move its tasks to',
  archiveInstead: 'Archive it instead',
  archiveCaption: 'Hides the goal and keeps its history',
} as const;

export const COLOR_NAMES: Record<GoalColor, string> = {
  red: 'Red',
  orange: 'Orange',
  yellow: 'Yellow',
  lime: 'Lime',
  green: 'Green',
  teal: 'Teal',
  sky: 'Sky',
  blue: 'Blue',
  violet: 'Violet',
  pink: 'Pink',
  brown: 'Brown',
  slate: 'Slate',
};
