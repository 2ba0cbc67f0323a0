import type { Photo } from '@fluebook/contract';
import { useUnsentChanges, useWork } from '../../../services/state';
import { photoKey } from '../../../services/sync/changes/photo.change';
import { needsAttention } from '../../../services/sync/sync.service';

const looks = {
  uploaded: { label: 'Uploaded', tone: 'success' },
  pending: { label: 'Waiting', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' },
} as const;

export function useUpload(photo: Photo) {
  const { queue } = useWork().sync;
  const entry = useUnsentChanges().get(photoKey(photo));
  if (entry && needsAttention(entry)) {
    return {
      ...looks.failed,
      failure: { problem: entry.problem, retry: () => queue.retry(entry) },
    };
  }
  return { ...looks[entry ? 'pending' : 'uploaded'], failure: undefined };
}
