import fc from 'fast-check';

import { DAY_MS } from '@Constants/durations';
import { recentDeletions } from '@Store/actions/deleted';
import { editTask, setTaskDone } from '@Store/actions/tasks';
import { createFileWriter, readChangeFile } from '@Sync/changeFile';
import { admitRecord } from '@Sync/intake';
import { merge } from '@Sync/merge';
import { LAST_INSTANT } from '@Sync/record';
import { isValidRecord } from '@Sync/recordSchema';
import { stamped } from '@Sync/stamping';

import { changeFileOf, passOver, waitingFor } from '../../support/memoryCloud';
import { seeded } from '../../support/seeded';
import { bytesOf } from '../../support/testFiles';
import { relaunch, taskById, TODAY } from '../../support/testPlanner';
import { twoDevices } from '../../support/twoDevices';

const TASK = {
  entity: 'task',
  id: 't',
  updatedAt: 7,
  data: { goalId: 'g', title: 'Read', date: TODAY },
  stamps: { title: [7, 'a'] },
};
const ROUTINE = {
  entity: 'routine',
  id: 'r',
  data: { goalId: 'g', title: 'Run', repeat: 'daily', startDate: '2026-12-01' },
};
const SAMPLES = [
  TASK,
  ROUTINE,
  { entity: 'goal', id: 'g', data: { name: 'Study', color: 'blue', createdAt: 5 } },
  { entity: 'timerSession', id: 's', data: { taskId: 't', startedAt: 9, pauses: [[10, null]] } },
  { entity: 'habit', id: 'h', data: { goalId: 'g' } },
];
const MARKERS = SAMPLES.map(({ entity, id }) => ({
  entity,
  id,
  deletedAt: 8,
  data: {},
  stamps: { deletedAt: [8, 'a'] },
}));

const withData = (record, data) => ({ ...record, data: { ...record.data, ...data } });

describe('reading a change file', () => {
  const awkward = Array.from({ length: 700 }, (_, index) => ({
    ...withData(TASK, { memo: `수학 📚 "],[{" \\"\\\\ \n`.repeat(index % 20) + '\\' }),
    id: `t${index}`,
  }));

  it('gives back what was written', async () => {
    const writer = createFileWriter({ deviceId: 'd', seq: 2, generation: 3 });
    [awkward.slice(0, 1), [], awkward.slice(1)].forEach(writer.add);
    const text = writer.finish().join('');
    expect(JSON.parse(text)).toMatchObject({ version: 1, deviceId: 'd', seq: 2 });
    expect(await readChangeFile(bytesOf(text))).toEqual({
      generation: 3,
      records: awkward,
      skipped: 0,
    });
  });

  it.each([
    ['on one line', (file) => JSON.stringify(file)],
    [
      'indented, with CRLF and a byte-order mark',
      (file) => `\uFEFF${JSON.stringify(file, null, 2).replace(/\n/g, '\r\n')}\r\n`,
    ],
    [
      'with its members in another order',
      ({ records, ...header }) => JSON.stringify({ tags: ['x'], records, ...header }),
    ],
  ])('takes a file %s in several steps', async (_layout, spell) => {
    const onProgress = jest.fn();
    const { records } = await readChangeFile(bytesOf(spell(changeFileOf(awkward))), onProgress);
    expect(records).toEqual(awkward);
    expect(onProgress.mock.calls.length).toBeGreaterThan(2);
  });

  it('accepts no beginning of a file as the whole', async () => {
    const bytes = bytesOf(changeFileOf(awkward.slice(0, 2)));
    for (let length = 30; length < bytes.length; length++) {
      expect(await readChangeFile(bytes.subarray(0, length))).toBe('cutShort');
    }
  });

  it('refuses text that is not UTF-8 instead of storing a spoiled title', async () => {
    const bytes = bytesOf(changeFileOf([TASK]));
    bytes[bytes.indexOf('R'.charCodeAt(0))] = 0xff;
    expect(await readChangeFile(bytes)).toBe('damaged');
  });

  it('knows a newer version however it lays out its records', async () => {
    const newer = { version: 2, deviceId: 'd', packed: 'x'.repeat(300_000) };
    expect(await readChangeFile(bytesOf(newer))).toBe('newer');
  });
});

describe('admitting a record', () => {
  it('fills in what is missing and drops what does not travel', () => {
    expect(admitRecord({ entity: 'task', id: 't', deletedAt: 4, updatedAt: 99 })).toEqual({
      entity: 'task',
      id: 't',
      deletedAt: 4,
      updatedAt: 0,
      data: {},
      stamps: {},
    });
    const cluttered = withData(TASK, { id: 'x', updatedAt: 1, deletedAt: 1, notificationId: 'n' });
    cluttered.stamps = { ...TASK.stamps, memo: [50, 'a'], deletedAt: [50, 'a'], id: [50, 'a'] };
    expect(admitRecord({ ...cluttered, updatedAt: 'soon' })).toEqual(TASK);
  });

  it('gives a routine the same first day in every time zone', () => {
    const routine = withData(ROUTINE, { createdAt: Date.UTC(2027, 0, 8, 23) });
    for (const zone of ['Asia/Seoul', 'America/Los_Angeles']) {
      setTimeZone(zone);
      expect(admitRecord(routine).data.from).toBe('2027-01-08');
    }
    expect(admitRecord(ROUTINE).data.from).toBe('2026-12-01');
  });

  it.each([
    ['a __proto__ field', withData(TASK, JSON.parse('{"extra":{"__proto__":{"done":true}}}'))],
    ['a __proto__ stamp', { ...TASK, stamps: JSON.parse('{"__proto__":[1,"a"]}') }],
    ['deep nesting', withData(TASK, { extra: JSON.parse('['.repeat(5000) + ']'.repeat(5000)) })],
    ['a number that JSON can’t write', withData(TASK, { extra: Infinity })],
    ['a daily routine from the year 1000', withData(ROUTINE, { startDate: '1000-01-01' })],
    ['a marker with another entity’s field', withData(MARKERS[2], { from: TODAY })],
    ...[-1, 1.5, 1e308, Number.MAX_SAFE_INTEGER, LAST_INSTANT + 1, '7'].map((time) => [
      `the stamp ${JSON.stringify(time)}`,
      { ...TASK, stamps: { title: [time, 'a'] } },
    ]),
  ])('refuses %s', (_what, record) => {
    expect(admitRecord(record)).toBeUndefined();
  });

  it('accepts an edit on top of any stamp it accepts, and the edit wins', () => {
    const time = fc.oneof(
      fc.nat(),
      fc.constant(LAST_INSTANT),
      fc.nat(2000).map((gap) => LAST_INSTANT - gap),
    );
    const stamp = fc.tuple(time, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(stamp, stamp, fc.boolean(), (date, reminderAt, weak) => {
        const old = admitRecord({
          ...withData(TASK, { reminderAt: null }),
          stamps: { date, reminderAt },
        });
        const edited = stamped(old, { date: '2027-01-01' }, { now: 5, deviceId: '00000000', weak });
        expect(admitRecord(edited)).toEqual(edited);
        expect(merge(old, edited)).toEqual(edited);
      }),
      seeded(),
    );
  });

  it('lets no local field of a task keep it waiting for ever', async () => {
    const { a, task, cloud, folder, sync } = await twoDevices();
    await editTask(a, task, { memo: 'Chapter 3', notificationId: 'n' });
    await sync(a);
    expect(await waitingFor(cloud, a)).toBe(0);
    expect(folder.texts().join()).not.toContain('notificationId');
  });
});

describe('hostile files', () => {
  const key = fc.constantFrom(
    ...'__proto__ constructor toString entity id data stamps deletedAt createdAt title goalId date from startDate routineId routineDate pauses'.split(
      ' ',
    ),
  );
  const oddValue = fc.oneof(
    fc.constantFrom(
      null,
      0,
      -1,
      1e308,
      LAST_INSTANT,
      '',
      '__proto__',
      '1000-01-01',
      '9999-12-31',
      [],
      {},
      { toString: 1 },
      [LAST_INSTANT, '~'],
    ),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const mutatedRecord = fc
    .tuple(
      fc.constantFrom(...SAMPLES, ...MARKERS),
      fc.constantFrom('', 'data', 'data', 'stamps'),
      key,
      oddValue,
    )
    .map(([record, part, name, value]) => {
      const put = (object = {}) => Object.fromEntries([...Object.entries(object), [name, value]]);
      return JSON.parse(
        JSON.stringify(part ? { ...record, [part]: put(record[part]) } : put(record)),
      );
    });
  const mutatedRecords = fc
    .tuple(fc.array(mutatedRecord, { minLength: 10, maxLength: 25 }), oddValue)
    .map(([records, generation]) => bytesOf(changeFileOf(records, { generation, deviceId: 'd' })));
  const mutatedBytes = fc
    .array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 })
    .map((flips) => {
      const bytes = bytesOf(changeFileOf(SAMPLES, { deviceId: 'd' }));
      for (const [at, byte] of flips) bytes[at % bytes.length] = byte;
      return bytes;
    });

  it('hold no two admitted records whose merge would be refused', () => {
    fc.assert(
      fc.property(fc.array(mutatedRecord, { minLength: 20 }), (values) => {
        const records = values.map(admitRecord).filter(Boolean);
        for (const a of records) {
          const copies = records.filter(({ entity, id }) => entity === a.entity && id === a.id);
          expect(copies.every((b) => isValidRecord(merge(a, b)))).toBe(true);
        }
      }),
      seeded(100),
    );
  });

  it('never crash a device, touch other records or stop sync', async () => {
    const files = fc.tuple(
      fc.uint8Array({ size: 'medium' }),
      mutatedBytes,
      mutatedBytes,
      mutatedRecords,
    );
    await fc.assert(
      fc.asyncProperty(files, async (hostile) => {
        const { a, b, task, clock, cloud, folder, sync } = await twoDevices();
        hostile.forEach((bytes) => folder.drop(bytes));
        await setTaskDone(a, task, true);
        const ticked = await taskById(a, task.id);
        await sync(a, b);
        clock.advance(DAY_MS);

        const reopened = await relaunch(b);
        await passOver(cloud, reopened);
        await reopened.read(
          (views) =>
            views.wholeHistory() && views.pastDue() && views.inbox() && views.allSessions(),
        );
        await recentDeletions(reopened);
        expect(await taskById(reopened, task.id)).toEqual(ticked);
        expect(reopened.store.getState().setAside).toBe(0);
        expect([await waitingFor(cloud, a), await waitingFor(cloud, reopened)]).toEqual([0, 0]);
        expect(Object.keys(Object.prototype)).toEqual([]);
      }),
      seeded(80),
    );
  }, 60_000);
});
