import type { Day, Instant, TimeOfDay, WallTime, Weekday } from './time';

export type GoalColor =
  | 'red'
  | 'orange'
  | 'yellow'
  | 'lime'
  | 'green'
  | 'teal'
  | 'sky'
  | 'blue'
  | 'violet'
  | 'pink'
  | 'brown'
  | 'slate';

export interface Goal {
  id: string;
  name: string;
  color: GoalColor;
  order: number;
  archived: boolean;
  createdAt: Instant;
}

/** What a task's stamps say about it. These are read, never stored as fields. */
export interface StampTraits {
  /** The newest stamp. Absent until the user acts on the task. */
  editedAt?: Instant;
  /** A timer has run on this routine task. */
  timed?: boolean;
}

export interface Task extends StampTraits {
  id: string;
  goalId: string;
  title: string;
  /** Null while the task is in the Inbox. */
  date: Day | null;
  reminderAt: WallTime | null;
  done: boolean;
  doneAt: Instant | null;
  memo: string;
  routineId: string | null;
  routineDate: Day | null;
  order: number;
  createdAt: Instant;
  /** The task rests, and is not offered for carry-over, while this equals its date. */
  missedOn?: Day | null;
  /** Its routine had stopped falling on this day before the day passed. */
  lapsed?: boolean;
}

export interface Routine {
  id: string;
  goalId: string;
  title: string;
  repeat: 'daily' | 'weekdays';
  weekdays: Weekday[];
  startDate: Day;
  endDate: Day | null;
  reminderTime: TimeOfDay | null;
  /** The first day on which the routine's present form applies. */
  from: Day;
  createdAt: Instant;
}

/** The end is null while the timer is paused. */
export type Pause = [start: Instant, end: Instant | null];

export interface TimerSession {
  id: string;
  taskId: string;
  startedAt: Instant;
  endedAt: Instant | null;
  pauses: Pause[];
  seconds: number;
  createdAt: Instant;
}

export interface DDay {
  id: string;
  title: string;
  targetDate: Day;
  pinned: boolean;
  createdAt: Instant;
}

export interface Entities {
  goal: Goal;
  task: Task;
  routine: Routine;
  timerSession: TimerSession;
  dDay: DDay;
}

export type EntityName = keyof Entities;

export type Fields<Name extends EntityName> = Omit<Entities[Name], 'id' | keyof StampTraits>;

/** How far one goal got on one day. */
export interface Ring {
  goal: Goal;
  done: number;
  total: number;
}
