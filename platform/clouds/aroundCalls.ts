import type { CloudFolder } from '@Types/cloud';

type Around = <Result>(run: () => Promise<Result>, call: keyof CloudFolder) => Promise<Result>;

/** The same folder, with each of its calls made through `around`. */
export const aroundCalls = (folder: CloudFolder, around: Around): CloudFolder => ({
  list: () => around(() => folder.list(), 'list'),
  read: (name) => around(() => folder.read(name), 'read'),
  write: (name, bytes) => around(() => folder.write(name, bytes), 'write'),
  remove: (name) => around(() => folder.remove(name), 'remove'),
});
