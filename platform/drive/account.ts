import type { CloudAccess } from '../clouds/lazyCloud';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

export interface TokenSource {
  /** Shows nothing to the user. Rejects with a `CloudError` when there is no token to be had. */
  token(): Promise<string>;
  /** Drive turned this token down, so it must not be handed out again. */
  discard(token: string): Promise<void>;
}

/** Google's sign-in on one platform. */
export type GoogleAccount = TokenSource & Omit<CloudAccess, 'folder'>;
