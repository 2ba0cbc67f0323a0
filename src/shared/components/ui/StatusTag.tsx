import { statusLabels, type JobStatus } from '@fluebook/contract';
import type { Tone } from '../../../theme';
import { Tag } from './Tag';

const tones: Record<JobStatus, Tone> = {
  assigned: 'neutral',
  travelling: 'brand',
  on_site: 'warning',
  completed: 'success',
  no_access: 'danger',
  cancelled: 'neutral',
};

export function StatusTag({ status }: { status: JobStatus }) {
  return <Tag tone={tones[status]} label={statusLabels[status]} />;
}
