import { nextCheckBy, type Certificate } from '@fluebook/contract';
import type { Sql } from '../../database/database';

const PAGE_SIZE = 50;

export const CERTIFICATE_COLUMNS = `
  id, job_id as "jobId", serial, premises_address as address, issued_at as "issuedAt",
  next_due as "nextDue", checked_on as "checkedOn", customer_email as "customerEmail"`;

export type CertificateRow = Omit<Certificate, 'nextCheckBy'> & {
  checkedOn: string;
};

export const toCertificate = ({
  checkedOn,
  ...row
}: CertificateRow): Certificate => ({
  ...row,
  nextCheckBy: nextCheckBy(checkedOn, row.nextDue),
});

export async function certificateOf(
  sql: Sql,
  jobId: string,
): Promise<Certificate | null> {
  const [row] = await sql<CertificateRow>(
    `select ${CERTIFICATE_COLUMNS} from gas_safety_record where job_id = $1 and state = 'issued'`,
    [jobId],
  );
  return row ? toCertificate(row) : null;
}

/** What the engineer has issued, newest first, starting after the record `before`. */
export async function certificatePage(sql: Sql, before: string | undefined) {
  const earlier =
    'and (issued_at, serial) < (select issued_at, serial from gas_safety_record where id = $1)';
  const rows = await sql<CertificateRow>(
    `select ${CERTIFICATE_COLUMNS} from gas_safety_record
     where issued_by = current_engineer_id() ${before ? earlier : ''}
     order by issued_at desc, serial desc limit ${PAGE_SIZE + 1}`,
    before ? [before] : [],
  );
  const certificates = rows.slice(0, PAGE_SIZE).map(toCertificate);
  return {
    certificates,
    next: (rows.length > PAGE_SIZE && certificates.at(-1)?.id) || null,
  };
}
