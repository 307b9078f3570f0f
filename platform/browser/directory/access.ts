import { CloudError } from '@Utils/cloudError';

import type { CloudAccess } from '../../clouds/lazyCloud';
import { createDirectoryChoice, type DirectoryChoice } from './choice';
import { asCloudError, nullOn } from './errors';
import { createDirectoryFolder } from './folder';

const READ_WRITE = { mode: 'readwrite' } as const;

export const createDirectoryAccess = (
  choice: DirectoryChoice = createDirectoryChoice(),
): CloudAccess => {
  const open = async (): Promise<FileSystemDirectoryHandle> => {
    const directory = await choice.get();
    if (directory && (await directory.queryPermission(READ_WRITE)) === 'granted') return directory;
    throw new CloudError('needsClick');
  };

  const pick = async (): Promise<boolean> => {
    const directory = await window
      .showDirectoryPicker({ id: 'sync', ...READ_WRITE })
      .catch(nullOn('AbortError'));
    if (directory) await choice.set(directory);
    return directory !== null;
  };

  const renew = async (): Promise<boolean> => {
    const directory = await choice.get();
    if (!directory) return pick();
    if ((await directory.requestPermission(READ_WRITE)) !== 'granted') return false;
    // The permission holds for the other windows too, and this tells them.
    await choice.set(directory);
    return true;
  };

  return {
    folder: createDirectoryFolder(open),
    connect: () => pick().catch(asCloudError),
    reconnect: () => renew().catch(asCloudError),
    disconnect: () => choice.set(undefined).catch(asCloudError),
    onAccessChange: choice.onSetElsewhere,
  };
};
