import {
  certificateSchema,
  recordSchema,
  signatureFields,
  withForcedAnswers,
} from '@fluebook/contract';
import { postIssue, putRecord } from '../../api/endpoints/records.api';
import { recordText } from '../../drafts/readable';
import { defineChange } from '../change';
import { ties } from './ties';

export const recordKey = (jobId: string) => `record/${jobId}`;
export const issueKey = (jobId: string) => `issue/${jobId}`;

export const recordChange = defineChange('record', recordSchema, record => ({
  key: recordKey(record.jobId),
  jobId: record.jobId,
  title: 'Gas safety record',
  text: recordText(record),
  gives: () => [ties.record(record.jobId)],
  applyToVisit: visit =>
    visit.certificate ? visit : { ...visit, record: withForcedAnswers(record) },
  showsIfRejected: true,
  deliver: ({ send }) => putRecord(send, record),
}));

export const issueChange = defineChange(
  'issue',
  recordSchema.pick({
    jobId: true,
    engineerSignatureKey: true,
    customerSignatureKey: true,
  }),
  ({ jobId, ...signatures }) => ({
    key: issueKey(jobId),
    jobId,
    title: 'Issue the record',
    needs: [
      ties.status(jobId),
      ties.record(jobId),
      ...signatureFields
        .flatMap(field => signatures[field] ?? [])
        .map(ties.picture),
    ],
    applyToVisit: (visit, reply) =>
      reply ? { ...visit, certificate: certificateSchema.parse(reply) } : visit,
    deliver: ({ send }) => postIssue(send, jobId),
  }),
);
