import { readFile } from 'node:fs/promises';
import { dayText } from '@fluebook/contract';
import type { Letter } from '../../mail/letter';
import {
  CERTIFICATE_COLUMNS,
  toCertificate,
  type CertificateRow,
} from './certificates';

export const certificateLetter: Letter = async ({ database, media }, id) => {
  const [row] = await database.sql<
    CertificateRow & { pdfKey: string; name: string }
  >(
    `select ${CERTIFICATE_COLUMNS}, pdf_key as "pdfKey",
            (select full_name from job join customer on customer.id = customer_id where job.id = job_id) as name
     from gas_safety_record where id = $1`,
    [id],
  );
  if (!row?.customerEmail) {
    return undefined;
  }
  const { serial, address, nextDue, nextCheckBy } = toCertificate(row);
  return {
    to: { name: row.name, address: row.customerEmail },
    subject: `Your gas safety record ${serial}`,
    paragraphs: [
      `The gas safety record for ${address} is attached. Please read it, and act on any warning that it gives.`,
      `The next check is due by ${dayText(nextCheckBy ?? nextDue)}.`,
    ],
    attachment: {
      filename: `${serial}.pdf`,
      content: await readFile(media.pathOf(row.pdfKey)),
    },
  };
};
