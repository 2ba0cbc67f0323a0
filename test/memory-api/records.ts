import { isDeepStrictEqual } from 'node:util';
import {
  addressText,
  enforce,
  nextCheckBy,
  nextDueAfter,
  parseOrRefuse,
  recordSchema,
  Refusal,
  refuseDraft,
  refuseIssue,
  withForcedAnswers,
} from '@fluebook/contract';
import { legalDay } from '../../server/src/calendar';

const PAGE_SIZE = 50;

export function records(now: () => number, book, visitOf) {
  const jobOfRecord = new Map();
  /** Newest first. */
  const issued = [];

  function ownRecord(engineer, id) {
    const job = jobOfRecord.get(id);
    if (job?.engineerId !== engineer.id) {
      throw new Refusal('record_not_found');
    }
    return { job, visit: visitOf(job) };
  }

  function nextSerial(today: string) {
    const stem = `MH-${today.slice(0, 4)}-`;
    const used = issued.filter(({ certificate }) =>
      certificate.serial.startsWith(stem),
    );
    return stem + String(used.length + 1).padStart(6, '0');
  }

  function issue(engineer, id, job) {
    const today = legalDay(now());
    const { registrationExpiry } = engineer;
    const { status, customer, closedAt } = job;
    enforce(
      refuseIssue({ ...visitOf(job), status, registrationExpiry, today }),
    );
    const nextDue = nextDueAfter(today);
    const certificate = {
      id,
      jobId: job.id,
      serial: nextSerial(today),
      address: addressText(customer),
      issuedAt: new Date(now()).toISOString(),
      nextDue,
      nextCheckBy: nextCheckBy(legalDay(closedAt ?? now()), nextDue),
      customerEmail: customer.email,
    };
    issued.unshift({ by: engineer.id, certificate });
    return certificate;
  }

  return {
    routes: {
      'PUT /records/:id'({ engineer, id, body }) {
        const record = withForcedAnswers(parseOrRefuse(recordSchema, body));
        const job = book.own(engineer, record.jobId);
        const visit = visitOf(job);
        if (visit.certificate && !isDeepStrictEqual(visit.record, record)) {
          throw new Refusal('record_issued');
        }
        enforce(refuseDraft(record));
        jobOfRecord.set(id, job);
        visit.record = record;
      },

      'POST /records/:id/issue'({ engineer, id }) {
        const { job, visit } = ownRecord(engineer, id);
        return (visit.certificate ??= issue(engineer, id, job));
      },

      'GET /records/:id/pdf'({ engineer, id }) {
        const { certificate } = ownRecord(engineer, id).visit;
        return Buffer.from(`%PDF-1.3 ${certificate?.serial ?? 'DRAFT'}`);
      },

      'GET /certificates'({ engineer, query }) {
        const own = issued
          .filter(({ by }) => by === engineer.id)
          .map(({ certificate }) => certificate);
        const rest = own.slice(
          own.findIndex(({ id }) => id === query.before) + 1,
        );
        return {
          certificates: rest.slice(0, PAGE_SIZE),
          next: rest.length > PAGE_SIZE ? rest[PAGE_SIZE - 1].id : null,
        };
      },
    },
  };
}
