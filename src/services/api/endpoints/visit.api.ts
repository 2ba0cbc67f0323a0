import {
  storedPhotoSchema,
  visitSchema,
  type NoAccessLog,
  type Photo,
  type Report,
} from '@fluebook/contract';
import type { FormFile } from '../../device';
import { download, FILE_TIMEOUT_MS, type Send } from '../client';

export const getVisit = (send: Send, jobId: string) =>
  send({ method: 'GET', url: `/jobs/${jobId}/visit`, reply: visitSchema });

/** A job's report takes the job's id, so that two phones agree on it. */
export const putReport = (send: Send, data: Report) =>
  send({ method: 'PUT', url: `/reports/${data.jobId}`, data });

export const postNoAccess = (send: Send, data: NoAccessLog) =>
  send({ method: 'POST', url: '/no-access', data });

export function postPhoto(send: Send, photo: Photo, file: FormFile) {
  const data = new FormData();
  Object.entries(photo).forEach(([name, value]) => data.append(name, value));
  data.append('file', file as Blob);
  return send({
    method: 'POST',
    url: '/photos',
    data,
    timeout: FILE_TIMEOUT_MS,
    reply: storedPhotoSchema,
  });
}

export const getPhoto = (send: Send, id: string) =>
  download(send, `/photos/${id}`);

export const deletePhoto = (send: Send, id: string) =>
  send({ method: 'DELETE', url: `/photos/${id}` });
