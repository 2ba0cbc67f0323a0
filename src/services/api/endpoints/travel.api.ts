import {
  routeSchema,
  trackingLinkSchema,
  type NewTracking,
  type Point,
  type Progress,
} from '@fluebook/contract';
import type { Send } from '../client';

export const postRoute = (send: Send, jobId: string, data: Point) =>
  send({
    method: 'POST',
    url: `/jobs/${jobId}/route`,
    data,
    reply: routeSchema,
  });

export const postTracking = (send: Send, data: NewTracking) =>
  send({ method: 'POST', url: '/tracking', data, reply: trackingLinkSchema });

export const patchTracking = (send: Send, id: string, data: Progress) =>
  send({ method: 'PATCH', url: `/tracking/${id}`, data, timeout: 10_000 });

export const postTrackingEnd = (send: Send, id: string) =>
  send({ method: 'POST', url: `/tracking/${id}/end` });
