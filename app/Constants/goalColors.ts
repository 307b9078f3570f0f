import type { GoalColor } from '@Types/entities';

export const GOAL_COLORS: readonly GoalColor[] = [
  'red',
  'orange',
  'yellow',
  'lime',
  'green',
  'teal',
  'sky',
  'blue',
  'violet',
  'pink',
  'brown',
  'slate',
];
