import {
  enforce,
  refusePhoto,
  storageKeyOf,
  type Photo,
} from '@fluebook/contract';
import type { Sql } from '../../database/database';
import type { StagedFile } from '../../media/store';
import { holdJob } from '../jobs/moves';

const COLUMNS = 'id, job_id as "jobId", kind, taken_at as "takenAt"';

export const photosOf = (sql: Sql, jobId: string) =>
  sql<Photo>(
    `select ${COLUMNS} from photo where job_id = $1 order by taken_at, id`,
    [jobId],
  );

export async function findPhoto(
  sql: Sql,
  id: string,
): Promise<Photo | undefined> {
  const [photo] = await sql<Photo>(
    `select ${COLUMNS} from photo where id = $1`,
    [id],
  );
  return photo;
}

/** Makes one photo's uploads and removals take turns, and says what has become of it. */
export async function holdPhoto(sql: Sql, id: string) {
  await sql(`select pg_advisory_xact_lock(hashtext('photo'), hashtext($1))`, [
    id,
  ]);
  const [removed] = await sql<{ hadArrived: boolean }>(
    'select had_arrived as "hadArrived" from removed_photo where id = $1',
    [id],
  );
  return { removed, stored: await findPhoto(sql, id) };
}

/** A job takes photos whatever its status, so that late ones still reach the office. */
export async function addPhoto(
  sql: Sql,
  photo: Photo,
  size: { width: number; height: number },
  file: StagedFile,
): Promise<void> {
  const { id, jobId, kind, takenAt } = photo;
  const { removed, stored } = await holdPhoto(sql, id);
  await holdJob(sql, jobId);
  if (removed || (stored?.jobId === jobId && stored.kind === kind)) {
    return;
  }
  enforce(refusePhoto(await photosOf(sql, jobId), photo));
  await sql(
    `insert into photo (id, job_id, kind, storage_key, taken_at, width, height)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [id, jobId, kind, storageKeyOf(photo), takenAt, size.width, size.height],
  );
  // Before the commit, so that no row is ever without its file.
  await file.keepAs(storageKeyOf(photo));
}
