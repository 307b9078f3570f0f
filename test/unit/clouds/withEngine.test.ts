import '../../support/clouds/iCloudModules';

import { DAY_MS, SECOND_MS } from '@Constants/durations';
import { startSync } from '@Services/sync/startSync';
import { DEBOUNCE_MS, FIRST_RETRY_MS } from '@Services/sync/triggers';
import { deleteTask } from '@Store/actions/tasks';
import { summarizeSync } from '@Utils/syncNames';

import { lazyCloud } from '../../../platform/clouds/lazyCloud';
import { createDriveAccess } from '../../../platform/drive/access';
import { createICloudAccess } from '../../../platform/phone/iCloud';
import { driveError, NO_REPLY, startDriveServer } from '../../support/clouds/driveServer';
import { container, resetContainer } from '../../support/clouds/iCloudDouble';
import { addTask, openPlanner, titlesOn } from '../../support/testPlanner';
import { contentsOf, twoDevices } from '../../support/twoDevices';

const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

const launch = async (access, device) => {
  const cloud = lazyCloud({ id: 'memory', wording: {}, onByDefault: true }, async () => access);
  const planner = await openPlanner({ ...device, clouds: [cloud] });
  const { store } = planner;
  stops.push(startSync(planner));
  await new Promise((resolve) => store.subscribe((state) => state.syncControls && resolve()));
  const { syncNow, agreeToMerge } = store.getState().syncControls;
  await syncNow();
  return {
    planner,
    syncNow,
    agree: () => agreeToMerge(cloud),
    status: () => store.getState().clouds[0],
    line: () => summarizeSync(store.getState().clouds, planner.device.clock.now()).status,
  };
};

describe('the engine over Google Drive', () => {
  let server, a, b;
  const account = { token: async () => [...server.tokens][0], discard: async () => undefined };
  const open = () => launch(createDriveAccess(account, { ...server, wait: jest.fn() }));
  beforeEach(async () => {
    server = await startDriveServer();
    [a, b] = [await open(), await open()];
    await addTask(a.planner, 'Read');
  });
  afterEach(() => server.close());

  it('writes once through a lost reply and a lagging list, then idles on one request', async () => {
    server.listsLate = true;
    server.onNext(
      'POST',
      (_request, act) => act() && NO_REPLY,
      () => driveError(429, 'rateLimitExceeded'),
    );
    await a.syncNow();
    await a.syncNow();
    Object.assign(server, { listsLate: false, pageSizes: [0] });
    await b.syncNow();
    await a.syncNow();
    expect(await titlesOn(b.planner)).toEqual(['Read']);
    expect(server.files).toHaveLength(1);
    server.requests.length = 0;
    await a.syncNow();
    expect(server.requests).toHaveLength(1);
  });

  it('keeps changes while it is full, and fills a wiped folder once the user agrees', async () => {
    server.full = true;
    await a.syncNow();
    expect(a.status()).toMatchObject({ hindrance: 'full', waiting: 2 });
    server.full = false;
    await a.syncNow();
    await b.syncNow();
    server.files = [];
    await b.syncNow();
    expect([b.line(), server.files]).toEqual(['Is this your folder?', []]);
    await b.agree();
    expect(await contentsOf((await open()).planner)).toBe(await contentsOf(a.planner));
  });

  it('takes deleted text out of the folder after a month', async () => {
    const secret = await addTask(a.planner, 'Secret');
    await a.syncNow();
    await deleteTask(a.planner, secret);
    for (const days of [0, 31, 2]) {
      a.planner.device.clock.advance(days * DAY_MS);
      await a.syncNow();
    }
    expect(server.files.map(({ bytes }) => bytes).join()).not.toContain('Secret');
    await b.syncNow();
    expect(await titlesOn(b.planner)).toEqual(['Read']);
  });
});

describe.each([true, false])('the engine over iCloud, with stubs %s', (stubs) => {
  beforeEach(() => {
    jest.useFakeTimers();
    resetContainer({ stubs });
  });
  afterEach(() => jest.useRealTimers());

  const announce = ({ files }) =>
    files.forEach((bytes, name) => container.arrive(name, new TextDecoder().decode(bytes)));
  const finishDownloads = () => {
    container.finishTransfers();
    return jest.advanceTimersByTimeAsync(FIRST_RETRY_MS + SECOND_MS);
  };

  it('does not claim to be synced until the files have been downloaded', async () => {
    announce((await twoDevices()).folder);
    const { planner, line } = await launch(createICloudAccess());
    expect(line()).toBe('Waiting for 1 file');
    await finishDownloads();
    expect([line(), await titlesOn(planner)]).toEqual(['Synced just now', ['Read']]);
  });

  it('does not doubt a folder whose files were all replaced while it was away', async () => {
    const { b, folder } = await twoDevices();
    const [[name, bytes]] = folder.files;
    folder.files.delete(name);
    folder.drop(bytes);
    announce(folder);
    const { line } = await launch(createICloudAccess(), b.device);
    expect(line()).toBe('Waiting for 1 file');
    await finishDownloads();
    expect(line()).toBe('Synced just now');
  });

  it('purges nothing while a file that may restore it is on its way', async () => {
    const { a, b, task, folder, clock, sync } = await twoDevices();
    await deleteTask(b, task);
    await sync(b);
    announce(folder);
    container.files.forEach((file) => (file.downloaded = true));
    await addTask(a, 'Later');
    await sync(a);
    announce({ files: new Map([...folder.files].slice(-1)) });
    clock.advance(31 * DAY_MS);
    const isKept = () => [...b.device.mmkv.values.values()].join().includes('"Read"');
    await launch(createICloudAccess(), b.device);
    expect(isKept()).toBe(true);
    await finishDownloads();
    expect(isKept()).toBe(false);
  });

  it.each([
    [{ online: false }, 'unreachable'],
    [{ full: true }, 'full'],
  ])('says why a write has not left the device with %j', async (trouble, hindrance) => {
    const { planner, status, line, syncNow } = await launch(createICloudAccess());
    Object.assign(container, trouble);
    await addTask(planner, 'Read');
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    expect(status().hindrance).toBe(hindrance);
    Object.assign(container, { online: true, full: false }).finishTransfers();
    await syncNow();
    expect([line(), container.files.size]).toEqual(['Synced just now', 1]);
  });
});
