import '../../support/clouds/pageGlobals';

import { createBrowserDrive } from '../../../platform/browser/googleDrive';
import { announceStorage } from '../../support/clouds/announceStorage';
import { startDriveServer } from '../../support/clouds/driveServer';
import { faultOf } from '../../support/clouds/outcomes';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

const grant = ({ callback, scope }) =>
  callback({ access_token: 'token', expires_in: '3599', scope });

let server, drive, scripts, scriptLoads, popup;
const openWindow = () => createBrowserDrive('web-id', { address: server.address });

const identityServices = {
  initTokenClient: (config) => ({ requestAccessToken: () => popup(config) }),
  hasGrantedAllScopes: (response, scope) => response.scope.split(' ').includes(scope),
};

beforeEach(async () => {
  server = await startDriveServer();
  localStorage.clear();
  scripts = [];
  scriptLoads = true;
  popup = jest.fn(grant);
  delete globalThis.google;
  const append = (script) => {
    scripts.push(script.src);
    if (scriptLoads) globalThis.google = { accounts: { oauth2: identityServices } };
    setImmediate(scriptLoads ? script.onload : script.onerror);
  };
  globalThis.document = { createElement: () => ({ remove: jest.fn() }), head: { append } };
  drive = openWindow();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

it('contacts nobody before the user connects, then asks for the app folder alone', async () => {
  expect(await faultOf(drive.folder.list())).toBe('needsClick');
  expect([scripts, server.requests]).toEqual([[], []]);
  expect(await drive.connect()).toBe(true);
  expect(popup.mock.calls).toMatchObject([[{ client_id: 'web-id', scope: SCOPE }]]);
  expect(await drive.folder.list()).toEqual([]);
});

it('needs one click after an hour', async () => {
  await drive.connect();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  expect(await faultOf(drive.folder.list())).toBe('needsClick');
  expect(popup).toHaveBeenCalledTimes(1);
  expect(await drive.reconnect()).toBe(true);
  expect(popup.mock.lastCall).toMatchObject([{ prompt: '' }]);
  expect(await drive.folder.list()).toEqual([]);
});

it('needs a click when Drive turns the token down early', async () => {
  await drive.connect();
  server.tokens.clear();
  expect(await faultOf(drive.folder.list())).toBe('needsClick');
  expect(server.requests).toHaveLength(1);
});

it('shares the token with other windows until the user disconnects', async () => {
  const other = openWindow();
  const listener = jest.fn();
  other.onAccessChange(listener);
  await drive.connect();
  announceStorage();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await other.folder.list()).toEqual([]);
  await drive.disconnect();
  expect(await faultOf(other.folder.list())).toBe('needsClick');
});

it.each([
  ['closes the popup', (config) => config.error_callback({ type: 'popup_closed' })],
  ['says no', (config) => config.callback({ error: 'access_denied' })],
  ['withholds the folder', (config) => grant({ ...config, scope: 'email' })],
])('stays disconnected when the user %s', async (_what, answer) => {
  popup.mockImplementation(answer);
  expect(await drive.connect()).toBe(false);
  expect(await faultOf(drive.folder.list())).toBe('needsClick');
});

it('asks for another click after a blocked popup, which then has nothing to wait for', async () => {
  popup.mockImplementationOnce((config) => config.error_callback({ type: 'popup_failed_to_open' }));
  expect(await faultOf(drive.connect())).toBe('needsClick');
  expect(await drive.connect()).toBe(true);
  expect(scripts).toHaveLength(1);
});

it('tries the script again after it failed to load', async () => {
  scriptLoads = false;
  expect(await faultOf(drive.connect())).toBe('unreachable');
  scriptLoads = true;
  expect(await drive.connect()).toBe(true);
});
