import type { NewDeletionRequest } from '@fluebook/contract';
import type { Send } from '../client';

export const postDeletionRequest = (send: Send, data: NewDeletionRequest) =>
  send({ method: 'POST', url: '/deletion-requests', data });
