import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MINUTE_MS, SECOND_MS } from '@Constants/durations';
import type { FileExchange, FileType, PickedFile } from '@Types/fileExchange';
import { inSlices } from '@Utils/pacing';

/** On Android the receiving app may still be reading a file after the share sheet has closed. */
const COPIES_KEPT_MS = 30 * MINUTE_MS;
const AFTER_LAUNCH_MS = 5 * SECOND_MS;

/** Android's providers disagree on what type a CSV or JSON file has. */
const PICKABLE: Record<FileType, string[]> = {
  'text/csv': ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
  'application/json': ['application/json', 'text/plain', 'application/octet-stream'],
};

/** Holds one folder for each exchange, named after its time. */
const copies = (): Directory => new Directory(Paths.cache, 'exchange');

const removeOldCopies = (): void => {
  try {
    for (const folder of copies().exists ? copies().list() : []) {
      if (Math.abs(Date.now() - Number(folder.name)) >= COPIES_KEPT_MS) folder.delete();
    }
  } catch (error) {
    console.warn('Copies of exchanged files stay in the cache until the next launch', error);
  }
};

const shortLivedFolder = (): Directory => {
  const folder = new Directory(copies(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  setTimeout(removeOldCopies, COPIES_KEPT_MS + SECOND_MS);
  return folder;
};

export const createPhoneFileExchange = (): FileExchange => {
  setTimeout(removeOldCopies, AFTER_LAUNCH_MS);
  return {
    handOver: async ({ name, type, parts }) => {
      const file = new File(shortLivedFolder(), name);
      file.create();
      await inSlices(parts, 1, ([part = '']) => file.write(part, { append: true }));
      await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
    },
    pick: async (type, count) => {
      const { assets } = await getDocumentAsync({
        type: PICKABLE[type],
        multiple: count === 'several',
        copyToCacheDirectory: true,
      });
      if (!assets) return [];
      const folder = shortLivedFolder();
      return Promise.all(
        assets.map(async ({ name, uri }): Promise<PickedFile> => {
          const copy = new File(uri);
          await copy.move(folder);
          return { name, size: copy.size, bytes: () => copy.bytes() };
        }),
      );
    },
  };
};
