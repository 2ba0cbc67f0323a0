import { randomUUID } from 'node:crypto';
import {
  CLOSED_JOB_DAYS,
  isActive,
  moveSchema,
  parseOrRefuse,
  Refusal,
  refuseMove,
  withMove,
} from '@fluebook/contract';

export function sampleJob(engineerId: string, time: string, overrides = {}) {
  const customer = {
    id: randomUUID(),
    fullName: 'Adaeze Okoro',
    phone: '07700 900123',
    email: 'customer@example.com',
    addressLine1: '14 Sample Terrace',
    addressLine2: null,
    town: 'Leeds',
    postcode: 'LS8 1NT',
    lat: 53.8305,
    lng: -1.5094,
  };
  return {
    id: randomUUID(),
    reference: 'J-10482',
    engineerId,
    customerId: customer.id,
    visitType: 'repair',
    purpose: 'No hot water.',
    windowStart: time,
    windowEnd: time,
    officeNotes: '',
    status: 'assigned',
    createdAt: time,
    updatedAt: time,
    closedAt: null,
    customer,
    appliances: [],
    events: [],
    ...overrides,
  };
}

export function jobs(now: () => number) {
  const all = new Map();
  const time = () => new Date(now()).toISOString();
  const jobsOf = engineerId =>
    [...all.values()].filter(job => job.engineerId === engineerId);
  /** What else a move to each status involves. */
  const onMove = {};

  function own(engineer, id) {
    if (all.get(id)?.engineerId !== engineer.id) {
      throw new Refusal('job_not_found');
    }
    return all.get(id);
  }

  function move(job, change) {
    const earlier = [...all.values()]
      .flatMap(({ events }) => events)
      .find(({ id }) => id === change.id);
    if (earlier?.jobId === job.id && earlier.toStatus === change.toStatus) {
      return;
    }
    const refusal = refuseMove(job.status, change.toStatus);
    if (refusal) {
      throw refusal;
    }
    if (
      change.toStatus === 'travelling' &&
      jobsOf(job.engineerId).some(({ status }) => isActive(status))
    ) {
      throw new Refusal('another_job_active');
    }
    if (earlier) {
      throw new Refusal('id_taken');
    }
    onMove[change.toStatus]?.(job, change);
    Object.assign(job, withMove(job, change));
  }

  return {
    own,
    move,
    onMove,

    routes: {
      'GET /jobs': ({ engineer }) => ({
        jobs: jobsOf(engineer.id).filter(
          ({ closedAt }) =>
            !closedAt ||
            now() - Date.parse(closedAt) < CLOSED_JOB_DAYS * 86_400_000,
        ),
      }),
      'POST /jobs/:id/events'({ engineer, id, body }) {
        const change = parseOrRefuse(moveSchema, body);
        move(own(engineer, id), change);
      },
    },

    office: {
      addJob(engineer, overrides = {}) {
        const job = sampleJob(engineer.id, time(), overrides);
        all.set(job.id, job);
        return job;
      },
      cancelJob(job) {
        const event = {
          id: randomUUID(),
          jobId: job.id,
          at: time(),
          lat: null,
          lng: null,
        };
        job.events.push({
          ...event,
          fromStatus: job.status,
          toStatus: 'cancelled',
        });
        Object.assign(job, { status: 'cancelled', closedAt: time() });
      },
      reassignJob: (job, engineer) =>
        Object.assign(job, { engineerId: engineer.id }),
      historyOf: job => job.events.map(event => event.toStatus),
    },
  };
}
