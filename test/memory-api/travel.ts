import { randomBytes } from 'node:crypto';
import {
  approximateRoute,
  newTrackingSchema,
  parseOrRefuse,
  pointSchema,
  progressSchema,
  Refusal,
  sharingRules,
} from '@fluebook/contract';

export function travel(now: () => number, book, roster) {
  const links = new Map();
  const linksOf = job => [...links.values()].filter(link => link.job === job);

  const isLive = ({ job, engineer, ended, startedAt }) =>
    !ended &&
    engineer.active &&
    job.engineerId === engineer.id &&
    job.status === 'travelling' &&
    now() < startedAt + sharingRules.longestMs;

  function ownLink(engineer, id) {
    const link = links.get(id);
    if (link?.engineer !== engineer || link.job.engineerId !== engineer.id) {
      throw new Refusal('sharing_not_found');
    }
    return link;
  }

  function open(engineer, id, job) {
    if (job.status !== 'travelling') {
      throw new Refusal('not_travelling');
    }
    if (links.has(id)) {
      throw new Refusal('id_taken');
    }
    linksOf(job).forEach(link => (link.ended = true));
    const token = randomBytes(16).toString('hex');
    links.set(id, { job, engineer, token, startedAt: now() });
  }

  return {
    routes: {
      'POST /jobs/:id/route': ({ engineer, id, body }) =>
        approximateRoute(
          parseOrRefuse(pointSchema, body),
          book.own(engineer, id).customer,
        ),

      'POST /tracking'({ engineer, body }) {
        const { id, jobId } = parseOrRefuse(newTrackingSchema, body);
        const job = book.own(engineer, jobId);
        if (links.get(id)?.job !== job) {
          open(engineer, id, job);
        }
        const { token } = links.get(id);
        return { id, token, url: `memory:/track/${token}` };
      },

      'PATCH /tracking/:id'({ engineer, id, body }) {
        parseOrRefuse(progressSchema, body);
        if (!isLive(ownLink(engineer, id))) {
          throw new Refusal('sharing_ended');
        }
      },

      'POST /tracking/:id/end'({ engineer, id }) {
        ownLink(engineer, id).ended = true;
      },
    },

    office: {
      endSessions(engineer) {
        roster.endSessions(engineer);
        links.forEach(
          link => (link.ended ||= link.engineer.id === engineer.id),
        );
      },

      /** What has become of each link that a job's customer was sent. */
      linksOf: job =>
        linksOf(job).map(link => (isLive(link) ? 'live' : 'ended')),
    },
  };
}
