import { joined } from '@fluebook/contract';
import { useState } from 'react';
import {
  useObserved,
  useTask,
  useUnsentChanges,
  useWork,
} from '../../../services/state';
import type { QueueEntry } from '../../../services/sync/entry';

const nameOf = ({ change, jobLabel }: QueueEntry) =>
  joined([change.title, jobLabel], ' · ');

export function useSyncQueue() {
  const {
    sync: { queue },
    drafts,
  } = useWork();
  const entries = [
    ...useUnsentChanges().values(),
    ...useObserved(drafts.stranded),
  ];
  const [doomed, setDoomed] = useState<QueueEntry>();

  const discard = useTask(async (entry: QueueEntry) => {
    await queue.discard(entry);
    setDoomed(undefined);
  });

  function describeDiscard(entry: QueueEntry) {
    const going = queue.discardedWith(entry);
    return {
      name: nameOf(entry),
      going: going.map(nameOf),
      staying: queue
        .waitingFor(entry)
        .filter(other => !going.includes(other))
        .map(nameOf),
      confirm: () => discard.run(entry),
      cancel: () => setDoomed(undefined),
    };
  }

  return {
    entries,
    retry: queue.retry,
    askToDiscard: setDoomed,
    discarding: doomed && describeDiscard(doomed),
  };
}
