import { emptyVisit, type Job } from '@fluebook/contract';
import { useCallback } from 'react';
import { useWork } from './contexts';
import { useLoaded } from './useLoaded';
import { useObserved } from './useObserved';

/** What the phone holds of a job's visit, at once, and then what the server adds. */
export function useVisit({ id }: Job) {
  const { sync } = useWork();
  const held = useObserved(sync.visits).get(id);
  const fetch = useLoaded(useCallback(() => sync.refreshVisit(id), [sync, id]));
  return { visit: held ?? emptyVisit, known: held !== undefined, fetch };
}
