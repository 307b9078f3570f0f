import { DAY_MS, MINUTE_MS } from '@Constants/durations';
import { CALL_TIMEOUT_MS } from '@Services/sync/guardedFolder';
import { startSync } from '@Services/sync/startSync';
import { DEBOUNCE_MS, FIRST_RETRY_MS, POLL_MS } from '@Services/sync/triggers';
import { deleteTask } from '@Store/actions/tasks';
import { CloudError } from '@Utils/cloudError';
import { createSignal } from '@Utils/signal';

import { createMemoryCloud, createMemoryFolder, passOver } from '../../support/memoryCloud';
import { createTestDevice, createTestLifecycle } from '../../support/testDevice';
import { addTask, openPlanner, titlesOn } from '../../support/testPlanner';
import { addManyTasks, twoDevices } from '../../support/twoDevices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const never = () => new Promise(() => undefined);
const failWith = (fault) => () => Promise.reject(new CloudError(fault));
const mend = (folder) => (folder.before = () => undefined);

const launch = async (parts = {}) => {
  const planner = await openPlanner({ clouds: [createMemoryCloud()], ...parts });
  const stop = startSync(planner);
  await wait();
  const [cloud] = planner.device.clouds;
  return {
    ...planner.device,
    planner,
    cloud,
    folder: cloud?.folder,
    controls: planner.store.getState().syncControls,
    status: () => planner.store.getState().clouds[0],
    stop,
    restart: () => {
      stop();
      planner.close();
      return launch(planner.device);
    },
  };
};

const launchWith = (cloudParts) => launch({ clouds: [createMemoryCloud(cloudParts)] });

describe('when sync runs', () => {
  it('on open, in the foreground, when the network or access returns, and every few minutes', async () => {
    const access = createSignal();
    const { folder, lifecycle, clock, status } = await launchWith({
      onAccessChange: access.subscribe,
    });
    expect(status()).toMatchObject({ state: 'idle', lastSyncAt: clock.now() });
    const triggers = [
      lifecycle.comeToFront,
      lifecycle.comeOnline,
      access.emit,
      () => clock.advance(POLL_MS),
    ];
    for (const [index, trigger] of triggers.entries()) {
      trigger();
      await wait();
      expect(folder.calls).toHaveLength(index + 2);
    }
  });

  it('not every minute, not by the clock in the background, and not once stopped', async () => {
    const { folder, lifecycle, clock, stop } = await launch();
    clock.advance(MINUTE_MS);
    lifecycle.goToBackground();
    clock.advance(DAY_MS);
    await wait();
    stop();
    lifecycle.comeToFront();
    await wait(POLL_MS);
    expect(folder.calls).toEqual(['list']);
  });

  it('once after a burst of changes, and not for what it has just received', async () => {
    const { planner, cloud, folder } = await launch();
    for (const title of ['One', 'Two', 'Three']) {
      await addTask(planner, title);
      await wait(DEBOUNCE_MS - 1);
    }
    await wait(1);
    expect(folder.calls.splice(0)).toEqual(['list', 'list', 'write', 'read']);
    await launch({ clouds: [cloud] });
    await wait(POLL_MS);
    expect(folder.calls).toEqual(['list', 'read']);
  });

  it('on the way to the background, without waiting for any timer', async () => {
    const { planner, folder, lifecycle } = await launch();
    for (const title of ['One', 'Two', 'Three']) await addTask(planner, title);
    const written = new Promise(
      (resolve) => (folder.before = (kind) => kind === 'read' && resolve()),
    );
    lifecycle.goToBackground();
    await written;
    expect(folder.texts().join()).toContain('Three');
  });

  it('soon again for a file that is on its way, but not for ever', async () => {
    const folder = createMemoryFolder();
    folder.drop(null);
    await launchWith({ folder });
    await wait(FIRST_RETRY_MS);
    expect(folder.calls).toEqual(['list', 'read', 'list', 'read']);
    await wait(10 * MINUTE_MS);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('for each cloud on its own, relaying between them', async () => {
    const { cloud: first } = await twoDevices();
    const [second, hanging] = ['second', 'hanging'].map((id) => createMemoryCloud({ id }));
    hanging.folder.before = never;
    await launch({ clouds: [hanging, second, first] });
    await wait(DEBOUNCE_MS);
    const { planner } = await launch({ clouds: [second] });
    expect(await titlesOn(planner)).toEqual(['Read']);
  });
});

describe('the status', () => {
  it.each([
    ['unreachable', 'error'],
    ['full', 'error'],
    ['signedOut', 'noAccount'],
    ['needsClick', 'noAccount'],
  ])('names the fault "%s" and counts the changes that wait', async (fault, state) => {
    const { planner, folder, controls, status } = await launch();
    folder.before = failWith(fault);
    await addTask(planner, 'Read');
    await wait(DEBOUNCE_MS);
    expect(status()).toMatchObject({ state, hindrance: fault, waiting: 2 });
    mend(folder);
    await controls.syncNow();
    expect(status()).toMatchObject({ state: 'idle', hindrance: null, waiting: 0 });
  });

  it('turns from syncing to an error when a call hangs', async () => {
    const { folder, controls, status } = await launch();
    folder.before = never;
    void controls.syncNow();
    await wait(CALL_TIMEOUT_MS - 1);
    expect(status().state).toBe('syncing');
    await wait(1);
    expect(status()).toMatchObject({ state: 'error', hindrance: 'unreachable' });
  });

  it('counts changes on request, without a pass', async () => {
    const { planner, folder, controls, status } = await launch();
    await addTask(planner, 'Read');
    await controls.recount();
    expect([status().waiting, folder.calls]).toEqual([2, ['list']]);
  });

  it('blames the device when its storage is full', async () => {
    const { mmkv, controls, status } = await launch();
    mmkv.beforeWrite = () => {
      throw new Error('No space');
    };
    await controls.syncNow();
    expect(status()).toMatchObject({ state: 'error', hindrance: 'deviceStorage' });
  });

  it('shows progress through a large sync', async () => {
    const { planner, cloud, controls, status } = await launchWith({ onByDefault: false });
    await Promise.all([addManyTasks(planner, 1000), wait(100)]);
    const seen = new Set();
    planner.store.subscribe(() => seen.add(JSON.stringify(status().progress)));
    await controls.connect(cloud);
    await wait(100);
    expect([...seen]).toEqual(['null', '{"done":0,"total":2}', '{"done":1,"total":2}']);
    expect(status()).toMatchObject({ state: 'idle', progress: null, waiting: 0 });
  });
});

describe('connecting', () => {
  it('touches no cloud before, asks straight from the tap, and is remembered', async () => {
    const app = await launchWith({ onByDefault: false, connect: jest.fn(async () => true) });
    await addTask(app.planner, 'Read');
    await app.controls.syncNow();
    expect(app.folder.calls).toEqual([]);
    const connecting = app.controls.connect(app.cloud);
    expect(app.cloud.connect).toHaveBeenCalled();
    await connecting;
    await wait();
    expect(app.folder.texts().join()).toContain('Read');
    expect((await app.restart()).status()).toMatchObject({ connected: true, state: 'idle' });
  });

  it('changes nothing when the user cancels or the cloud refuses', async () => {
    const { cloud, controls, status } = await launchWith({
      onByDefault: false,
      connect: async () => false,
    });
    await controls.connect(cloud);
    cloud.connect = failWith('refused');
    await expect(controls.connect(cloud)).rejects.toThrow(CloudError);
    expect(status()).toMatchObject({ connected: false, state: 'noAccount' });
  });

  it('is not held up by an earlier sign-in window that was left open', async () => {
    const connect = jest.fn(async () => true).mockImplementationOnce(never);
    const { cloud, controls, status } = await launchWith({ onByDefault: false, connect });
    void controls.connect(cloud);
    await controls.connect(cloud);
    await wait();
    expect(status().state).toBe('idle');
  });

  it('writes nothing to a different folder, even from a pass under way, until the user agrees', async () => {
    const { planner, cloud, folder, controls, status } = await launch();
    await addTask(planner, 'Read');
    await controls.syncNow();
    await addTask(planner, 'Private');
    const oldListing = [...folder.files.keys()];
    jest
      .spyOn(folder, 'list')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 50, oldListing)));
    void controls.syncNow();
    await wait();
    cloud.connect = async () => Boolean((folder.files = new Map()));
    await controls.connect(cloud);
    await wait(POLL_MS);
    expect(status()).toMatchObject({ state: 'error', hindrance: 'strangerFolder' });
    expect(folder.files.size).toBe(0);
    await controls.agreeToMerge(cloud);
    expect(status()).toMatchObject({ state: 'idle', waiting: 0 });
    expect(folder.texts().join()).toContain('Read');
  });

  it('writes nothing to another account that is signed in during a pass', async () => {
    const access = createSignal();
    const { planner, folder, controls, status } = await launchWith({
      onAccessChange: access.subscribe,
    });
    await addTask(planner, 'Read');
    await controls.syncNow();
    await addTask(planner, 'Private');
    const oldListing = [...folder.files.keys()];
    jest.spyOn(folder, 'list').mockImplementationOnce(async () => {
      folder.files = new Map();
      access.emit();
      return oldListing;
    });
    await wait(DEBOUNCE_MS);
    expect(status().hindrance).toBe('strangerFolder');
    expect(folder.files.size).toBe(0);
  });

  it('keeps every record through a disconnect and a restart, and sends none', async () => {
    const app = await launchWith({ disconnect: jest.fn() });
    await addTask(app.planner, 'Sent');
    await app.controls.syncNow();
    await addTask(app.planner, 'Unsent');
    await app.controls.disconnect(app.cloud);
    await wait(POLL_MS);
    const { planner, status } = await app.restart();
    expect(app.cloud.disconnect).toHaveBeenCalled();
    expect(status().connected).toBe(false);
    expect(await titlesOn(planner)).toEqual(['Sent', 'Unsent']);
    expect(app.folder.texts().join()).not.toContain('Unsent');
  });

  it('brings everything back after site data has been cleared', async () => {
    const { folder } = await twoDevices();
    const { planner, cloud, controls } = await launchWith({ folder, onByDefault: false });
    await controls.connect(cloud);
    await wait();
    expect(await titlesOn(planner)).toEqual(['Read']);
  });
});

describe('content deleted over 30 days ago', () => {
  const monthLater = async (cloudParts, before = () => undefined) => {
    const folder = Object.assign(createMemoryFolder(), { before });
    const app = await launchWith({ ...cloudParts, folder });
    await deleteTask(app.planner, await addTask(app.planner, 'Secret'));
    app.stop();
    app.clock.advance(31 * DAY_MS);
    return app.restart();
  };
  const isKept = ({ mmkv }) => [...mmkv.values.values()].join().includes('Secret');

  it('is purged at launch with no cloud or no account', async () => {
    expect(isKept(await monthLater({ onByDefault: false }))).toBe(false);
    expect(isKept(await monthLater({}, failWith('signedOut')))).toBe(false);
  });

  it('is otherwise kept until a pass has finished', async () => {
    const app = await monthLater({}, failWith('unreachable'));
    expect(isKept(app)).toBe(true);
    mend(app.folder);
    await app.controls.syncNow();
    expect(isKept(app)).toBe(false);
  });
});

describe('two windows on one store', () => {
  const openWindows = async (cloudParts) => {
    const device = createTestDevice();
    const files = new Map();
    const signals = [createSignal(), createSignal()];
    const windows = [];
    for (const [index, signal] of signals.entries()) {
      const transact = async (keys, decide) => {
        let writes = [];
        await device.storage.transact(keys, (rows) => (writes = decide(rows)));
        signals[1 - index].emit(writes.map(({ key }) => key));
      };
      const storage = { ...device.storage, transact, onOutsideWrite: signal.subscribe };
      const clouds = [createMemoryCloud({ ...cloudParts, folder: createMemoryFolder(files) })];
      windows.push(await launch({ ...device, storage, clouds, lifecycle: createTestLifecycle() }));
    }
    const takeCalls = () => windows.flatMap(({ folder }) => folder.calls.splice(0));
    takeCalls();
    return { windows, one: windows[0], other: windows[1], takeCalls };
  };

  it('run one pass between them', async () => {
    const { windows, one, other, takeCalls } = await openWindows();
    await addTask(one.planner, 'Read');
    await wait(DEBOUNCE_MS);
    expect(takeCalls()).toEqual(['list', 'write', 'read']);
    windows.forEach(({ lifecycle }) => lifecycle.comeOnline());
    await wait();
    expect(takeCalls()).toEqual(['list']);
    one.clock.advance(POLL_MS);
    await wait();
    expect(takeCalls()).toEqual(['list']);
    expect(other.status()).toMatchObject({ state: 'idle', lastSyncAt: one.clock.now() });
  });

  it('both show the connection and the pass, and either can disconnect', async () => {
    const { one, other } = await openWindows({ onByDefault: false });
    one.folder.before = () => new Promise((resolve) => setTimeout(resolve, 50));
    await addTask(one.planner, 'Read');
    await one.controls.connect(one.cloud);
    await wait();
    expect(other.status()).toMatchObject({ connected: true, state: 'syncing' });
    await other.controls.disconnect(other.cloud);
    await wait(POLL_MS);
    expect(one.status().connected).toBe(false);
    expect(one.folder.files.size).toBe(0);
  });

  it('ask for a click only when neither has access', async () => {
    const { windows, one, other } = await openWindows();
    const hindrancesAfterSync = async () => {
      await one.controls.syncNow();
      await wait();
      return windows.map(({ status }) => status().hindrance);
    };
    one.folder.before = failWith('needsClick');
    expect(await hindrancesAfterSync()).toEqual([null, null]);
    other.folder.before = failWith('needsClick');
    expect(await hindrancesAfterSync()).toEqual(['needsClick', 'needsClick']);
  });

  it('finish the pass of one that closed', async () => {
    const { one, other } = await openWindows();
    const elsewhere = await openPlanner();
    await addTask(elsewhere, 'Read');
    await passOver(one.cloud, elsewhere);
    one.stop();
    await one.planner.repository.updateNote('cloud/memory', (note) => ({ ...note, running: true }));
    await wait();
    expect(other.status().state).toBe('idle');
    expect(await titlesOn(other.planner)).toEqual(['Read']);
  });
});
