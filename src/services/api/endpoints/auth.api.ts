import {
  grantSchema,
  type Credentials,
  type ResetRequest,
} from '@fluebook/contract';
import type { Send } from '../client';

export const postLogin = (send: Send, data: Credentials) =>
  send({ method: 'POST', url: '/auth/login', data, reply: grantSchema });

export const postRefresh = (send: Send, refreshToken: string) =>
  send({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
    reply: grantSchema,
  });

export const postLogout = (send: Send, refreshToken: string) =>
  send({ method: 'POST', url: '/auth/logout', data: { refreshToken } });

export const postReset = (send: Send, data: ResetRequest) =>
  send({ method: 'POST', url: '/auth/reset', data });
