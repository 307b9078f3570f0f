// How rows are recognised among the records that the planner already has.
import type { Goal } from '@Types/entities';
import type { Day } from '@Types/time';
import { memoize, remembered } from '@Utils/memoize';

export const foldedName = (name: string): string =>
  name.normalize().toLowerCase().replace(/\s+/g, ' ');

/** Of goals with the same name it gives the one spelled alike, and an active one if it can. */
export const goalFinder = (goals: readonly Goal[]): ((name: string) => Goal | undefined) => {
  const bestLast = [...goals].sort((a, b) => Number(a.archived) - Number(b.archived)).reverse();
  const exactly = new Map(bestLast.map((goal) => [goal.name, goal]));
  const loosely = new Map(bestLast.map((goal) => [foldedName(goal.name), goal]));
  return (name) => exactly.get(name) ?? loosely.get(foldedName(name));
};

export interface Likeness {
  goalName: string;
  title: string;
  /** Null is the Inbox. */
  place: Day | null | 'routine';
}

/** How many live records of one likeness no row has been matched with yet. */
export type Unmatched = Record<'done' | 'open', number>;

export interface MatchPool {
  add(likeness: Likeness, done: boolean): void;
  find(likeness: Likeness): Unmatched | undefined;
}

export const createMatchPool = (): MatchPool => {
  const counts = new Map<string, Unmatched>();
  const foldedGoal = memoize(foldedName);
  const keyOf = ({ goalName, title, place }: Likeness): string =>
    `${place}\n${foldedGoal(goalName)}\n${foldedName(title)}`;
  return {
    add: (likeness, done) => {
      remembered(counts, keyOf(likeness), () => ({ done: 0, open: 0 }))[done ? 'done' : 'open']++;
    },
    find: (likeness) => (counts.size > 0 ? counts.get(keyOf(likeness)) : undefined),
  };
};

/** Uses up one live record, so that each stands for a single row. False when none is left. */
export const claim = (unmatched: Unmatched, done: boolean): boolean =>
  unmatched[done ? 'done' : 'open']-- > 0;
