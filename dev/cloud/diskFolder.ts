import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { CloudFolder } from '@Types/cloud';

/** One path segment that is neither hidden nor a way out of its directory. */
export const isPlainName = (name: string): boolean => /^\w[\w.-]{0,127}$/.test(name);

const nullIfMissing = (error: NodeJS.ErrnoException): null => {
  if (error.code === 'ENOENT') return null;
  throw error;
};

export const createDiskFolder = (directory: string): CloudFolder => ({
  list: async () => (await readdir(directory).catch(nullIfMissing))?.filter(isPlainName) ?? [],
  read: (name) => readFile(join(directory, name)).catch(nullIfMissing),
  write: async (name, bytes) => {
    const draft = join(directory, `.${randomUUID()}`);
    await mkdir(directory, { recursive: true });
    await writeFile(draft, bytes);
    await rename(draft, join(directory, name));
  },
  remove: (name) => rm(join(directory, name), { force: true }),
});
