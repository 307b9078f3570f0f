import { CloudError } from '@Utils/cloudError';

import type { DriveReply, DriveRequest, Send } from './requests';

const MULTIPART_LIMIT_BYTES = 5_000_000;
const RESUMES = 5;
const METADATA_TYPE = 'application/json; charset=UTF-8';
const CONTENT_TYPE = 'application/octet-stream';
const INCOMPLETE = 308;
/** The id is taken, so an earlier try landed though its reply was lost. */
const ALREADY_THERE = 409;

interface NewFile {
  /** From `generateIds`, which makes sending twice harmless. */
  id: string;
  name: string;
  bytes: Uint8Array;
}

const metadataOf = ({ id, name }: NewFile): string =>
  JSON.stringify({ id, name, parents: ['appDataFolder'] });

const uploadMultipart = async (send: Send, url: string, file: NewFile): Promise<void> => {
  // The content was made without knowing the id, so it can't hold this boundary.
  const boundary = `part-${file.id.slice(-60)}`;
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${boundary}\r\nContent-Type: ${METADATA_TYPE}\r\n\r\n${metadataOf(file)}\r\n` +
      `--${boundary}\r\nContent-Type: ${CONTENT_TYPE}\r\n\r\n`,
  );
  const tail = encoder.encode(`\r\n--${boundary}--`);
  const body = new Uint8Array(head.length + file.bytes.length + tail.length);
  body.set(head);
  body.set(file.bytes, head.length);
  body.set(tail, body.length - tail.length);
  await send(
    {
      url: `${url}?uploadType=multipart`,
      method: 'POST',
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      body,
    },
    { accept: [ALREADY_THERE] },
  );
};

const bytesReceived = ({ headers }: DriveReply): number =>
  Number(headers.get('Range')?.split('-')[1] ?? -1) + 1;

const uploadResumable = async (send: Send, url: string, file: NewFile): Promise<void> => {
  const total = file.bytes.length;
  const opened = await send(
    {
      url: `${url}?uploadType=resumable`,
      method: 'POST',
      headers: {
        'Content-Type': METADATA_TYPE,
        'X-Upload-Content-Type': CONTENT_TYPE,
        'X-Upload-Content-Length': String(total),
      },
      body: metadataOf(file),
    },
    { accept: [ALREADY_THERE] },
  );
  if (opened.status === ALREADY_THERE) return;

  const session = opened.headers.get('Location');
  // The token and the records go to Drive's own address and no other.
  if (!session?.startsWith(`${new URL(url).origin}/`)) {
    throw new CloudError('refused', new Error('Drive opened no upload session'));
  }
  const put = (range: string, body?: Uint8Array): DriveRequest => ({
    url: session,
    method: 'PUT',
    headers: { 'Content-Range': `bytes ${range}/${total}` },
    body,
  });

  let offset = 0;
  for (let resumes = 0; resumes <= RESUMES; resumes++) {
    const reply = await send(put(`${offset}-${total - 1}`, file.bytes.subarray(offset)), {
      accept: [INCOMPLETE, ALREADY_THERE],
      // After a break, ask how much arrived.
      retryAs: put('*'),
    });
    if (reply.status !== INCOMPLETE) return;
    offset = bytesReceived(reply);
  }
  throw new CloudError('unreachable', new Error('The upload kept breaking off'));
};

export const upload = (send: Send, address: string, file: NewFile): Promise<void> => {
  const method = file.bytes.length > MULTIPART_LIMIT_BYTES ? uploadResumable : uploadMultipart;
  return method(send, `${address}/upload/drive/v3/files`, file);
};
