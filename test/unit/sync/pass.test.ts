import { DAY_MS } from '@Constants/durations';
import { editTask, setTaskDone } from '@Store/actions/tasks';
import { CloudError } from '@Utils/cloudError';

import {
  changeFileOf,
  createMemoryCloud,
  passOver,
  syncInTurn,
  waitingFor,
} from '../../support/memoryCloud';
import { createMemoryMmkv } from '../../support/memoryMmkv';
import { bytesOf } from '../../support/testFiles';
import {
  addTask,
  openPlanner,
  relaunch,
  taskById,
  tasksOn,
  titlesOn,
} from '../../support/testPlanner';
import { addManyTasks, contentsOf, twoDevices } from '../../support/twoDevices';

const lastFileOf = (folder) => [...folder.files].pop();

const copyOf = (planner) =>
  openPlanner({ mmkv: createMemoryMmkv(new Map(planner.device.mmkv.values)) });

describe('a pass', () => {
  it('writes 1,000 records to a file, goals first, and is then idle at one list call', async () => {
    const cloud = createMemoryCloud();
    const [a, b] = [await openPlanner(), await openPlanner()];
    await addManyTasks(a, 2100);
    await passOver(cloud, a);
    const files = cloud.folder.texts().map((text) => JSON.parse(text));
    expect(files.map(({ seq, generation, records }) => [seq, generation, records.length])).toEqual([
      [1, 1, 1000],
      [2, 2, 1000],
      [3, 3, 101],
    ]);
    expect([...cloud.folder.files.keys()][0]).toBe(`${a.deviceId}-1.json`);
    expect(files[0].records[0].entity).toBe('goal');

    let finished = false;
    const firstSync = passOver(cloud, b).then(() => (finished = true));
    const task = await b.read((views) => views.tasksOn('2027-01-08')?.[0]);
    await editTask(b, task, { memo: 'Typed during the first sync' });
    expect(finished).toBe(false);
    await firstSync;
    await syncInTurn(cloud, a, b);
    expect(await contentsOf(a)).toBe(await contentsOf(b));

    cloud.folder.calls.length = 0;
    const reads = jest.spyOn(b.device.storage, 'readShelves');
    b.device.mmkv.beforeWrite = jest.fn();
    await passOver(cloud, b);
    expect(cloud.folder.calls).toEqual(['list']);
    expect(reads.mock.calls.flat(2)).toEqual([]);
    expect(b.device.mmkv.beforeWrite).not.toHaveBeenCalled();
  });

  it('writes again under a new name when a write landed but reported failure', async () => {
    const { a, b, cloud, folder, sync } = await twoDevices();
    await addTask(a, 'Write');
    folder.before = (kind, name, bytes) => {
      if (kind !== 'write') return;
      folder.files.set(name, bytes.subarray(0, 90));
      folder.before = () => undefined;
      throw new CloudError('unreachable');
    };
    await expect(sync(a)).rejects.toThrow(CloudError);
    expect(await waitingFor(cloud, a)).toBe(1);
    await sync(a, b);
    expect(folder.files.size).toBe(3);
    expect(await titlesOn(b)).toEqual(['Read', 'Write']);
  });

  it('counts a change as sent only once it has been read back', async () => {
    const { a, cloud, folder, sync } = await twoDevices();
    await addTask(a, 'Write');
    jest.spyOn(folder, 'write').mockResolvedValueOnce(undefined);
    await sync(a);
    expect(await waitingFor(cloud, a)).toBe(1);
    await sync(a);
    expect(await waitingFor(cloud, a)).toBe(0);
  });

  it('keeps an edit made during the write waiting', async () => {
    const { a, b, task, folder, sync } = await twoDevices();
    await editTask(a, task, { memo: 'First' });
    folder.before = (kind) => kind === 'write' && setTaskDone(a, task, true);
    await sync(a, a, b);
    expect(await taskById(b, task.id)).toMatchObject({ memo: 'First', done: true });
  });

  it('neither asks nor writes again while its first file is missing from the listing', async () => {
    const cloud = createMemoryCloud();
    const a = await openPlanner();
    await addTask(a, 'Read');
    await passOver(cloud, a);
    jest.spyOn(cloud.folder, 'list').mockResolvedValueOnce([]);
    expect(await passOver(cloud, a)).toMatchObject({ strangerFolder: false });
    expect(cloud.folder.files.size).toBe(1);
  });

  it.each([
    ['empty', (bytes) => bytes.subarray(0, 0)],
    ['cut short', (bytes) => bytes.subarray(0, -1)],
    ['not downloaded', () => null],
  ])('lets a file that is %s wait, and reads the next', async (_state, spoil) => {
    const { a, b, cloud, folder, sync } = await twoDevices();
    await addTask(a, 'Late');
    await sync(a);
    const [name, bytes] = lastFileOf(folder);
    await addTask(a, 'Prompt');
    await sync(a);
    folder.files.set(name, spoil(bytes));
    expect(await passOver(cloud, b)).toMatchObject({ lateFiles: 1 });
    expect(await titlesOn(b)).toEqual(['Read', 'Prompt']);
    folder.files.set(name, bytes);
    await sync(b);
    expect(await titlesOn(b)).toEqual(['Read', 'Late', 'Prompt']);
  });

  it('gets past files that the folder always fails to read', async () => {
    const { a, b, cloud, folder, sync } = await twoDevices();
    await addTask(a, 'Behind them');
    await sync(a);
    const broken = [1, 2, 3, 4].map((seq) => `00000000-0000-4000-a000-000000000000-${seq}.json`);
    for (const name of broken) folder.files.set(name, null);
    folder.before = (_kind, name) =>
      broken.includes(name) && Promise.reject(new CloudError('refused'));
    await addTask(b, 'Sent anyway');
    await expect(sync(b)).rejects.toThrow(CloudError);
    await expect(sync(b)).rejects.toThrow(CloudError);
    expect(await titlesOn(b)).toContain('Behind them');
    expect(await waitingFor(cloud, b)).toBe(0);
  });

  it('loses nothing to a crash at any local write, even if the folder is then wiped', async () => {
    const { a, b, task, folder, sync } = await twoDevices();
    await addTask(a, 'From A');
    await sync(a);
    await setTaskDone(b, task, true);

    for (let allowed = 0, crashed = true; crashed; allowed++) {
      const cloud = createMemoryCloud();
      cloud.folder.files = new Map(folder.files);
      const doomed = await copyOf(b);
      let left = allowed;
      doomed.device.mmkv.beforeWrite = () => {
        if (left-- <= 0) throw new Error('Crash');
      };
      crashed = await passOver(cloud, doomed).then(
        () => false,
        () => true,
      );
      left = Infinity;
      const [revived, newcomer] = [await relaunch(doomed), await openPlanner()];
      cloud.folder.files.clear();
      await passOver(cloud, revived, true);
      await passOver(cloud, newcomer);
      expect(await taskById(newcomer, task.id)).toMatchObject({ done: true });
      expect(await contentsOf(newcomer)).toBe(await contentsOf(revived));
    }
  });

  it('keeps the changes of a phone and of its clone apart', async () => {
    const { a, b, sync } = await twoDevices();
    const clone = await copyOf(a);
    await addTask(a, 'Original');
    await addTask(clone, 'Clone');
    await sync(a, clone, b);
    expect((await titlesOn(b)).sort()).toEqual(['Clone', 'Original', 'Read']);
  });
});

describe('a damaged store', () => {
  it('gets a record that was set aside back from the folder', async () => {
    const { a, b, task, sync } = await twoDevices();
    await setTaskDone(a, task, true);
    await sync(a, b);
    const { values } = b.device.mmkv;
    values.set(`row:task/${task.id}`, values.get(`row:task/${task.id}`).slice(0, -9));
    const damaged = await relaunch(b);
    expect(await tasksOn(damaged)).toEqual([]);
    await sync(damaged);
    expect(await tasksOn(damaged)).toMatchObject([{ title: 'Read', done: true }]);
  });

  it('trusts no home once its cursor is unreadable', async () => {
    const { a, cloud, folder } = await twoDevices();
    await a.repository.updateNote(`cursor/${cloud.id}`, () => 'garbage');
    folder.files.clear();
    expect(await passOver(cloud, a)).toMatchObject({ strangerFolder: true });
    await passOver(cloud, a, true);
    expect(folder.texts().join()).toContain('Read');
  });
});

describe('files it does not fully understand', () => {
  it('are never removed: a newer version, an invalid record, another name', async () => {
    const { a, cloud, clock, folder } = await twoDevices();
    const dDay = (id, title) => ({ entity: 'dDay', id, data: { title, targetDate: '2027-02-01' } });
    folder.files.set('notes.json', bytesOf(changeFileOf([dDay('1', 'Other name')])));
    folder.drop(bytesOf(changeFileOf([dDay('2', 'Newer')], { version: 2 })));
    folder.drop(bytesOf(changeFileOf([dDay('3', ''), dDay('4', 'Valid')])));
    folder.drop(bytesOf(changeFileOf([dDay('4', 'Valid')], { generation: 9 })));
    for (let round = 0; round < 3; round++) {
      expect(await passOver(cloud, a)).toMatchObject({ needsUpdate: true, skippedRecords: 1 });
      clock.advance(31 * DAY_MS);
    }
    expect(a.store.getState().dDays.map(({ title }) => title)).toEqual(['Valid']);
    expect(folder.calls).toEqual(['list', 'read', 'read', 'read', 'list', 'list']);
  });

  it('are read again at the next launch, in case the app has been updated', async () => {
    const { a, cloud, folder, sync } = await twoDevices();
    const name = folder.drop(bytesOf(changeFileOf([], { version: 2 })));
    await sync(a);
    folder.files.set(name, bytesOf(changeFileOf([])));
    expect(await passOver(cloud, await relaunch(a))).toMatchObject({ needsUpdate: false });
  });
});

describe('a folder that may be another person’s', () => {
  it('gets nothing and gives nothing until the user agrees', async () => {
    const { a, cloud, folder } = await twoDevices();
    const stranger = await twoDevices();
    folder.files = stranger.folder.files;
    expect(await passOver(cloud, a)).toMatchObject({ strangerFolder: true });
    expect(await passOver(cloud, a)).toMatchObject({ strangerFolder: true });
    expect(folder.calls).toEqual(['list', 'read', 'list']);
    expect(await tasksOn(a)).toHaveLength(1);
    await passOver(cloud, a, true);
    await stranger.sync(stranger.a);
    expect(await tasksOn(a)).toHaveLength(2);
    expect(await tasksOn(stranger.a)).toHaveLength(2);
  });

  it('includes a wiped one, which the other devices then recognise by its records', async () => {
    const { a, b, cloud, folder } = await twoDevices();
    folder.files.clear();
    expect(await passOver(cloud, a)).toMatchObject({ strangerFolder: true });
    expect(folder.files.size).toBe(0);
    await passOver(cloud, a, true);
    expect(await passOver(cloud, b)).toMatchObject({ strangerFolder: false });
    expect(folder.files.size).toBe(1);
  });

  it('includes a second cloud with unknown records, but not an empty one', async () => {
    const { a } = await twoDevices();
    const stranger = await twoDevices({ id: 'second' });
    expect(await passOver(stranger.cloud, a)).toMatchObject({ strangerFolder: true });
    expect(await passOver(createMemoryCloud({ id: 'third' }), a)).toMatchObject({
      strangerFolder: false,
    });
  });
});
