// What the users did, kept apart from the store. It knows which edit each user had on screen when
// making the next, and uses no merge and no stamp's rank to say what must be left in the end.
import assert from 'node:assert/strict';

import { keyOf } from '@Sync/record';

const valueIn = (record, field) =>
  field === 'deletedAt' ? typeof record.deletedAt === 'number' : record.data[field];

/** Tells one edit from another that set the same value. */
const markOf = (record, field) => JSON.stringify([valueIn(record, field), record.stamps[field]]);

export const createDiary = () => {
  const entries = new Map();
  const editsOf = (key, field) => entries.get(key)?.get(field) ?? [];

  const wasRestored = (key) => editsOf(key, 'deletedAt').some(({ value }) => !value);

  const checkField = (record, field, clocksWereRight) => {
    const edits = editsOf(keyOf(record), field);
    const standing = edits.filter(({ mark }) => !edits.some(({ replaced }) => replaced === mark));
    const value = valueIn(record, field);
    const complaint = `${keyOf(record)} ends with ${field} = ${value}`;
    assert(
      standing.some((edit) => edit.value === value),
      `Lost edit: ${complaint}, but users left it at ${standing.map((edit) => edit.value)}`,
    );
    if (clocksWereRight && field !== 'date') {
      assert(edits.at(-1).value === value, `The later edit lost: ${complaint}`);
    }
  };

  const checkTickKeptItsDay = (record) => {
    const deliberate = editsOf(keyOf(record), 'date').filter(({ kind }) => kind !== 'carry');
    if (deliberate.length !== 1 || editsOf(keyOf(record), 'done').length !== 1) return;
    assert.equal(record.data.date, deliberate[0].value, `${keyOf(record)}: a tick left its day`);
  };

  return {
    wasRestored,
    noteCreation: (key) => entries.set(key, new Map()),

    /** `wanted` is what the user asked for; `before` and `after` only identify the edits. */
    noteEdit: (kind, wanted, before, after) => {
      const key = keyOf(after);
      if (!entries.has(key)) entries.set(key, new Map());
      for (const [field, value] of Object.entries(wanted)) {
        const mark = markOf(after, field);
        const seen = before && markOf(before, field);
        const edit = { kind, value, mark, replaced: seen === mark ? undefined : seen };
        entries.get(key).set(field, [...editsOf(key, field), edit]);
      }
    },

    check: (records, { clocksWereRight, mayHavePurged }) => {
      const stored = new Set(records.map(keyOf));
      for (const key of entries.keys()) assert(stored.has(key), `Lost record: ${key}`);

      for (const record of records) {
        const key = keyOf(record);
        assert(entries.has(key) || record.data.routineId, `Nobody made ${key}`);
        const fields = [...(entries.get(key)?.keys() ?? [])];
        const deleted = valueIn(record, 'deletedAt');
        assert(!deleted || fields.includes('deletedAt'), `Nobody deleted ${key}`);

        // A Restore brings a record back as that device knew it, once the others have purged it.
        const contentCounts = !deleted && !(mayHavePurged && wasRestored(key));
        for (const field of fields) {
          if (contentCounts || field === 'deletedAt') checkField(record, field, clocksWereRight);
        }
        if (contentCounts) checkTickKeptItsDay(record);
      }
    },
  };
};
