import { joined } from '@fluebook/contract';
import {
  needsAttention,
  type Standing,
  type UnsentChange,
} from '../../../services/sync/sync.service';
import { Beside } from '../../../shared/components/layout';
import { ActionRow, Copy, Panel, Tag } from '../../../shared/components/ui';
import { dayAndTime } from '../../../shared/utils/time.utils';
import type { Tone } from '../../../theme';
import { Picture } from '../../photos';

const tags: Record<Standing, { tone: Tone; label: string }> = {
  waiting: { tone: 'neutral', label: 'Waiting' },
  held: { tone: 'neutral', label: 'Waiting' },
  failed: { tone: 'danger', label: 'Failed' },
  rejected: { tone: 'danger', label: 'Rejected' },
};

interface Props {
  entry: UnsentChange;
  onRetry(entry: UnsentChange): void;
  onDiscard(entry: UnsentChange): void;
}

export function ChangeRow({ entry, onRetry, onDiscard }: Props) {
  const { change, standing } = entry;
  return (
    <Panel>
      <Beside after={<Tag {...tags[standing]} />}>
        <Copy kind="heading">{change.title}</Copy>
      </Beside>
      <Copy kind="small" ink="quiet">
        {joined([entry.jobLabel, dayAndTime(entry.savedAt)], ' · ')}
      </Copy>
      {standing === 'held' && (
        <Copy ink="quiet">Held up by an earlier change.</Copy>
      )}
      {standing !== 'waiting' && change.text ? (
        <Copy selectable>{change.text}</Copy>
      ) : null}
      {standing !== 'waiting' && change.photoId ? (
        <Picture id={change.photoId} label={change.title} height={160} />
      ) : null}
      {needsAttention(entry) && (
        <>
          <Copy kind="strong" ink="danger">
            {entry.problem}
          </Copy>
          <ActionRow
            actions={[
              {
                label: 'Discard',
                look: 'danger',
                onPress: () => onDiscard(entry),
              },
              { label: 'Retry', onPress: () => onRetry(entry) },
            ]}
          />
        </>
      )}
    </Panel>
  );
}
