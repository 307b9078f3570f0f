import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { serveOnLoopback } from './loopback';

const FILES = '/drive/v3/files';
const UPLOAD = '/upload/drive/v3/files';

const json = (value, status = 200) => ({ status, body: JSON.stringify(value) });
const newId = () => randomBytes(24).toString('base64url');

export const driveError = (code, reason) =>
  json({ error: { code, message: reason, errors: [{ domain: 'global', reason }] } }, code);

/** Closes the connection in place of a reply. */
export const NO_REPLY = { status: 0 };

const partsOf = (contentType, body) => {
  const [, boundary] = /^multipart\/related; boundary=(.{1,70})$/.exec(contentType);
  const parts = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  if (parts.length !== 4 || parts[3] !== '--') throw new Error('Malformed multipart body');
  return parts
    .slice(1, 3)
    .map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
};

/** The app folder of Drive v3, after Google's discovery document and its upload and error guides. */
export const startDriveServer = async () => {
  const generatedIds = new Set();
  const sessions = new Map();
  const drive = {
    files: [],
    requests: [],
    tokens: new Set(['token']),
    /** The sizes of the next pages, whatever was asked for. */
    pageSizes: [],
    listsLate: false,
    full: false,
    /** May answer in Drive's place, before or after letting it act. */
    intercept: (_request, act) => act(),
    add: (name, content, id = newId()) => {
      drive.files.push({ id, name, bytes: Buffer.from(content), late: drive.listsLate });
    },
  };

  const list = (query) => {
    if (query.get('spaces') !== 'appDataFolder') return driveError(403, 'insufficientScopes');
    const asked = Number(query.get('pageSize') ?? 100);
    if (!(asked >= 1 && asked <= 1000)) return driveError(400, 'invalid');
    const fields = (query.get('fields') ?? 'nextPageToken,files(id,name)').split(/\W/);
    const listed = drive.files.filter(({ late }) => !(late && drive.listsLate));
    const start = Number(query.get('pageToken')?.replace('~!+/=', '') ?? 0);
    const end = start + Math.min(drive.pageSizes.shift() ?? asked, asked);
    const page = {
      files: listed.slice(start, end).map((file) => ({ ...file, size: `${file.bytes.length}` })),
      nextPageToken: end < listed.length ? `~!+/=${end}` : undefined,
    };
    return { status: 200, body: JSON.stringify(page, fields) };
  };

  const objectionTo = ({ id, parents }) => {
    if (parents?.join() !== 'appDataFolder') return driveError(403, 'insufficientFilePermissions');
    if (id && !generatedIds.has(id)) return driveError(400, 'fileIdNotUsable');
    if (drive.files.some((file) => file.id === id)) return driveError(409, 'fileIdInUse');
    return drive.full ? driveError(403, 'storageQuotaExceeded') : null;
  };

  const create = (metadata, bytes) => {
    const objection = objectionTo(metadata);
    if (objection) return objection;
    drive.add(metadata.name, bytes, metadata.id);
    return json({ id: drive.files.at(-1).id, name: metadata.name });
  };

  const startUpload = ({ query, headers, body }) => {
    if (query.get('uploadType') === 'multipart') {
      const [metadata, bytes] = partsOf(headers['content-type'], body);
      if (bytes.length > 5 * 2 ** 20) return driveError(413, 'uploadTooLarge');
      return create(JSON.parse(metadata), bytes);
    }
    const metadata = JSON.parse(body);
    const id = newId();
    sessions.set(id, { metadata, bytes: Buffer.alloc(0) });
    const Location = `${drive.address}${UPLOAD}?uploadType=resumable&upload_id=${id}`;
    return objectionTo(metadata) ?? { status: 200, headers: { Location } };
  };

  const continueUpload = ({ query, headers, body }) => {
    const session = sessions.get(query.get('upload_id'));
    if (!session) return driveError(404, 'notFound');
    const [, start, total] = /^bytes (?:(\d+)-\d+|\*)\/(\d+)$/.exec(headers['content-range']);
    if (start && Number(start) !== session.bytes.length) return driveError(400, 'badRequest');
    session.bytes = Buffer.concat([session.bytes, body]);
    const { length } = session.bytes;
    if (length === Number(total)) return (session.end ??= create(session.metadata, session.bytes));
    return { status: 308, headers: length > 0 ? { Range: `bytes=0-${length - 1}` } : {} };
  };

  const act = (request) => {
    const { method, path, query, headers } = request;
    if (!drive.tokens.has(/^Bearer (.+)/.exec(headers.authorization)?.[1])) {
      return driveError(401, 'authError');
    }
    if (path === UPLOAD) return method === 'POST' ? startUpload(request) : continueUpload(request);
    if (path === FILES) return list(query);
    if (path === `${FILES}/generateIds`) {
      const ids = Array.from({ length: Number(query.get('count') ?? 10) }, newId);
      if (query.get('space') === 'appDataFolder') ids.forEach((id) => generatedIds.add(id));
      return json({ ids });
    }
    const file = drive.files.find(({ id }) => path === `${FILES}/${id}`);
    if (!file) return driveError(404, 'notFound');
    if (method === 'DELETE') {
      drive.files = drive.files.filter((other) => other !== file);
      return { status: 204 };
    }
    return query.get('alt') === 'media' ? { status: 200, body: file.bytes } : json({ id: file.id });
  };

  const server = await serveOnLoopback(async (incoming, response) => {
    const { pathname: path, searchParams: query } = new URL(incoming.url, drive.address);
    const { method, headers } = incoming;
    const request = { method, path, query, headers, body: await buffer(incoming) };
    drive.requests.push(request);
    const reply = drive.intercept(request, (change) => act({ ...request, ...change }));
    if (reply === NO_REPLY) response.destroy();
    else response.writeHead(reply.status, reply.headers).end(reply.body);
  });

  /** Hands the next requests of a method to these interceptors, one each. */
  const onNext = (method, ...interceptors) => {
    drive.intercept = (request, proceed) =>
      request.method === method && interceptors.length > 0
        ? interceptors.shift()(request, proceed)
        : proceed();
  };

  return Object.assign(drive, server, { onNext });
};
