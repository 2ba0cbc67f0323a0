import type { Visit } from '@fluebook/contract';
import type { Sql } from '../../database/database';
import { photosOf } from '../photos/photos';
import { certificateOf } from '../records/certificates';
import { storedRecordOf } from '../records/drafts';
import { noAccessOf } from './noAccess';
import { storedReportOf } from './report';

export async function visitOf(sql: Sql, jobId: string): Promise<Visit> {
  const [report, photos, noAccess, record, certificate] = await Promise.all([
    storedReportOf(sql, jobId),
    photosOf(sql, jobId),
    noAccessOf(sql, jobId),
    storedRecordOf(sql, jobId),
    certificateOf(sql, jobId),
  ]);
  return {
    report: report?.report ?? null,
    photos,
    noAccess,
    record: record?.record ?? null,
    certificate,
  };
}
