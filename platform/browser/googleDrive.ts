import * as v from 'valibot';

import { SECOND_MS } from '@Constants/durations';
import { CloudError } from '@Utils/cloudError';
import { parseJson } from '@Utils/json';

import type { CloudAccess } from '../clouds/lazyCloud';
import { createDriveAccess } from '../drive/access';
import { DRIVE_SCOPE, type GoogleAccount } from '../drive/account';
import type { DriveOptions } from '../drive/api';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';
/** In localStorage, apart from the records, so that a reload or a second window needs no click. */
const GRANT_KEY = 'dayrondo-drive-grant';

const grantSchema = v.object({ token: v.string(), expiresAt: v.number() });

type Grant = v.InferOutput<typeof grantSchema>;

const storedGrant = (): Grant | null => {
  const grant = parseJson(localStorage.getItem(GRANT_KEY) ?? '');
  return v.is(grantSchema, grant) ? grant : null;
};

const forgetGrant = (): void => localStorage.removeItem(GRANT_KEY);

const loadScript = (): Promise<void> =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onload = () => resolve();
    script.onerror = () => {
      script.remove();
      reject(new CloudError('unreachable'));
    };
    document.head.append(script);
  });

/** Null when the user closes the popup or withholds the folder. */
const askForGrant = (clientId: string, prompt: '' | 'select_account'): Promise<Grant | null> =>
  new Promise((resolve, reject) => {
    const { oauth2 } = google.accounts;
    const client = oauth2.initTokenClient({
      client_id: clientId,
      scope: DRIVE_SCOPE,
      include_granted_scopes: false,
      prompt,
      callback: (response) => {
        if (response.error && response.error !== 'access_denied') {
          reject(new CloudError('refused', new Error(response.error)));
        } else if (response.error || !oauth2.hasGrantedAllScopes(response, DRIVE_SCOPE)) {
          resolve(null);
        } else {
          const expiresAt = Date.now() + Number(response.expires_in) * SECOND_MS;
          resolve({ token: response.access_token, expiresAt });
        }
      },
      error_callback: (error) => {
        if (error.type === 'popup_closed') return resolve(null);
        // A slow script outlasts the click's right to a popup. The next click finds it loaded.
        const blocked = error.type === 'popup_failed_to_open';
        reject(new CloudError(blocked ? 'needsClick' : 'refused', error));
      },
    });
    client.requestAccessToken();
  });

const createBrowserAccount = (clientId: string): GoogleAccount => {
  let script: Promise<void> | undefined;

  const signIn = async (prompt: '' | 'select_account'): Promise<boolean> => {
    await (script ??= loadScript().catch((error: unknown) => {
      script = undefined;
      throw error;
    }));
    const grant = await askForGrant(clientId, prompt);
    if (grant) localStorage.setItem(GRANT_KEY, JSON.stringify(grant));
    return grant !== null;
  };

  return {
    token: async () => {
      const grant = storedGrant();
      if (grant && Date.now() < grant.expiresAt) return grant.token;
      if (grant) forgetGrant();
      throw new CloudError('needsClick');
    },
    discard: async (token) => {
      if (storedGrant()?.token === token) forgetGrant();
    },
    connect: () => signIn('select_account'),
    reconnect: () => signIn(''),
    // Revoking the consent would sign the user's other devices out too.
    disconnect: async () => forgetGrant(),
    onAccessChange: (listener) => {
      const onStorage = ({ key }: StorageEvent): void => {
        if (key === GRANT_KEY) listener();
      };
      window.addEventListener('storage', onStorage);
      return () => window.removeEventListener('storage', onStorage);
    },
  };
};

export const createBrowserDrive = (clientId: string, options?: DriveOptions): CloudAccess =>
  createDriveAccess(createBrowserAccount(clientId), options);
