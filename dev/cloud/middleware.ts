import { lstat, mkdir } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { createDiskFolder, isPlainName } from './diskFolder';
import { isFromDevApp } from './isFromDevApp';
import { CLOUD_ROUTE } from './route';

const MAX_FILE_BYTES = 64 * 1024 * 1024;

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

type Answer = [status: number, body?: string | Uint8Array];

/** The same on every run: a new directory would look like a wiped cloud after each restart. */
const defaultRoot = (): string => join(tmpdir(), `dayrondo-dev-cloud-${process.getuid?.() ?? 0}`);

/** The temporary directory may be shared, so someone else could have taken the name first. */
const claim = async (root: string): Promise<void> => {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const stats = await lstat(root);
  if (!stats.isDirectory() || (process.getuid && stats.uid !== process.getuid())) {
    throw new Error(`${root} is not this user's own directory.`);
  }
};

const answer = async (root: string, path: string, request: IncomingMessage): Promise<Answer> => {
  if (!isFromDevApp(request)) return [403, 'Only the dev app on this machine may use this cloud.'];
  const segments = path.split('/');
  const [account = '', name] = segments;
  if (segments.length > 2 || !segments.every(isPlainName)) {
    return [400, 'A name has at most 128 letters, digits, dots, dashes and underscores.'];
  }

  await claim(root);
  const folder = createDiskFolder(join(root, account));
  if (name === undefined) {
    return request.method === 'GET' ? [200, JSON.stringify(await folder.list())] : [405];
  }
  switch (request.method) {
    case 'GET': {
      const bytes = await folder.read(name);
      return bytes ? [200, bytes] : [204];
    }
    case 'PUT':
      if (Number(request.headers['content-length'] ?? Infinity) > MAX_FILE_BYTES) {
        return [413, 'A file states its length, of at most 64 MB.'];
      }
      await folder.write(name, await buffer(request));
      return [204];
    case 'DELETE':
      await folder.remove(name);
      return [204];
    default:
      return [405];
  }
};

/** Serves the stand-in cloud, one directory under `root` for each account. */
export const createCloudMiddleware =
  (root: string = defaultRoot()): Middleware =>
  (request, response, next) => {
    if (!request.url?.startsWith(`${CLOUD_ROUTE}/`)) return next();
    void answer(root, request.url.slice(CLOUD_ROUTE.length + 1), request)
      .catch((error: unknown): Answer => [500, String(error)])
      .then(([status, body]) => {
        response.writeHead(status, {
          'Cache-Control': 'no-store',
          'Content-Type': 'text/plain; charset=utf-8',
          'X-Content-Type-Options': 'nosniff',
        });
        response.end(body);
      });
  };
