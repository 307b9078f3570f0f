import { getNetworkStateAsync } from 'expo-network';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode as Code,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import type { CloudFault, CloudFolder } from '@Types/cloud';
import { CloudError } from '@Utils/cloudError';
import { breathe } from '@Utils/pacing';
import { createSignal } from '@Utils/signal';

import { readUploadState } from '../../modules/icloud-uploads/uploadState';
import { aroundCalls } from '../clouds/aroundCalls';
import { placeholderFor, realNames } from '../clouds/iCloudPlaceholders';
import type { CloudAccess } from '../clouds/lazyCloud';

const ROOT = '/';
const BYTES_DECODED_AT_ONCE = 64 * 1024;
const NOT_HERE = [Code.FILE_NOT_FOUND, Code.READ_ERROR, Code.FILE_NOT_DOWNLOADABLE];

const hasCode = (error: unknown, codes: Code[]): boolean =>
  error instanceof CloudStorageError && codes.includes(error.code);

/** A phone's decoder is written in JavaScript, and a full file in one go would freeze the screen. */
const textOf = async (bytes: Uint8Array): Promise<string> => {
  const decoder = new TextDecoder();
  let text = '';
  for (let start = 0; start < bytes.length; start += BYTES_DECODED_AT_ONCE) {
    if (start > 0) await breathe();
    text += decoder.decode(bytes.subarray(start, start + BYTES_DECODED_AT_ONCE), { stream: true });
  }
  return text + decoder.decode();
};

/** A full account still takes writes on the device, which would pass for being synced. */
const checkRoom = async (): Promise<void> => {
  if ((await readUploadState()) === 'full') throw new CloudError('full');
};

export const createICloudAccess = (): CloudAccess => {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.Documents,
  });
  const accessChanges = createSignal();
  storage.subscribeToCloudAvailability(() => accessChanges.emit());

  // Which spelling works depends on the system. If neither does, the next read asks again.
  const startDownload = (name: string): Promise<unknown> =>
    Promise.allSettled([name, placeholderFor(name)].map((path) => storage.triggerSync(path)));

  /** A new container may have no Documents folder yet. */
  const inFolder = <Result>(work: () => Promise<Result>): Promise<Result> =>
    work().catch(async (error: unknown) => {
      if (hasCode(error, [Code.NETWORK_ERROR])) throw error;
      await storage.mkdir(ROOT);
      return work();
    });

  const folder: CloudFolder = {
    list: async () => realNames(await inFolder(() => storage.readdir(ROOT))),
    read: async (name) => {
      try {
        return new TextEncoder().encode(await storage.readFile(name));
      } catch (error) {
        if (!hasCode(error, NOT_HERE)) throw error;
        await startDownload(name);
        return null;
      }
    },
    write: async (name, bytes) => {
      const text = await textOf(bytes);
      await checkRoom();
      await inFolder(() => storage.writeFile(name, text));
    },
    remove: async (name) => {
      // The file that replaces this one may not have left the device.
      if ((await readUploadState()) !== 'uploaded') return;
      for (const path of [name, placeholderFor(name)]) {
        await storage.unlink(path).catch(async (error: unknown) => {
          if (await storage.exists(path)) throw error;
        });
      }
    },
  };

  const faultOf = async (error: unknown): Promise<CloudFault> => {
    const signedIn = await storage.isCloudAvailable().catch(() => true);
    if (!signedIn || hasCode(error, [Code.DIRECTORY_NOT_FOUND])) return 'signedOut';
    return hasCode(error, [Code.WRITE_ERROR, Code.DELETE_ERROR]) ? 'refused' : 'unreachable';
  };

  const withFault = <Result>(run: () => Promise<Result>): Promise<Result> =>
    run().catch(async (error: unknown) => {
      throw error instanceof CloudError ? error : new CloudError(await faultOf(error), error);
    });

  // The account belongs to the system, so there is nothing here to sign in to or out of.
  return {
    folder: aroundCalls(folder, withFault),
    connect: async () => true,
    reconnect: async () => true,
    disconnect: async () => undefined,
    checkUploads: () =>
      withFault(async () => {
        await checkRoom();
        if (!(await getNetworkStateAsync()).isConnected) throw new CloudError('unreachable');
      }),
    onAccessChange: accessChanges.subscribe,
  };
};
