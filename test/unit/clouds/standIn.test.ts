import '../../support/clouds/pageGlobals';

import { mkdir, readdir, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { isFromDevApp } from '../../../dev/cloud/isFromDevApp';
import { setCloudSwitches } from '../../../dev/cloud/switches';
import { createStandInClouds } from '../../../dev/standIns/clouds';
import { announceStorage } from '../../support/clouds/announceStorage';
import { faultOf, textIn } from '../../support/clouds/outcomes';
import { startStandInServer } from '../../support/clouds/standInServer';
import { bytesOf } from '../../support/testFiles';

const open = (device, account = 'shared') => createStandInClouds({ device, account })[0];

let server, phone;
beforeEach(async () => {
  server = await startStandInServer();
  phone = open('phone');
});
afterEach(() => server.close());

describe('the middleware', () => {
  const put = (path, headers = { 'Sec-Fetch-Site': 'same-origin' }) =>
    new Promise((resolve, reject) => {
      request(server.address, { method: 'PUT', path, headers }, (response) =>
        resolve(response.resume().statusCode),
      )
        .on('error', reject)
        .end('text');
    });

  it('keeps a file in the directory of its account, and leaves other paths to the app', async () => {
    expect(await put('/dev-cloud/ann/a-1.json')).toBe(204);
    expect(await readdir(join(server.root, 'ann'))).toEqual(['a-1.json']);
    expect(await (await fetch('/dev-clouds')).text()).toBe('the app');
  });

  it.each([
    {},
    { 'Sec-Fetch-Site': 'cross-site' },
    { 'Sec-Fetch-Site': 'same-site' },
    { 'Sec-Fetch-Site': 'same-origin', Origin: 'http://localhost:1' },
    { 'Sec-Fetch-Site': 'same-origin', Host: 'localhost.example' },
  ])('refuses a request with the headers %j', async (headers) => {
    expect(await put('/dev-cloud/ann/a-1.json', headers)).toBe(403);
    expect(await readdir(server.scratch)).toEqual([]);
  });

  it.each([
    ['::1', true],
    ['::ffff:127.0.0.1', true],
    ['192.0.2.7', false],
    [undefined, false],
  ])('takes a peer at %s for the dev app: %s', (remoteAddress, allowed) => {
    const headers = { host: 'localhost:8081', 'sec-fetch-site': 'same-origin' };
    expect(isFromDevApp({ socket: { remoteAddress }, headers })).toBe(allowed);
  });

  it.each(['../a', 'ann/..', 'ann/..%2Fa', 'ann/..\\a', 'ann/a/b', 'ann/', '/a', 'a'.repeat(129)])(
    'refuses the path %s',
    async (path) => {
      expect(await put(`/dev-cloud/${path}`)).toBe(400);
      expect(await readdir(server.scratch)).toEqual([]);
    },
  );

  it('refuses a file over its size limit', async () => {
    const headers = { 'Sec-Fetch-Site': 'same-origin', 'Content-Length': 65 * 2 ** 20 };
    expect(await put('/dev-cloud/ann/a-1.json', headers)).toBe(413);
  });

  it('does not follow a link that has taken the name of its directory', async () => {
    const elsewhere = join(server.scratch, 'elsewhere');
    await mkdir(elsewhere);
    await symlink(elsewhere, server.root, 'junction');
    expect(await put('/dev-cloud/ann/a-1.json')).toBe(500);
    expect(await readdir(elsewhere)).toEqual([]);
  });
});

describe('accounts', () => {
  it("joins an account's devices, and keeps other accounts apart", async () => {
    await phone.folder.write('a-1.json', bytesOf('mine'));
    await open('phone', 'ann').folder.write('b-1.json', bytesOf('hers'));
    expect(await open('tablet').folder.list()).toEqual(['a-1.json']);
    expect(await open('phone', 'ann').folder.list()).toEqual(['b-1.json']);
  });
});

describe('switches', () => {
  it.each([
    ['offline', 'unreachable'],
    ['signedOut', 'signedOut'],
    ['failing', 'unreachable'],
    ['refusing', 'refused'],
  ])('%s gives %s on that device alone', async (name, fault) => {
    const [onPhone, onTablet] = [jest.fn(), jest.fn()];
    const tablet = open('tablet');
    phone.onAccessChange(onPhone);
    tablet.onAccessChange(onTablet);
    setCloudSwitches('phone', { [name]: true });
    expect(await faultOf(phone.folder.list())).toBe(fault);
    expect(await tablet.folder.list()).toEqual([]);
    expect([onPhone.mock.calls.length, onTablet.mock.calls.length]).toEqual([1, 0]);
  });

  it('can fail writes alone, which land all the same', async () => {
    setCloudSwitches('phone', { failing: true, only: 'write' });
    expect(await faultOf(phone.folder.write('a-1.json', bytesOf('landed')))).toBe('unreachable');
    expect(await textIn(phone.folder, 'a-1.json')).toBe('landed');
  });

  it('holds a slow call back', async () => {
    setCloudSwitches('phone', { slow: true, refusing: true });
    jest.useFakeTimers();
    const settled = jest.fn();
    void faultOf(phone.folder.list()).then(settled);
    await jest.advanceTimersByTimeAsync(2000);
    const early = settled.mock.calls.length;
    await jest.advanceTimersByTimeAsync(1000);
    jest.useRealTimers();
    expect([early, settled.mock.calls]).toEqual([0, [['refused']]]);
  });

  it('signs in again on reconnecting', async () => {
    setCloudSwitches('phone', { signedOut: true });
    await phone.reconnect();
    expect(await phone.folder.list()).toEqual([]);
  });

  it('shows in a newly loaded window, which can switch them back', async () => {
    setCloudSwitches('phone', { offline: true });
    jest.isolateModules(() => {
      const otherWindow = jest.requireActual('../../../dev/cloud/switches');
      expect(otherWindow.switchesOf('phone').offline).toBe(true);
      otherWindow.setCloudSwitches('phone', { offline: false });
    });
    announceStorage();
    expect(await phone.folder.list()).toEqual([]);
  });
});
