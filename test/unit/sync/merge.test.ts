import fc from 'fast-check';

import { merge } from '@Sync/merge';
import { recordOf, travellingForm, withUpdatedAt } from '@Sync/record';
import { stamped } from '@Sync/stamping';

import { seeded } from '../../support/seeded';

const stamp = fc.option(fc.tuple(fc.nat(3), fc.constantFrom('a', 'b')), { nil: undefined });
const slot = (value) => fc.tuple(value, stamp);
const anyValue = fc.constantFrom(null, true, false, 9, 10, '', 'x', [1], { a: 1, b: 2 });
const anyRecord = fc
  .record(
    {
      title: slot(anyValue),
      toString: slot(anyValue),
      createdAt: slot(fc.nat(3)),
      deletedAt: slot(fc.option(fc.nat(3))),
    },
    { requiredKeys: [] },
  )
  .map((slots) => {
    const record = { entity: 'task', id: 't', data: {}, stamps: {} };
    for (const [field, [value, itsStamp]] of Object.entries(slots)) {
      (field === 'deletedAt' ? record : record.data)[field] = value;
      if (itsStamp) record.stamps[field] = itsStamp;
    }
    return withUpdatedAt(record);
  });

describe('merge', () => {
  it('is commutative, associative and idempotent, and drops no field', () => {
    fc.assert(
      fc.property(anyRecord, anyRecord, anyRecord, (a, b, c) => {
        expect(merge(a, b)).toEqual(merge(b, a));
        expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
        expect(merge(a, a)).toEqual(a);
        expect(Object.keys(merge(a, b).data)).toEqual(expect.arrayContaining(Object.keys(a.data)));
      }),
      seeded(500),
    );
  });

  const task = recordOf('task', { id: 't', title: 'Read', date: '2027-01-08', createdAt: 5 });
  const phone = { now: 50_000, deviceId: 'phone-id-and-more' };
  const laptop = { now: 90_000, deviceId: 'laptop' };

  it('keeps edits of different fields, and the later edit of the same one', () => {
    const merged = merge(
      stamped(task, { title: 'Early', done: true, doneAt: 1 }, phone),
      stamped(task, { title: 'Late' }, laptop),
    );
    expect(merged).toMatchObject({ updatedAt: 90_000, data: { title: 'Late', done: true } });
  });

  it('lets a deliberate edit beat a later weak one', () => {
    const carried = stamped(task, { date: '2027-01-09' }, { ...laptop, weak: true });
    const moved = stamped(task, { date: '2027-02-01' }, phone);
    expect(merge(carried, moved).data.date).toBe('2027-02-01');
    expect(merge(carried, task).data.date).toBe('2027-01-09');
  });

  it('lets an edit made with a slow clock replace the value it saw', () => {
    const seen = stamped(task, { title: 'Seen' }, laptop);
    const edited = stamped(seen, { title: 'Edited' }, phone);
    expect(edited.stamps.title).toEqual([91_000, 'phone-id']);
    expect(merge(seen, edited).data.title).toBe('Edited');
  });

  it('never splits fields that belong together', () => {
    const reminded = stamped(task, { reminderAt: '2027-01-08T18:00' }, phone);
    const moved = stamped(task, { date: null }, laptop);
    expect(merge(reminded, moved).data).toMatchObject({ date: null, reminderAt: null });
  });

  it('keeps the earliest creation time', () => {
    const later = { ...task, data: { ...task.data, createdAt: 9 } };
    expect(merge(later, task).data.createdAt).toBe(5);
  });

  it('sends a deletion as a bare marker that an edit does not undo', () => {
    const marker = travellingForm(stamped(task, { deletedAt: 50_000 }, phone));
    expect(marker).toEqual({
      entity: 'task',
      id: 't',
      updatedAt: 50_000,
      deletedAt: 50_000,
      data: {},
      stamps: { deletedAt: [50_000, 'phone-id'] },
    });
    expect(merge(marker, stamped(task, { title: 'Late' }, laptop)).deletedAt).toBe(50_000);
  });
});
