import * as v from 'valibot';

import { SECOND_MS } from '@Constants/durations';
import { CloudError } from '@Utils/cloudError';
import { parseJson } from '@Utils/json';

import type { TokenSource } from './account';

const RETRIES = 3;
/** A device with no network should hear so soon. */
const RETRIES_WITHOUT_REPLY = 1;
const RATE_LIMITS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorSchema = v.object({
  error: v.object({ errors: v.array(v.object({ reason: v.string() })) }),
});

export interface DriveRequest {
  url: string;
  method?: 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

interface SendOptions {
  /** Statuses beside 2xx that the caller deals with. */
  accept?: number[];
  /** Goes in place of a request that can't simply be repeated. */
  retryAs?: DriveRequest;
}

export interface DriveReply {
  status: number;
  headers: Headers;
  bytes: Uint8Array;
}

export type Send = (request: DriveRequest, options?: SendOptions) => Promise<DriveReply>;

export type Wait = (ms: number) => Promise<void>;

const jsonOf = ({ bytes }: DriveReply): unknown => parseJson(new TextDecoder().decode(bytes));

/** A reply of any other shape, such as a proxy's page, must never pass for an empty folder. */
export const parseReply = <Value>(
  schema: v.GenericSchema<unknown, Value>,
  reply: DriveReply,
): Value => {
  const result = v.safeParse(schema, jsonOf(reply));
  if (!result.success) throw new CloudError('unreachable', new Error('Not a reply from Drive'));
  return result.output;
};

const errorOf = (reply: DriveReply): CloudError => {
  const { status } = reply;
  const body = jsonOf(reply);
  const reason = (v.is(errorSchema, body) && body.error.errors[0]?.reason) || 'no reason';
  const cause = new Error(`Drive answered ${status} (${reason})`);
  if (reason === 'storageQuotaExceeded') return new CloudError('full', cause);
  if (status === 401 || reason === 'insufficientPermissions') {
    return new CloudError('signedOut', cause);
  }
  const passing = status === 408 || status === 429 || status >= 500 || RATE_LIMITS.includes(reason);
  return new CloudError(passing ? 'unreachable' : 'refused', cause);
};

const exchange = async (request: DriveRequest, token: string): Promise<DriveReply> => {
  const response = await fetch(request.url, {
    method: request.method ?? 'GET',
    headers: { ...request.headers, Authorization: `Bearer ${token}` },
    body: request.body as BodyInit | undefined,
    credentials: 'omit',
  });
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes };
};

/** Sends with a token, renews it once, and backs off from failures that pass. */
export const createSender =
  (tokens: TokenSource, wait: Wait): Send =>
  async (request, { accept = [], retryAs = request } = {}) => {
    let renewed = false;
    let retries = 0;
    for (;;) {
      const token = await tokens.token();
      const reply = await exchange(retries > 0 ? retryAs : request, token).catch(
        (error: unknown) => new CloudError('unreachable', error),
      );
      if (reply instanceof CloudError) {
        if (retries >= RETRIES_WITHOUT_REPLY) throw reply;
      } else if (reply.status < 300 || accept.includes(reply.status)) {
        return reply;
      } else if (reply.status === 401 && !renewed) {
        renewed = true;
        await tokens.discard(token);
        continue;
      } else {
        const error = errorOf(reply);
        if (error.fault !== 'unreachable' || retries >= RETRIES) throw error;
      }
      await wait((2 ** retries++ + Math.random()) * SECOND_MS);
    }
  };
