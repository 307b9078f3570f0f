// The vocabulary of actions: each builds an `Edit` for the one commit path.
import { RECORDS_PER_COMMIT } from '@Constants/limits';
import { stampOf, valueOf } from '@Sync/merge';
import { defaultsOf, entityOf, hasContent, recordOf, WITHDRAWN } from '@Sync/record';
import { stamped } from '@Sync/stamping';
import type { Entities, EntityName, Fields, Task } from '@Types/entities';
import type { StampedRecord } from '@Types/records';
import type { Instant } from '@Types/time';
import { changedFields, sameJson } from '@Utils/json';
import { inSlices, type ReportProgress } from '@Utils/pacing';

import type { Edit, Outcome } from './persistence/applyEdit';
import type { Planner } from './planner';

/** Gives false when later changes have left it nothing to take back. */
export type Undo = () => Promise<unknown>;

export type Strength = 'deliberate' | 'weak';

export type Changes<Name extends EntityName> = Partial<Fields<Name>> & {
  deletedAt?: Instant | null;
};

/** A function decides from the stored copy, which may be newer than what the screen shows. */
type Decide<Name extends EntityName> = Changes<Name> | ((stored: Entities[Name]) => Changes<Name>);

export const arrival = (record: StampedRecord): Edit => ({
  entity: record.entity,
  id: record.id,
  incoming: record,
});

export const creation = <Name extends EntityName>(entity: Name, value: Entities[Name]): Edit =>
  arrival(recordOf(entity, value));

const changeBy =
  <Name extends EntityName>(decide: Decide<Name>, strength: Strength): Required<Edit>['change'] =>
  (record, pen) => {
    // A purged record has nothing left to edit or restore.
    if (!hasContent(record)) return record;
    const changes = typeof decide === 'function' ? decide(entityOf<Name>(record)) : decide;
    return stamped(record, changes, { ...pen, weak: strength === 'weak' });
  };

/** Stamps exactly the fields given. */
export const revision = <Name extends EntityName>(
  entity: Name,
  id: string,
  decide: Decide<Name>,
  strength: Strength = 'deliberate',
): Edit => ({ entity, id, change: changeBy(decide, strength) });

/** As `revision`, but a generated task is stored first, as the user saw it. */
export const taskRevision = (
  task: Task,
  decide: Decide<'task'>,
  strength: Strength = 'deliberate',
): Edit => {
  if (!task.routineId || task.editedAt !== undefined) {
    return revision('task', task.id, decide, strength);
  }
  const { title, goalId, reminderAt } = task;
  const keepAsShown = changeBy<'task'>(
    (stored) =>
      stored.editedAt === undefined ? changedFields(stored, { title, goalId, reminderAt }) : {},
    'weak',
  );
  const change = changeBy(decide, strength);
  return {
    ...creation('task', task),
    change: (record, pen) => change(keepAsShown(record, pen), pen),
  };
};

/** Takes back a creation. Unlike a deletion, it can't be restored and is never listed. */
export const withdrawal = (entity: EntityName, id: string): Edit =>
  revision(entity, id, { deletedAt: WITHDRAWN });

/** Long lists are stored a slice at a time; a failure keeps the slices before it. */
export const commitEach = async <Item>(
  planner: Planner,
  items: readonly Item[],
  editOf: (item: Item) => Edit,
  onProgress?: ReportProgress,
): Promise<Outcome[]> => {
  const outcomes: Outcome[] = [];
  const commitSlice = async (slice: Item[]): Promise<void> => {
    outcomes.push(...(await planner.repository.commit(slice.map(editOf))));
  };
  await inSlices(items, RECORDS_PER_COMMIT, commitSlice, onProgress);
  return outcomes;
};

const reversal = ({ before, after: { record: after } }: Outcome, strength: Strength): Edit => ({
  entity: before.entity,
  id: before.id,
  change: (record, pen) => {
    const fields = Object.keys(after.stamps).filter(
      (field) => !sameJson(stampOf(before, field), stampOf(after, field)),
    );
    // A task that has been ticked since it was moved stays on the day it was done.
    const watched = fields.includes('date') ? [...fields, 'done'] : fields;
    const editedSince = watched.some(
      (field) => !sameJson(valueOf(record, field), valueOf(after, field)),
    );
    if (editedSince) return record;
    const earlier = fields.map((field) => [
      field,
      valueOf(before, field) ?? defaultsOf(before.entity)[field] ?? null,
    ]);
    return changeBy(Object.fromEntries(earlier), strength)(record, pen);
  },
});

/** Puts the earlier values back as a new edit, except where something has changed them since. */
export const undoOf =
  (planner: Planner, outcomes: readonly Outcome[], strength: Strength = 'deliberate'): Undo =>
  async () => {
    const latestFirst = [...outcomes].reverse();
    const undone = await commitEach(planner, latestFirst, (outcome) => reversal(outcome, strength));
    return undone.length > 0;
  };

export const deleteRecord = async (
  planner: Planner,
  entity: EntityName,
  id: string,
): Promise<Undo> => {
  const deletion = revision(entity, id, { deletedAt: planner.nextInstant() });
  return undoOf(planner, await planner.repository.commit([deletion]));
};
