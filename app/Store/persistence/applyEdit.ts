import { merge } from '@Sync/merge';
import { isDeleted, keyOf, travellingForm, WITHDRAWN, withoutStrays } from '@Sync/record';
import { isValidRecord } from '@Sync/recordSchema';
import type { Pen } from '@Sync/stamping';
import type { LocalRecord, StampedRecord } from '@Types/records';
import { sameJson } from '@Utils/json';

type Homes = Record<string, string>;

/** One record's part in a commit. The steps run in this order, on the copy that is stored. */
export interface Edit {
  entity: string;
  id: string;
  onlyIf?: (stored: StampedRecord | undefined) => boolean;
  /** A new record, a generated task or another device's copy, merged with the stored one. */
  incoming?: StampedRecord;
  change?: (record: StampedRecord, pen: Pen) => StampedRecord;
  rehome?: (homes: Homes, record: StampedRecord) => Homes;
}

export interface Outcome {
  /** The record as it stood when `change` was given it. */
  before: StampedRecord;
  after: LocalRecord;
  /** False when nothing but the record's homes changed. */
  recordChanged: boolean;
}

/** The step that local and remote changes share. Undefined when there is nothing to write. */
export const applyEdit = (
  edit: Edit,
  stored: LocalRecord | undefined,
  pen: Pen,
): Outcome | undefined => {
  if (edit.onlyIf && !edit.onlyIf(stored?.record)) return undefined;
  const before =
    stored && edit.incoming
      ? merge(stored.record, edit.incoming)
      : (stored?.record ?? edit.incoming);
  if (!before) return undefined;

  const changed = withoutStrays(edit.change?.(before, pen) ?? before);
  const record = changed.deletedAt === WITHDRAWN ? travellingForm(changed) : changed;
  const recordChanged = !sameJson(record, stored?.record);
  if (recordChanged && !isValidRecord(record)) throw new Error(`Invalid record ${keyOf(edit)}`);

  const travelsAsBefore =
    stored && (!recordChanged || sameJson(travellingForm(record), travellingForm(stored.record)));
  const keptHomes = (travelsAsBefore && stored.homes) || {};
  const homes = edit.rehome?.(keptHomes, record) ?? keptHomes;
  if (!recordChanged && sameJson(homes, keptHomes)) return undefined;

  const after: LocalRecord = { record };
  if (Object.keys(homes).length > 0) after.homes = homes;
  if (isDeleted(record)) after.deletionSeenAt = stored?.deletionSeenAt ?? pen.now;
  return { before, after, recordChanged };
};
