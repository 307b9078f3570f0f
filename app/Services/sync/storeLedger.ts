import { RECORDS_PER_COMMIT } from '@Constants/limits';
import { arrival, commitEach } from '@Store/edits';
import type { Edit } from '@Store/persistence/applyEdit';
import { KEY } from '@Store/persistence/rows';
import { readSentShelf, SHELF } from '@Store/persistence/shelves';
import type { Planner } from '@Store/planner';
import { isCursor, newCursor } from '@Sync/cursor';
import type { Ledger, VisitRecords } from '@Sync/ledger';
import { keyOf, travellingForm } from '@Sync/record';
import type { StampedRecord } from '@Types/records';
import { sameJson } from '@Utils/json';
import { chunksOf, sumOf } from '@Utils/lists';
import { breathe, inSlices } from '@Utils/pacing';

export const createStoreLedger = (planner: Planner, cloudId: string): Ledger => {
  const { repository } = planner;
  const { storage } = planner.device;
  const cursorNote = `cursor/${cloudId}`;

  const homeShelves = (files: readonly string[]): string[] =>
    files.map((file) => SHELF.home(cloudId, file));

  const countOn = async (shelves: readonly string[]): Promise<number> =>
    sumOf(await storage.countShelves(shelves), (count) => count);

  const sentShelves = async (side: 'sent' | 'waiting'): Promise<string[]> => {
    // Another window may have just added a shelf.
    await repository.read({ keys: [KEY.catalog] });
    return repository
      .shelvesIn('sent')
      .filter((shelf) => readSentShelf(shelf).cloudIds.includes(cloudId) === (side === 'sent'));
  };

  // Small shelves are read together. Timers stop when the app leaves the screen, so sending a few
  // changes on the way out must not wait for one.
  const visitShelves = async (shelves: readonly string[], visit: VisitRecords): Promise<void> => {
    const counts = await storage.countShelves(shelves);
    const groups: string[][] = [];
    let room = 0;
    shelves.forEach((shelf, index) => {
      const count = counts[index];
      if (!count) return;
      if (count > room) {
        groups.push([]);
        room = RECORDS_PER_COMMIT;
      }
      groups[groups.length - 1]?.push(shelf);
      room -= count;
    });
    await inSlices(groups, 1, async ([group]) =>
      visit((await repository.read({ shelves: group })).map(({ record }) => record)),
    );
  };

  const eviction = ({ entity, id }: StampedRecord): Edit => ({
    entity,
    id,
    rehome: ({ [cloudId]: _gone, ...others }) => others,
  });

  const evictFrom = (shelves: readonly string[]): Promise<void> =>
    visitShelves(shelves, async (batch) => void (await commitEach(planner, batch, eviction)));

  return {
    readCursor: async () => {
      const stored = await repository.readNote(cursorNote);
      if (isCursor(stored)) return stored;
      // Without a cursor nobody would notice a home going missing, so none can be relied on.
      const sent = await sentShelves('sent');
      await evictFrom(sent);
      return { ...newCursor(), hasSynced: sent.length > 0 };
    },
    saveCursor: (cursor) => repository.updateNote(cursorNote, () => cursor),
    takeIn: async (records, chooseHome) => {
      await commitEach(planner, records, (incoming) => ({
        ...arrival(incoming),
        rehome: (homes, merged) =>
          sameJson(travellingForm(merged), incoming)
            ? { ...homes, [cloudId]: chooseHome(homes[cloudId]) }
            : homes,
      }));
    },
    evict: (files) => evictFrom(homeShelves(files)),
    countWaiting: async () => countOn(await sentShelves('waiting')),
    visitWaiting: async (visit) => visitShelves(await sentShelves('waiting'), visit),
    countResidents: (file) => countOn(homeShelves([file])),
    visitResidents: (files, visit) => visitShelves(homeShelves(files), visit),
    knowsAnyOf: async (records) => {
      for (const [index, slice] of chunksOf(records, RECORDS_PER_COMMIT).entries()) {
        if (index > 0) await breathe();
        if ((await storage.read(slice.map(keyOf))).length > 0) return true;
      }
      return false;
    },
    hasSyncedElsewhere: () =>
      repository
        .shelvesIn('sent')
        .some((shelf) => readSentShelf(shelf).cloudIds.some((id) => id !== cloudId)),
    countSetAside: () => countOn([SHELF.setAside]),
  };
};
