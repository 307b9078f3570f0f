// Reads that go past the views, for work that needs records as they are stored.
import { entityOf } from '@Sync/record';
import type { Task } from '@Types/entities';
import type { LocalRecord } from '@Types/records';
import { remembered } from '@Utils/memoize';
import { inSlices, type ReportProgress } from '@Utils/pacing';

import { readSentShelf, SHELF } from './persistence/shelves';
import type { Planner } from './planner';

const SHELVES_SEARCHED_AT_ONCE = 3;

/** Visits every record once, deleted and unknown ones included, a batch at a time. */
export const visitAllRecords = (
  { repository }: Planner,
  visit: (batch: LocalRecord[]) => unknown,
  onProgress?: ReportProgress,
): Promise<void> => {
  const shelvesByBucket = (): Map<string, string[]> => {
    const buckets = new Map<string, string[]>();
    for (const shelf of repository.shelvesIn('sent')) {
      remembered(buckets, readSentShelf(shelf).bucket, (): string[] => []).push(shelf);
    }
    return buckets;
  };
  // Sync moves records between one bucket's shelves, so those are named and read in one turn.
  const visitBucket = async ([bucket = '']: string[]): Promise<unknown> =>
    visit(await repository.read(() => ({ shelves: shelvesByBucket().get(bucket) })));
  return inSlices([...shelvesByBucket().keys()], 1, visitBucket, onProgress);
};

/** The stored tasks on these shelves that match, whether or not their routine hides them. */
export const findStoredTasks = async (
  { repository }: Planner,
  shelves: readonly string[],
  matches: (task: Task) => boolean,
): Promise<Task[]> => {
  const found: Task[][] = [];
  await inSlices(shelves, SHELVES_SEARCHED_AT_ONCE, async (slice) => {
    const records = await repository.read({ shelves: slice });
    found.push(records.map(({ record }) => entityOf<'task'>(record)).filter(matches));
  });
  return found.flat();
};

/** Unlike the Inbox view, this keeps the tasks of archived goals. */
export const undatedTasks = (planner: Planner): Promise<Task[]> =>
  findStoredTasks(planner, [SHELF.inbox], () => true);
