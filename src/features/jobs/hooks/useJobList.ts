import { useMemo, useState } from 'react';
import {
  useJobs,
  useObserved,
  useOnline,
  useToday,
  useWork,
} from '../../../services/state';
import { groupJobs } from '../jobs.utils';

export function useJobList() {
  const { sync, resume } = useWork();
  const jobs = useJobs();
  const today = useToday();
  const groups = useMemo(() => groupJobs(jobs.values(), today), [jobs, today]);
  const [refreshing, setRefreshing] = useState(false);

  return {
    today,
    todayCount: groups.Today.length,
    sections: Object.entries(groups)
      .map(([key, data]) => ({ key, data }))
      .filter(({ data }) => data.length > 0),
    online: useOnline(),
    loaded: useObserved(sync.cache.loaded),
    problem: useObserved(sync.cache.problem),
    refreshing,
    async refresh() {
      setRefreshing(true);
      await resume();
      setRefreshing(false);
    },
  };
}
