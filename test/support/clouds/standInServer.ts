import './pageGlobals';

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCloudMiddleware } from '../../../dev/cloud/middleware';
import { useCloudSwitches } from '../../../dev/cloud/switches';
import { serveOnLoopback } from './loopback';

/** Serves the middleware, and makes `fetch` act as it does in a fresh page from that server. */
export const startStandInServer = async () => {
  const scratch = await mkdtemp(join(tmpdir(), 'dayrondo-test-'));
  const root = join(scratch, 'cloud');
  const middleware = createCloudMiddleware(root);
  const server = await serveOnLoopback((request, response) =>
    middleware(request, response, () => response.end('the app')),
  );

  useCloudSwitches.setState(useCloudSwitches.getInitialState());
  localStorage.clear();
  const { fetch } = globalThis;
  globalThis.fetch = (path, init) =>
    fetch(server.address + path, { ...init, headers: { 'Sec-Fetch-Site': 'same-origin' } });

  return {
    scratch,
    root,
    address: server.address,
    close: async () => {
      globalThis.fetch = fetch;
      await server.close();
      await rm(scratch, { recursive: true });
    },
  };
};
