import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';

import { CloudError } from '@Utils/cloudError';
import { createQueue } from '@Utils/queue';

import type { CloudAccess } from '../clouds/lazyCloud';
import { createDriveAccess } from '../drive/access';
import { DRIVE_SCOPE, type GoogleAccount } from '../drive/account';
import type { DriveOptions } from '../drive/api';

/** The consent screen lets the user sign in and still withhold the folder. */
const grantsFolder = (user: User | null): boolean => user?.scopes.includes(DRIVE_SCOPE) ?? false;

const asCloudError = (error: unknown): never => {
  if (error instanceof CloudError) throw error;
  // iOS has no code for a withdrawn consent: it shows only in the message.
  throw new CloudError(/invalid_grant/.test(String(error)) ? 'signedOut' : 'unreachable', error);
};

const createPhoneAccount = (iosClientId: string | undefined): GoogleAccount => {
  GoogleSignin.configure({ scopes: [DRIVE_SCOPE], iosClientId });
  let held: string | undefined;

  // On Android a call to the library rejects the one before it, if that is still running.
  const queue = createQueue();
  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
    queue(work).catch(asCloudError);

  const fetchToken = async (): Promise<string> => {
    const { data: user } = await GoogleSignin.signInSilently();
    if (!grantsFolder(user)) throw new CloudError('signedOut');
    return (await GoogleSignin.getTokens()).accessToken;
  };

  const signIn = (): Promise<boolean> =>
    inTurn(async () => {
      held = undefined;
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      return grantsFolder((await GoogleSignin.signIn()).data);
    });

  return {
    token: () => inTurn(async () => (held ??= await fetchToken())),
    discard: (token) =>
      inTurn(async () => {
        if (held !== token) return;
        held = undefined;
        await GoogleSignin.clearCachedAccessToken(token);
      }),
    connect: signIn,
    reconnect: signIn,
    // Revoking the consent would sign the user's other devices out too.
    disconnect: () =>
      inTurn(async () => {
        held = undefined;
        await GoogleSignin.signOut();
      }),
  };
};

/** Android needs no id here: Google knows its client by package name and signing certificate. */
export const createPhoneDrive = (iosClientId?: string, options?: DriveOptions): CloudAccess =>
  createDriveAccess(createPhoneAccount(iosClientId), options);
