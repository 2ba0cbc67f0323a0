import { isDeepStrictEqual } from 'node:util';
import {
  completionProblems,
  emptyVisit,
  enforce,
  noAccessSchema,
  parseOrRefuse,
  photosOfKind,
  Refusal,
  refuseProblems,
  reportSchema,
} from '@fluebook/contract';

export function visits(now: () => number, book) {
  const all = new Map();

  function visitOf({ id }) {
    if (!all.has(id)) {
      all.set(id, { ...emptyVisit });
    }
    return all.get(id);
  }

  book.onMove.completed = job => {
    const { report, photos } = visitOf(job);
    enforce(
      refuseProblems('visit_incomplete', completionProblems(report, photos)),
    );
  };

  book.onMove.no_access = (job, log) => {
    const frontages = photosOfKind(visitOf(job).photos, 'no_access');
    if (!frontages.some(({ id }) => id === log.photoId)) {
      throw new Refusal('photo_missing');
    }
    visitOf(job).noAccess = noAccessSchema.parse(log);
  };

  return {
    routes: {
      'GET /jobs/:id/visit': ({ engineer, id }) =>
        visitOf(book.own(engineer, id)),

      'PUT /reports/:id'({ engineer, body }) {
        const report = parseOrRefuse(reportSchema, body);
        const job = book.own(engineer, report.jobId);
        const visit = visitOf(job);
        const locked = job.status === 'completed' && visit.report;
        if (locked && !isDeepStrictEqual(visit.report, report)) {
          throw new Refusal('report_completed');
        }
        visit.report = report;
      },

      'POST /no-access'({ engineer, body }) {
        const log = parseOrRefuse(noAccessSchema, body);
        book.move(book.own(engineer, log.jobId), {
          at: new Date(now()).toISOString(),
          lat: null,
          lng: null,
          ...log,
          toStatus: 'no_access',
        });
      },
    },

    office: { visitOf },
  };
}
