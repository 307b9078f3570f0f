import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createPhoneDrive } from '../../../platform/phone/googleDrive';
import { startDriveServer } from '../../support/clouds/driveServer';
import { faultOf } from '../../support/clouds/outcomes';

jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

let server, drive;
beforeEach(async () => {
  server = await startDriveServer();
  let user = null;
  // Android hands out its cached token, even a dead one, until that is cleared.
  let cached = 'token';
  Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: async () => true,
    signIn: jest.fn(async () => ({ type: 'success', data: (user = { scopes: [SCOPE] }) })),
    signInSilently: jest.fn(async () => ({
      type: user ? 'success' : 'noSavedCredentialFound',
      data: user,
    })),
    signOut: async () => (user = null),
    getTokens: jest.fn(async () => ({ accessToken: cached })),
    clearCachedAccessToken: async (token) => token === cached && (cached = 'renewed'),
  });
  drive = createPhoneDrive('ios-id', { address: server.address });
});
afterEach(() => server.close());

it('is signed in from connecting to disconnecting, across launches', async () => {
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ scopes: [SCOPE], iosClientId: 'ios-id' });
  expect(await faultOf(drive.folder.list())).toBe('signedOut');
  expect(await drive.connect()).toBe(true);
  const relaunched = createPhoneDrive('ios-id', { address: server.address });
  expect(await relaunched.folder.list()).toEqual([]);
  await relaunched.disconnect();
  expect(await faultOf(relaunched.folder.list())).toBe('signedOut');
  expect(server.requests).toHaveLength(1);
});

it('renews a lapsed token unasked, once for all the calls that met it', async () => {
  await drive.connect();
  server.tokens = new Set(['renewed']);
  expect(await Promise.all([drive.folder.list(), drive.folder.list()])).toEqual([[], []]);
  expect(GoogleSignin.getTokens).toHaveBeenCalledTimes(2);
  expect(GoogleSignin.signIn).toHaveBeenCalledTimes(1);
});

it.each([
  ['cancels', { type: 'cancelled', data: null }],
  ['withholds the folder', { type: 'success', data: { scopes: ['email'] } }],
])('stays disconnected when the user %s', async (_what, response) => {
  GoogleSignin.signIn.mockResolvedValue(response);
  expect(await drive.connect()).toBe(false);
});

it.each([
  ['NETWORK_ERROR', 'unreachable'],
  ['invalid_grant: Token has been expired or revoked.', 'signedOut'],
])('reports "%s" as %s, and asks again at the next call', async (message, fault) => {
  await drive.connect();
  GoogleSignin.signInSilently.mockRejectedValueOnce(new Error(message));
  expect(await faultOf(drive.folder.list())).toBe(fault);
  expect(await drive.folder.list()).toEqual([]);
});
