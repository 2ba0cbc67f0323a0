import {
  certificatePageSchema,
  certificateSchema,
  type GasRecord,
} from '@fluebook/contract';
import { download, type Send } from '../client';

/** A job's record takes the job's id, so that two phones agree on it. */
export const putRecord = (send: Send, data: GasRecord) =>
  send({ method: 'PUT', url: `/records/${data.jobId}`, data });

export const postIssue = (send: Send, id: string) =>
  send({
    method: 'POST',
    url: `/records/${id}/issue`,
    timeout: 60_000,
    reply: certificateSchema,
  });

export const getRecordPdf = (send: Send, id: string) =>
  download(send, `/records/${id}/pdf`);

export const getCertificates = (send: Send, before?: string) =>
  send({
    method: 'GET',
    url: '/certificates',
    params: { before },
    reply: certificatePageSchema,
  });
