import '../../support/clouds/iCloudModules';
import '../../support/clouds/pageGlobals';

import { setCloudSwitches } from '../../../dev/cloud/switches';
import { createStandInClouds } from '../../../dev/standIns/clouds';
import { createDirectoryAccess } from '../../../platform/browser/directory/access';
import { createDriveAccess } from '../../../platform/drive/access';
import { createICloudAccess } from '../../../platform/phone/iCloud';
import { chosenInMemory, createDirectoryDouble } from '../../support/clouds/directoryDouble';
import { NO_REPLY, startDriveServer } from '../../support/clouds/driveServer';
import { resetContainer } from '../../support/clouds/iCloudDouble';
import { faultOf, textIn } from '../../support/clouds/outcomes';
import { startStandInServer } from '../../support/clouds/standInServer';
import { bytesOf } from '../../support/testFiles';

const drive = async () => {
  const server = await startDriveServer();
  server.pageSizes = [7, 0, 1];
  const account = { token: async () => 'token', disconnect: jest.fn().mockResolvedValue() };
  return {
    open: () => createDriveAccess(account, { address: server.address, wait: jest.fn() }),
    cutOff: () => (server.intercept = () => NO_REPLY),
    fill: () => (server.full = true),
    close: server.close,
  };
};

const iCloud = (options) => () => {
  const container = resetContainer(options);
  return {
    open: createICloudAccess,
    cutOff: () => (container.failure = 'NETWORK_ERROR'),
    fill: () => {
      container.full = true;
      container.files.set('stuck.json', { text: '{}', downloaded: true, uploaded: false });
    },
  };
};

const directory = () => {
  const handle = createDirectoryDouble();
  return {
    open: () => createDirectoryAccess(chosenInMemory(handle)),
    cutOff: () => (handle.failure = 'InvalidStateError'),
    fill: () => (handle.full = true),
  };
};

const standIn = async () => ({
  ...(await startStandInServer()),
  open: (device) => createStandInClouds({ device, account: 'shared' })[0],
  cutOff: () => setCloudSwitches('first', { offline: true }),
  fill: () => setCloudSwitches('first', { full: true }),
});

describe.each([
  ['Google Drive', drive],
  ['iCloud with stubs', iCloud({ stubs: true })],
  ['iCloud with real names', iCloud({ stubs: false })],
  ['a desktop folder', directory],
  ['the stand-in', standIn],
])('%s', (_name, start) => {
  let cloud, devices, folder, otherDevice;
  beforeEach(async () => {
    cloud = await start();
    devices = [cloud.open('first'), cloud.open('second')];
    [folder, otherDevice] = devices.map((device) => device.folder);
  });
  afterEach(async () => {
    await Promise.all(devices.map((device) => device.disconnect()));
    await cloud.close?.();
  });

  it('starts empty, reads a missing file as null and removes it without complaint', async () => {
    expect(await folder.list()).toEqual([]);
    expect(await folder.read('a-1.json')).toBeNull();
    await expect(folder.remove('a-1.json')).resolves.toBeUndefined();
  });

  it('gives both devices the very bytes that were written', async () => {
    const text = '{"title":"운동 👨‍👩‍👧 café"}\r\n--part-\r\n\r\n\u0000\n';
    await folder.write('a-1.json', bytesOf(`skip${text}`).subarray(4));
    expect(await textIn(folder, 'a-1.json')).toBe(text);
    expect(await textIn(otherDevice, 'a-1.json')).toBe(text);
  });

  it('lists each name once when two devices write at the same time', async () => {
    const names = Array.from({ length: 12 }, (_, index) => `a-${index}.json`);
    await Promise.all(
      names.map((name, index) => (index % 2 ? folder : otherDevice).write(name, bytesOf(name))),
    );
    expect((await folder.list()).sort()).toEqual([...names].sort());
    expect(await Promise.all(names.map((name) => textIn(folder, name)))).toEqual(names);
  });

  it("removes another device's file, which then reads as null there", async () => {
    await otherDevice.write('b-1.json', bytesOf('old'));
    await otherDevice.write('b-2.json', bytesOf('new'));
    await otherDevice.list();
    await folder.remove('b-1.json');
    expect(await otherDevice.read('b-1.json')).toBeNull();
    await otherDevice.remove('b-1.json');
    expect(await otherDevice.list()).toEqual(['b-2.json']);
  });

  it('takes a file of 6 MB', async () => {
    const bytes = bytesOf('012345678é'.repeat(550_000));
    await folder.write('a-1.json', bytes);
    expect(Buffer.compare(await otherDevice.read('a-1.json'), bytes)).toBe(0);
  });

  it('rejects every call while cut off, and never passes for empty', async () => {
    await folder.write('a-1.json', bytesOf('kept'));
    cloud.cutOff();
    expect(await faultOf(folder.list())).toBe('unreachable');
    expect(await faultOf(folder.read('a-1.json'))).toBe('unreachable');
    expect(await faultOf(folder.write('a-2.json', bytesOf('new')))).toBe('unreachable');
    expect(await faultOf(folder.remove('a-1.json'))).toBe('unreachable');
  });

  it('says when it is full, leaves no broken file and can still be read', async () => {
    await folder.write('a-1.json', bytesOf('kept'));
    cloud.fill();
    expect(await faultOf(folder.write('a-2.json', bytesOf('new')))).toBe('full');
    expect(await folder.list()).not.toContain('a-2.json');
    expect(await textIn(folder, 'a-1.json')).toBe('kept');
  });
});
