import { MINUTE_MS } from '@Constants/durations';
import type { CloudFolder } from '@Types/cloud';
import { remembered } from '@Utils/memoize';

import type { DriveApi } from './api';

/** How long a new file may be missing from Drive's listings before it counts as gone. */
const LISTING_LAG_MS = MINUTE_MS;

/** Drive lets names repeat, so a name has several ids, the fullest copy first. */
type IdsByName = Map<string, string[]>;

export const createDriveFolder = (api: DriveApi): CloudFolder => {
  let listed: IdsByName | undefined;
  const notListedYet = new Map<string, { id: string; writtenAt: number }>();

  const refresh = async (): Promise<IdsByName> => {
    const files = (await api.list()).sort((a, b) => Number(b.size) - Number(a.size));
    listed = new Map();
    for (const { id, name } of files) remembered(listed, name, (): string[] => []).push(id);
    for (const [name, { writtenAt }] of notListedYet) {
      const overdue = Math.abs(Date.now() - writtenAt) > LISTING_LAG_MS;
      if (overdue || listed.has(name)) notListedYet.delete(name);
    }
    return listed;
  };

  const idsOf = async (name: string): Promise<string[]> => {
    const own = notListedYet.get(name);
    return own ? [own.id] : ((listed ?? (await refresh())).get(name) ?? []);
  };

  return {
    list: async () => [...new Set([...(await refresh()).keys(), ...notListedYet.keys()])],
    read: async (name) => {
      for (const id of await idsOf(name)) {
        const bytes = await api.download(id);
        if (bytes) return bytes;
      }
      return null;
    },
    write: async (name, bytes) => {
      notListedYet.set(name, { id: await api.create(name, bytes), writtenAt: Date.now() });
    },
    remove: async (name) => {
      for (const id of await idsOf(name)) await api.delete(id);
      listed?.delete(name);
      notListedYet.delete(name);
    },
  };
};
