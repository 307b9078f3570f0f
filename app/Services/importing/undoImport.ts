import { RECORDS_PER_COMMIT } from '@Constants/limits';
import { commitEach, withdrawal } from '@Store/edits';
import type { Edit } from '@Store/persistence/applyEdit';
import { SHELF } from '@Store/persistence/shelves';
import type { Planner } from '@Store/planner';
import { findStoredTasks } from '@Store/storedRecords';
import type { EntityName } from '@Types/entities';
import type { StampedRecord } from '@Types/records';
import { sameJson } from '@Utils/json';
import { memoize } from '@Utils/memoize';
import { forEachPaced, inSlices, type ReportProgress } from '@Utils/pacing';

const withdrawalIfUntouched = ({ entity, id, stamps }: StampedRecord): Edit => ({
  ...withdrawal(entity as EntityName, id),
  onlyIf: (stored) => sameJson(stored?.stamps, stamps),
});

const goalsInUse = async (planner: Planner): Promise<Set<string>> => {
  const used = new Set<string>();
  const shelves = [...planner.repository.shelvesIn('month'), SHELF.inbox];
  await findStoredTasks(planner, shelves, (task) => {
    if (planner.routines.shown(task)) used.add(task.goalId);
    return false;
  });
  for (const { goalId } of planner.store.getState().routines) used.add(goalId);
  return used;
};

/**
 * Takes back the records that an import made. Nothing withdrawn can be restored, so whatever the
 * user has ticked, edited or timed since stays, and so does a goal that still holds anything.
 */
export const undoImport = async (
  planner: Planner,
  records: readonly StampedRecord[],
  onProgress?: ReportProgress,
): Promise<void> => {
  const made = memoize<string, StampedRecord[]>(() => []);
  const sessionOfTask = new Map<unknown, StampedRecord>();
  await forEachPaced(records, (record) =>
    record.entity === 'timerSession'
      ? sessionOfTask.set(record.data.taskId, record)
      : made(record.entity).push(record),
  );

  await planner.read((views) => views.allSessions());
  const isTimedSince = (taskId: string): boolean => {
    const imported = sessionOfTask.get(taskId);
    return (planner.views.sessionsOf(taskId) ?? []).some(
      ({ id, startedAt, seconds }) =>
        id !== imported?.id ||
        startedAt !== imported.data.startedAt ||
        seconds !== imported.data.seconds,
    );
  };

  await commitEach(planner, made('routine'), withdrawalIfUntouched);
  const withdrawTasks = async (tasks: StampedRecord[]): Promise<void> => {
    const untimed = tasks.filter(({ id }) => !isTimedSince(id));
    const gone = await planner.repository.commit(untimed.map(withdrawalIfUntouched));
    const sessions = gone.flatMap(({ before }) => sessionOfTask.get(before.id) ?? []);
    await planner.repository.commit(sessions.map(withdrawalIfUntouched));
  };
  await inSlices(made('task'), RECORDS_PER_COMMIT, withdrawTasks, onProgress);

  if (made('goal').length === 0) return;
  const used = await goalsInUse(planner);
  await commitEach(
    planner,
    made('goal').filter(({ id }) => !used.has(id)),
    withdrawalIfUntouched,
  );
};
