import type { CloudFolder } from '@Types/cloud';
import { CloudError } from '@Utils/cloudError';

import { aroundCalls } from '../../platform/clouds/aroundCalls';
import { CLOUD_ROUTE } from './route';

/** The page's side of the middleware. */
export const createServedFolder = (account: string): CloudFolder => {
  const call = async (segments: string[], init?: RequestInit): Promise<Response> => {
    const path = [account, ...segments].map(encodeURIComponent).join('/');
    const response = await fetch(`${CLOUD_ROUTE}/${path}`, init);
    if (response.ok) return response;
    const cause = new Error(await response.text());
    throw new CloudError(response.status < 500 ? 'refused' : 'unreachable', cause);
  };

  const folder: CloudFolder = {
    list: async () => (await call([])).json(),
    read: async (name) => {
      const response = await call([name]);
      return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
    },
    write: async (name, bytes) => {
      await call([name], { method: 'PUT', body: bytes as Uint8Array<ArrayBuffer> });
    },
    remove: async (name) => {
      await call([name], { method: 'DELETE' });
    },
  };

  return aroundCalls(folder, (run) =>
    run().catch((error: unknown) => {
      throw error instanceof CloudError ? error : new CloudError('unreachable', error);
    }),
  );
};
