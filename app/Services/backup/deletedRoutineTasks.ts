import { RECORDS_PER_COMMIT } from '@Constants/limits';
import {
  fallsOn,
  firstDayOfRoutine,
  generateTask,
  lastGeneratedDay,
  routineTaskId,
} from '@Rules/routines';
import type { Planner } from '@Store/planner';
import { entityOf, hasContent, isDeleted, keyOf, recordOf } from '@Sync/record';
import type { Routine } from '@Types/entities';
import type { StampedRecord } from '@Types/records';
import type { Day } from '@Types/time';
import { daysFromTo } from '@Utils/days';
import { inSlices } from '@Utils/pacing';

/** A backup holds a routine's untouched tasks only as the routine. These are the ones deleted here. */
export const deletedRoutineTasks = async (
  { repository, routines, store }: Planner,
  backup: readonly StampedRecord[],
  savedOn: Day,
): Promise<StampedRecord[]> => {
  const { today, settings } = store.getState();
  const savedRoutines: Routine[] = [];
  const savedDays = new Set<string>();
  for (const record of backup) {
    const { routineId, routineDate } = record.data;
    if (routineId) savedDays.add(`${String(routineId)} ${String(routineDate)}`);
    if (record.entity === 'routine' && !isDeleted(record) && routines.fromOf(record.id)) {
      savedRoutines.push(entityOf<'routine'>(record));
    }
  }

  const found: StampedRecord[] = [];
  const search = async (routine: Routine, days: Day[]): Promise<void> => {
    const keys = days.map((day) => keyOf({ entity: 'task', id: routineTaskId(routine.id, day) }));
    for (const { record } of await repository.read({ keys })) {
      const task = entityOf<'task'>(record);
      const day = task.routineDate;
      if (!day || !isDeleted(record)) continue;
      if (hasContent(record)) found.push(recordOf('task', task));
      // For the days in between, nothing is left to say whether the task was done.
      else if (day <= savedOn || day >= today) {
        found.push(recordOf('task', generateTask(routine, day, settings.dayStartsAt)));
      }
    }
  };

  for (const routine of savedRoutines) {
    const untouched = daysFromTo(firstDayOfRoutine(routine), lastGeneratedDay(today)).filter(
      (day) => !savedDays.has(`${routine.id} ${day}`) && fallsOn(routine, day),
    );
    await inSlices(untouched, RECORDS_PER_COMMIT, (days) => search(routine, days));
  }
  return found;
};
