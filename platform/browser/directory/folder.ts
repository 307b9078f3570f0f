import type { CloudFolder } from '@Types/cloud';

import { aroundCalls } from '../../clouds/aroundCalls';
import { realNames } from '../../clouds/iCloudPlaceholders';
import { asCloudError, nullOn } from './errors';

/** Chromium writes to a file with this ending, and the real one stays empty until it closes. */
const SWAP_ENDING = '.crswap';

export const createDirectoryFolder = (
  open: () => Promise<FileSystemDirectoryHandle>,
): CloudFolder => {
  const bytesOf = async (name: string): Promise<Uint8Array> => {
    const handle = await (await open()).getFileHandle(name);
    return new Uint8Array(await (await handle.getFile()).arrayBuffer());
  };

  const folder: CloudFolder = {
    list: async () => {
      const names: string[] = [];
      for await (const { kind, name } of (await open()).values()) {
        if (kind === 'file' && !name.endsWith(SWAP_ENDING)) names.push(name);
      }
      return realNames(names);
    },
    // A file is unreadable while a sync client replaces it or has yet to download it.
    read: (name) => bytesOf(name).catch(nullOn('NotFoundError', 'NotReadableError')),
    write: async (name, bytes) => {
      const directory = await open();
      const handle = await directory.getFileHandle(name, { create: true });
      try {
        const stream = await handle.createWritable();
        await stream.write(bytes as Uint8Array<ArrayBuffer>);
        await stream.close();
      } catch (error) {
        // No device would ever remove the empty file, since none can read it.
        await Promise.allSettled([directory.removeEntry(name)]);
        throw error;
      }
    },
    remove: async (name) => {
      await (await open()).removeEntry(name).catch(nullOn('NotFoundError'));
    },
  };

  return aroundCalls(folder, (run) => run().catch(asCloudError));
};
