import { newDeletionRequestSchema } from '@fluebook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  useObserved,
  useTask,
  useUnsentChanges,
  useWork,
} from '../../../services/state';
import { deletionChange } from '../../../services/sync/changes';
import { needsAttention } from '../../../services/sync/sync.service';

const resolver = zodResolver(newDeletionRequestSchema.pick({ reason: true }));

function useProgress() {
  const sent = useObserved(useWork().deletionRequested);
  const unsent = [...useUnsentChanges().values()].find(
    ({ change }) => change.kind === deletionChange.kind,
  );
  if (unsent) {
    return needsAttention(unsent) ? 'stuck' : 'queued';
  }
  return sent ? 'sent' : undefined;
}

export function useDeletionRequest() {
  const { sync, stamp } = useWork();
  const [asking, setAsking] = useState(false);
  const form = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { reason: '' },
  });

  const send = useTask(
    form.handleSubmit(async ({ reason }) => {
      await sync.save(deletionChange({ id: stamp().id, reason }));
      setAsking(false);
      form.reset();
    }),
    { inline: true },
  );

  return {
    control: form.control,
    asking,
    setAsking,
    send,
    progress: useProgress(),
  };
}
