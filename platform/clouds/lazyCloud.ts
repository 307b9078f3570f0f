import type { Cloud } from '@Types/cloud';
import { CloudError } from '@Utils/cloudError';
import { createSignal } from '@Utils/signal';

type CloudIdentity = Pick<Cloud, 'id' | 'wording' | 'onByDefault'>;

export type CloudAccess = Omit<Cloud, keyof CloudIdentity>;

/** A cloud that can be listed and watched at once, and whose code loads at its first call. */
export const lazyCloud = (identity: CloudIdentity, load: () => Promise<CloudAccess>): Cloud => {
  const accessChanges = createSignal();
  let loading: Promise<CloudAccess> | undefined;

  const loaded = (): Promise<CloudAccess> =>
    (loading ??= load().then(
      (access) => {
        access.onAccessChange?.(accessChanges.emit);
        return access;
      },
      (error: unknown) => {
        loading = undefined;
        throw new CloudError('unreachable', error);
      },
    ));

  return {
    ...identity,
    folder: {
      list: async () => (await loaded()).folder.list(),
      read: async (name) => (await loaded()).folder.read(name),
      write: async (name, bytes) => (await loaded()).folder.write(name, bytes),
      remove: async (name) => (await loaded()).folder.remove(name),
    },
    connect: async () => (await loaded()).connect(),
    reconnect: async () => (await loaded()).reconnect(),
    disconnect: async () => (await loaded()).disconnect(),
    checkUploads: async () => (await loaded()).checkUploads?.(),
    onAccessChange: accessChanges.subscribe,
  };
};
