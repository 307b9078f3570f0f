import type { CloudFolder } from '@Types/cloud';

import type { CloudAccess } from '../clouds/lazyCloud';
import type { GoogleAccount } from './account';
import { createDriveApi, type DriveOptions } from './api';
import { createDriveFolder } from './folder';

export const createDriveAccess = (account: GoogleAccount, options?: DriveOptions): CloudAccess => {
  let folder: CloudFolder | undefined;
  const current = (): CloudFolder =>
    (folder ??= createDriveFolder(createDriveApi(account, options)));

  // Any sign-in may be to another account, where the names and ids learned so far mean nothing.
  const forgetFolder = (): void => {
    folder = undefined;
  };
  account.onAccessChange?.(forgetFolder);

  return {
    folder: {
      list: () => current().list(),
      read: (name) => current().read(name),
      write: (name, bytes) => current().write(name, bytes),
      remove: (name) => current().remove(name),
    },
    connect: () => account.connect().finally(forgetFolder),
    reconnect: () => account.reconnect().finally(forgetFolder),
    disconnect: () => account.disconnect().finally(forgetFolder),
    onAccessChange: account.onAccessChange,
  };
};
