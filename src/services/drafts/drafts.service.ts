import { isClosed, type Job, type Photo, type Visit } from '@fluebook/contract';
import { z, type ZodType } from 'zod';
import { derive } from '../observable';
import type { EngineerStorage } from '../storage/storage.service';
import type { Sync } from '../sync/sync.service';
import { oneAtATime } from '../timing';
import { noAccessText, recordText, reportText } from './readable';
import {
  noAccessDraftSchema,
  recordDraftSchema,
  reportDraftSchema,
  type NoAccessDraft,
  type RecordDraft,
  type ReportDraft,
} from './schemas';

interface DraftKind<Values> {
  shelfName: string;
  schema: ZodType<Values>;
  title: string;
  textOf(values: Values): string;
  photoOf?(values: Values): Photo | null;
  /** Whether the job's own next steps will still lead to its form. */
  isOpen(job: Job, visit: Visit): boolean;
}

/** What was typed for a job that has since gone, or been finished some other way. */
export interface StrandedDraft {
  key: string;
  /** Absent if the job has gone. */
  jobId?: string;
  title: string;
  jobLabel?: string;
  text: string;
  photo?: Photo | null;
  discard(): Promise<void>;
}

function openKind<Values>(
  storage: EngineerStorage,
  sync: Sync,
  kind: DraftKind<Values>,
) {
  const shelf = storage.shelf(
    'work',
    kind.shelfName,
    z.object({ jobLabel: z.string().optional(), values: kind.schema }),
  );
  /** Newer than what is on disk. */
  const unwritten = new Map<string, Values>();
  const inTurn = oneAtATime();
  const get = (jobId: string) =>
    unwritten.get(jobId) ?? shelf.get(jobId)?.values;

  /** Keeps the draft if more has been typed since `values`. */
  const discard = (jobId: string, values: Values | undefined) =>
    inTurn(async () => {
      if (get(jobId) === values) {
        unwritten.delete(jobId);
        await shelf.remove([jobId]);
      }
    });

  /** Typing faster than the disk skips the writes in between. */
  function save(jobId: string, values: Values) {
    unwritten.set(jobId, values);
    return inTurn(async () => {
      if (unwritten.get(jobId) === values) {
        const jobLabel = sync.labelOf(jobId) ?? shelf.get(jobId)?.jobLabel;
        await shelf.put({ [jobId]: { jobLabel, values } });
      }
      if (unwritten.get(jobId) === values) {
        unwritten.delete(jobId);
      }
    });
  }

  return {
    get,
    save,
    discard,

    saveUnwritten: () =>
      Promise.allSettled(
        [...unwritten].map(([jobId, values]) => save(jobId, values)),
      ),

    photos: () =>
      [
        ...unwritten.values(),
        ...[...shelf.items.get().values()].map(({ values }) => values),
      ].flatMap(values => kind.photoOf?.(values) ?? []),

    stranded: derive(
      [shelf.items, sync.jobs, sync.visits, sync.cache.loaded],
      () =>
        [...shelf.items.get()].flatMap(
          ([jobId, { jobLabel, values }]): StrandedDraft[] => {
            const job = sync.jobs.get().get(jobId);
            if (
              job
                ? kind.isOpen(job, sync.visitOf(jobId))
                : !sync.cache.loaded.get()
            ) {
              return [];
            }
            const { shelfName, title } = kind;
            return [
              {
                key: `${shelfName}/${jobId}`,
                jobId: job?.id,
                title,
                jobLabel,
                text: kind.textOf(values),
                photo: kind.photoOf?.(values),
                discard: () => discard(jobId, get(jobId)),
              },
            ];
          },
        ),
    ),
  };
}

export type DraftStore<Values> = ReturnType<typeof openKind<Values>>;

/** What has been typed into each job's forms since it was last queued. */
export function openDrafts(storage: EngineerStorage, sync: Sync) {
  const kinds = {
    report: openKind<ReportDraft>(storage, sync, {
      shelfName: 'report-drafts',
      schema: reportDraftSchema,
      title: 'Visit report',
      textOf: reportText,
      isOpen: job => !isClosed(job.status),
    }),
    noAccess: openKind<NoAccessDraft>(storage, sync, {
      shelfName: 'no-access-drafts',
      schema: noAccessDraftSchema,
      title: 'No-access log',
      textOf: noAccessText,
      photoOf: draft => draft.photo,
      isOpen: job => !isClosed(job.status),
    }),
    record: openKind<RecordDraft>(storage, sync, {
      shelfName: 'record-drafts',
      schema: recordDraftSchema,
      title: 'Gas safety record',
      textOf: recordText,
      isOpen: (job, visit) => job.status === 'completed' && !visit.certificate,
    }),
  };
  const lists = Object.values(kinds).map(kind => kind.stranded);

  return {
    ...kinds,
    stranded: derive(lists, () => lists.flatMap(list => list.get())),

    /** The engineer may be back from freeing the storage that a draft lacked. */
    resume: () => Object.values(kinds).forEach(kind => kind.saveUnwritten()),
  };
}
