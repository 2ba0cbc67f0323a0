import {
  instantSchema,
  noAccessSchema,
  reportSchema,
  storageKeyOf,
} from '@fluebook/contract';
import { postNoAccess, putReport } from '../../api/endpoints/visit.api';
import { noAccessText, reportText } from '../../drafts/readable';
import { defineChange } from '../change';
import { asMove } from './move.change';
import { ties } from './ties';

export const reportChange = defineChange('report', reportSchema, report => ({
  key: `report/${report.jobId}`,
  jobId: report.jobId,
  title: 'Visit report',
  text: reportText(report),
  gives: () => [ties.report(report.jobId)],
  applyToVisit: visit => ({ ...visit, report }),
  deliver: ({ send }) => putReport(send, report),
}));

export const noAccessChange = defineChange(
  'no-access',
  noAccessSchema.extend({ at: instantSchema }),
  log => ({
    ...asMove(log.jobId, { ...log, toStatus: 'no_access' }),
    title: 'No-access log',
    text: noAccessText(log),
    needs: [ties.picture(storageKeyOf({ jobId: log.jobId, id: log.photoId }))],
    awaits: [ties.status(log.jobId)],
    applyToVisit: visit => ({ ...visit, noAccess: log }),
    deliver: ({ send }) => postNoAccess(send, log),
  }),
);
