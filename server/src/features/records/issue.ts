import { randomUUID } from 'node:crypto';
import {
  addressText,
  enforce,
  nextDueAfter,
  refuseIssue,
  type Address,
  type Certificate,
  type GasRecord,
} from '@fluebook/contract';
import { legalDay } from '../../calendar';
import type { ServerContext } from '../../context';
import { only, type Sql } from '../../database/database';
import { companyOf } from '../../settings';
import { photosOf } from '../photos/photos';
import {
  CERTIFICATE_COLUMNS,
  certificateOf,
  toCertificate,
  type CertificateRow,
} from './certificates';
import { holdRecord } from './drafts';
import type { Sheet } from './pdf/sheet';

interface JobDetails extends Address {
  customerEmail: string | null;
  engineerName: string;
  registrationNumber: string;
  registrationExpiry: string;
  completedAt: string | null;
}

/** What the PDF of a draft would say if it were issued at this time. */
export async function sheetFor(
  { settings }: ServerContext,
  sql: Sql,
  record: GasRecord,
  now: Date,
): Promise<Sheet & JobDetails> {
  const details = only(
    await sql<JobDetails>(
      `select address_line1 as "addressLine1", address_line2 as "addressLine2", town, postcode,
              mail_address(customer.email) as "customerEmail",
              engineer.full_name as "engineerName", registration_number as "registrationNumber",
              registration_expiry as "registrationExpiry",
              coalesce((select completed_at from visit_report where job_id = job.id), closed_at) as "completedAt"
       from job join customer on customer.id = customer_id join engineer on engineer.id = engineer_id
       where job.id = $1`,
      [record.jobId],
    ),
  );
  return {
    ...details,
    record,
    photos: await photosOf(sql, record.jobId),
    company: companyOf(settings),
    address: addressText(details),
    checkedOn: legalDay(
      Math.min(
        Date.parse(details.completedAt ?? now.toISOString()),
        now.getTime(),
      ),
    ),
    issuedOn: legalDay(now),
    nextDue: nextDueAfter(legalDay(now)),
  };
}

/** The libraries behind it are large, so they load with the first PDF. */
export const renderPdf = async ({ media }: ServerContext, sheet: Sheet) =>
  (await import('./pdf/render')).render(sheet, media);

/** Within one transaction, so that a failure at any step uses no serial. The database queues the mail. */
export async function issueRecord(
  context: ServerContext,
  sql: Sql,
  id: string,
): Promise<Certificate> {
  const { job, record } = await holdRecord(sql, id);
  const earlier = await certificateOf(sql, job.id);
  if (earlier) {
    return earlier;
  }

  const now = context.now();
  const sheet = await sheetFor(context, sql, record, now);
  enforce(refuseIssue({ ...sheet, status: job.status, today: sheet.issuedOn }));

  // New for each attempt, so that one which has lost its transaction can't overwrite a later one's PDF.
  const pdfKey = `jobs/${job.id}/${randomUUID()}.pdf`;
  await sql(`select set_config('app.serial_prefix', $1, true)`, [
    context.settings.SERIAL_PREFIX,
  ]);
  const issued = only(
    await sql<CertificateRow>(
      `update gas_safety_record
       set state = 'issued', issued_by = current_engineer_id(), issued_at = $2, checked_on = $3,
           next_due = $4, pdf_key = $5, premises_address = $6, customer_email = $7,
           engineer_name = $8, engineer_registration_number = $9, company = $10
       where id = $1 returning ${CERTIFICATE_COLUMNS}`,
      [
        id,
        now,
        sheet.checkedOn,
        sheet.nextDue,
        pdfKey,
        sheet.address,
        sheet.customerEmail,
        sheet.engineerName,
        sheet.registrationNumber,
        sheet.company,
      ],
    ),
  );
  const pdf = await renderPdf(context, { ...sheet, serial: issued.serial });
  await context.media.stage(pdf, file => file.keepAs(pdfKey));
  return toCertificate(issued);
}
