import * as v from 'valibot';

import { sleep } from '@Utils/pacing';

import type { TokenSource } from './account';
import { createSender, parseReply, type Wait } from './requests';
import { upload } from './upload';

const BAD_REQUEST = 400;
const NOT_FOUND = 404;

const fileSchema = v.object({
  id: v.string(),
  name: v.string(),
  size: v.optional(v.string(), '0'),
});
const pageSchema = v.object({ files: v.array(fileSchema), nextPageToken: v.optional(v.string()) });
const idsSchema = v.object({ ids: v.tupleWithRest([v.string()], v.string()) });

export type DriveFile = v.InferOutput<typeof fileSchema>;

export interface DriveOptions {
  address?: string;
  wait?: Wait;
}

/** The app folder of one account, by file id. */
export interface DriveApi {
  list(): Promise<DriveFile[]>;
  download(id: string): Promise<Uint8Array | null>;
  /** Resolves to the new file's id. */
  create(name: string, bytes: Uint8Array): Promise<string>;
  delete(id: string): Promise<void>;
}

export const createDriveApi = (
  tokens: TokenSource,
  { address = 'https://www.googleapis.com', wait = sleep }: DriveOptions = {},
): DriveApi => {
  const send = createSender(tokens, wait);
  const filesUrl = `${address}/drive/v3/files`;
  const urlOf = (id: string): string => `${filesUrl}/${encodeURIComponent(id)}`;
  let spareIds: string[] = [];

  const list = async (mayRestart: boolean): Promise<DriveFile[]> => {
    const query = new URLSearchParams({
      spaces: 'appDataFolder',
      pageSize: '1000',
      fields: 'nextPageToken,files(id,name,size)',
    });
    const files: DriveFile[] = [];
    for (;;) {
      // Drive may reject its own page token, and the listing then starts over.
      const accept = mayRestart && query.has('pageToken') ? [BAD_REQUEST] : [];
      const reply = await send({ url: `${filesUrl}?${query}` }, { accept });
      if (reply.status === BAD_REQUEST) return list(false);
      const page = parseReply(pageSchema, reply);
      files.push(...page.files);
      if (!page.nextPageToken) return files;
      query.set('pageToken', page.nextPageToken);
    }
  };

  const generateId = async (): Promise<string> => {
    const reply = await send({ url: `${filesUrl}/generateIds?space=appDataFolder&count=50` });
    const [id, ...others] = parseReply(idsSchema, reply).ids;
    spareIds = others;
    return id;
  };

  return {
    list: () => list(true),
    download: async (id) => {
      const reply = await send({ url: `${urlOf(id)}?alt=media` }, { accept: [NOT_FOUND] });
      return reply.status === NOT_FOUND ? null : reply.bytes;
    },
    create: async (name, bytes) => {
      const id = spareIds.pop() ?? (await generateId());
      try {
        await upload(send, address, { id, name, bytes });
        return id;
      } catch (error) {
        // The id may be what Drive turned down, and then the rest of its batch is no better.
        spareIds = [];
        throw error;
      }
    },
    delete: async (id) => {
      await send({ url: urlOf(id), method: 'DELETE' }, { accept: [NOT_FOUND] });
    },
  };
};
