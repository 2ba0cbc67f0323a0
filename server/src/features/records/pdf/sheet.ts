import type { Company, GasRecord, Photo } from '@fluebook/contract';

/** All that a record's PDF prints. Days are `YYYY-MM-DD`. */
export interface Sheet {
  /** Absent from a preview. */
  serial?: string;
  record: GasRecord;
  photos: Photo[];
  company: Company;
  address: string;
  engineerName: string;
  registrationNumber: string;
  checkedOn: string;
  issuedOn: string;
  nextDue: string;
}
