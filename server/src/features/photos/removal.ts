import { enforce, refuseRemoval, type Photo } from '@fluebook/contract';
import type { Sql } from '../../database/database';
import { holdJob } from '../jobs/moves';
import { visitOf } from '../visit/visit';
import { holdPhoto } from './photos';

/** The removal is noted even if the photo is unknown, since its upload may be on the way. */
export async function removePhoto(
  sql: Sql,
  id: string,
): Promise<{ hadArrived: boolean; deleted?: Photo }> {
  const { removed, stored } = await holdPhoto(sql, id);
  if (removed) {
    return removed;
  }
  if (stored) {
    const job = await holdJob(sql, stored.jobId);
    enforce(refuseRemoval(stored, job.status, await visitOf(sql, job.id)));
    await sql('delete from photo where id = $1', [id]);
  }
  const hadArrived = stored !== undefined;
  await sql('insert into removed_photo (id, had_arrived) values ($1, $2)', [
    id,
    hadArrived,
  ]);
  return { hadArrived, deleted: stored };
}
