import { DAY_MS } from '@Constants/durations';
import { DAYS_DELETED_CONTENT_IS_KEPT } from '@Constants/limits';
import { isKnownEntity, travellingForm } from '@Sync/record';
import type { EntityName } from '@Types/entities';
import type { LocalRecord, StampedRecord } from '@Types/records';
import type { Instant } from '@Types/time';

import { commitEach, revision } from '../edits';
import { monthOfShelf, utcMonthAt } from '../persistence/shelves';
import type { Planner } from '../planner';
import { reviseRoutine } from './routines';

/** One deletion by the user: a record, and for a goal whatever was deleted along with it. */
export interface Deletion {
  record: StampedRecord;
  alongWith: StampedRecord[];
  keptUntil: Instant;
}

type RecordName = Pick<StampedRecord, 'entity' | 'id'>;

const KEPT_MS = DAYS_DELETED_CONTENT_IS_KEPT * DAY_MS;

const keptUntil = ({ deletionSeenAt = 0 }: LocalRecord): Instant => deletionSeenAt + KEPT_MS;

/** What can still be restored, latest first. */
export const recentDeletions = async ({ repository, device }: Planner): Promise<Deletion[]> => {
  const stored = await repository.read({ shelves: repository.shelvesIn('deleted') });
  const kept = stored.filter(
    (local) => isKnownEntity(local.record.entity) && keptUntil(local) > device.clock.now(),
  );
  const isGoal = ({ record }: LocalRecord): boolean => record.entity === 'goal';

  const deletions = new Map<string, Deletion>();
  for (const local of [...kept.filter(isGoal), ...kept.filter((one) => !isGoal(one))]) {
    const { record } = local;
    const { goalId } = record.data;
    const ofItsGoal = typeof goalId === 'string' && deletions.get(`${goalId} ${record.deletedAt}`);
    if (ofItsGoal) ofItsGoal.alongWith.push(record);
    else {
      const deletion = { record, alongWith: [], keptUntil: keptUntil(local) };
      deletions.set(`${record.id} ${record.deletedAt}`, deletion);
    }
  }
  return [...deletions.values()].sort(
    (a, b) => Number(b.record.deletedAt) - Number(a.record.deletedAt),
  );
};

/** A restored routine starts again from today, so the days it was away stay empty. */
export const restoreRecords = async (
  planner: Planner,
  records: readonly RecordName[],
): Promise<void> => {
  await commitEach(
    planner,
    records.filter(({ entity }) => entity !== 'routine'),
    ({ entity, id }) => revision(entity as EntityName, id, { deletedAt: null }),
  );
  for (const { entity, id } of records) {
    if (entity === 'routine') await reviseRoutine(planner, id, { deletedAt: null });
  }
};

/** Drops the content of records deleted over 30 days ago. Their markers stay for good. */
export const purgeOldDeletions = async (planner: Planner): Promise<void> => {
  const now = planner.device.clock.now();
  const lastMonth = utcMonthAt(now - KEPT_MS);
  const shelves = planner.repository
    .shelvesIn('deleted')
    .filter((shelf) => monthOfShelf(shelf) <= lastMonth);
  if (shelves.length === 0) return;
  const stored = await planner.repository.read({ shelves });
  await commitEach(
    planner,
    stored.filter((local) => keptUntil(local) <= now),
    ({ record: { entity, id, deletedAt } }) => ({
      entity,
      id,
      onlyIf: (record) => record?.deletedAt === deletedAt,
      change: travellingForm,
    }),
  );
};
