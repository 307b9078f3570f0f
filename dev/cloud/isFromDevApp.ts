import type { IncomingMessage } from 'node:http';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * The address keeps other machines out, Host keeps out a domain pointed at this machine, and the
 * other two headers keep out other pages in the developer's browser.
 */
export const isFromDevApp = ({ socket, headers }: IncomingMessage): boolean => {
  const { host = '', origin = `http://${host}` } = headers;
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(host) &&
    origin === `http://${host}` &&
    headers['sec-fetch-site'] === 'same-origin'
  );
};
