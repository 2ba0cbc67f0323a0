import { errorReplySchema, SERVER_TIME_HEADER } from '@fluebook/contract';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { Buffer } from 'buffer';
import { z, type ZodType } from 'zod';
import { cell } from '../observable';
import { ApiError, Unreachable } from './errors';

export interface ApiRequest<Reply>
  extends Pick<
    AxiosRequestConfig,
    'data' | 'params' | 'timeout' | 'responseType'
  > {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  /** Left out when the reply only acknowledges. */
  reply?: ZodType<Reply>;
  accessToken?: string;
}

/** Rejects with `Unreachable` or `ApiError`, never with axios's error, which holds the tokens. */
export type Send = <Reply = void>(request: ApiRequest<Reply>) => Promise<Reply>;

export interface Network {
  apiUrl: string;
  /** Left out, axios uses the platform's own. */
  adapter?: AxiosAdapter;
}

/** Long enough for a photo on one bar of signal. */
export const FILE_TIMEOUT_MS = 180_000;

const base64Schema = z
  .custom<ArrayBuffer>()
  .transform(bytes => Buffer.from(bytes).toString('base64'));

/** Gives the file as base64. */
export const download = (send: Send, url: string) =>
  send({
    method: 'GET',
    url,
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
    reply: base64Schema,
  });

function read<T>(schema: ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new Unreachable();
  }
  return result.data;
}

export function createClient(
  { apiUrl, adapter }: Network,
  onServerTime: (ms: number) => void,
) {
  const http = axios.create({
    baseURL: apiUrl,
    adapter,
    timeout: 20_000,
    validateStatus: null,
  });
  const online = cell(true);

  const send: Send = async <Reply>({
    reply,
    accessToken,
    ...config
  }: ApiRequest<Reply>) => {
    const headers = accessToken
      ? { Authorization: `Bearer ${accessToken}` }
      : {};
    const response = await http
      .request({ ...config, headers })
      .catch(() => null);
    const serverTime = Date.parse(response?.headers[SERVER_TIME_HEADER]);
    if (!response || Number.isNaN(serverTime)) {
      online.set(false);
      throw new Unreachable();
    }
    onServerTime(serverTime);

    const { status, data } = response;
    if (status >= 300) {
      const retryAfterMs =
        1000 * (Number(response.headers['retry-after']) || 0);
      const body =
        config.responseType === 'arraybuffer'
          ? JSON.parse(Buffer.from(data).toString())
          : data;
      throw new ApiError(status, read(errorReplySchema, body), retryAfterMs);
    }
    // Coming online restarts whatever was backing off, so an error must not count.
    online.set(true);
    return reply ? read(reply, data) : (undefined as Reply);
  };

  return { send, online };
}
