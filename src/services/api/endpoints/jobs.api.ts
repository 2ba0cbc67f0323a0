import { jobListSchema, type Move } from '@fluebook/contract';
import type { Send } from '../client';

export const getJobs = (send: Send) =>
  send({ method: 'GET', url: '/jobs', reply: jobListSchema });

export const postMove = (send: Send, jobId: string, data: Move) =>
  send({ method: 'POST', url: `/jobs/${jobId}/events`, data });
