import { once } from 'node:events';
import { createServer } from 'node:http';

export const serveOnLoopback = async (handle) => {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${server.address().port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
