import { DAY_MS, HOUR_MS } from '@Constants/durations';
import { editTask } from '@Store/actions/tasks';

import { addTask, openPlanner, tasksOn } from '../../support/testPlanner';
import { twoDevices } from '../../support/twoDevices';

const addFiles = async ({ a, sync }, count) => {
  for (let file = 0; file < count; file++) {
    await addTask(a, `Task ${file}`);
    await sync(a);
  }
};

const sizesIn = (folder) => folder.texts().map((text) => JSON.parse(text).records.length);

/** Three files, of which the second has just become home to nothing. */
const withEmptiedFile = async () => {
  const story = await twoDevices();
  for (const memo of ['Old', 'New']) {
    await editTask(story.a, story.task, { memo });
    await story.sync(story.a);
  }
  return story;
};

describe('compaction', () => {
  it('gathers the records of more than 100 small files, and removes those a day later', async () => {
    const story = await twoDevices();
    const { a, clock, folder, sync } = story;
    await addFiles(story, 99);
    expect(folder.files.size).toBe(100);
    await addFiles(story, 1);
    expect(folder.files.size).toBe(102);
    clock.advance(DAY_MS);
    const newcomer = await openPlanner();
    await sync(a, newcomer);
    expect(sizesIn(folder)).toEqual([102]);
    expect(await tasksOn(newcomer)).toHaveLength(101);
  });

  it('happens at most once a day, and leaves settled files alone', async () => {
    const story = await twoDevices({ limits: { recordsPerFile: 4, unsettledFiles: 2 } });
    const { a, clock, folder, sync } = story;
    await addFiles(story, 5);
    expect(sizesIn(folder)).toEqual([2, 1, 1, 4, 1, 1, 1]);
    const settled = [...folder.files.keys()][3];
    for (let day = 0; day < 2; day++) {
      clock.advance(DAY_MS);
      await sync(a);
    }
    expect(sizesIn(folder)).toEqual([4, 3]);
    expect(folder.files.has(settled)).toBe(true);
  });

  it('does not count the records of full files after a small change', async () => {
    const story = await twoDevices({ limits: { recordsPerFile: 2, unsettledFiles: 100 } });
    const [full] = story.folder.files.keys();
    const counts = jest.spyOn(story.a.device.storage, 'countShelves');
    await addFiles(story, 1);
    expect(counts.mock.calls.join()).not.toContain(full);
  });

  it('clears outdated records out of the folder after 30 days', async () => {
    const { a, task, clock, folder, sync } = await twoDevices();
    await editTask(a, task, { title: 'Renamed' });
    const holdsOldTitleAfter = async (days) => {
      clock.advance(days * DAY_MS);
      await sync(a);
      return folder.texts().join().includes('Read');
    };
    for (const days of [0, 28, 1, 1]) expect(await holdsOldTitleAfter(days)).toBe(true);
    expect(await holdsOldTitleAfter(1)).toBe(false);
  });
});

describe('a file that is home to nothing', () => {
  it('is removed by any device, after 24 hours', async () => {
    const { b, clock, folder, sync } = await withEmptiedFile();
    await sync(b);
    clock.advance(23 * HOUR_MS);
    await sync(b);
    expect(folder.files.size).toBe(3);
    clock.advance(HOUR_MS);
    await sync(b);
    expect(folder.files.size).toBe(2);
  });

  it('is removed at once when its wait began in the future', async () => {
    const { a, clock, folder, sync } = await withEmptiedFile();
    clock.advance(-365 * DAY_MS);
    await sync(a);
    expect(folder.texts().join()).not.toContain('Old');
  });

  it('stays while a record has no home', async () => {
    const { a, clock, folder, sync } = await withEmptiedFile();
    clock.advance(DAY_MS);
    await addTask(a, 'Unsent');
    jest.spyOn(folder, 'write').mockResolvedValue(undefined);
    await sync(a);
    expect(folder.calls).not.toContain('remove');
  });

  it('stays while the file that took its place is not listed', async () => {
    const { a, clock, folder, sync } = await withEmptiedFile();
    clock.advance(DAY_MS);
    jest.spyOn(folder, 'list').mockResolvedValue([...folder.files.keys()].slice(0, 2));
    await sync(a);
    expect(folder.calls).not.toContain('remove');
  });

  it('is tried again, without being read again, when the folder declines', async () => {
    const { a, clock, folder, sync } = await withEmptiedFile();
    clock.advance(DAY_MS);
    jest.spyOn(folder, 'remove').mockResolvedValueOnce(undefined);
    folder.calls.length = 0;
    await sync(a, a);
    expect(folder.calls).toEqual(['list', 'list', 'remove']);
  });

  it('is the same one of two equal files on every device', async () => {
    const { a, b, clock, folder, sync } = await twoDevices();
    const [[name, bytes]] = folder.files;
    const newcomer = await openPlanner({ clock });
    folder.files.delete(name);
    folder.drop(bytes);
    await sync(newcomer);
    folder.files.set(name, bytes);
    await sync(newcomer, a, b);
    clock.advance(DAY_MS);
    const remove = jest.spyOn(folder, 'remove').mockResolvedValue(undefined);
    await sync(newcomer, a, b);
    expect(remove).toHaveBeenCalledTimes(3);
    expect(new Set(remove.mock.calls.flat()).size).toBe(1);
  });
});
