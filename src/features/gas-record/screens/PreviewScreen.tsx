import { photosOfKind } from '@fluebook/contract';
import { useCallback } from 'react';
import { useOnline, useUnsentChanges, useWork } from '../../../services/state';
import { photoKey } from '../../../services/sync/changes/photo.change';
import { recordKey } from '../../../services/sync/changes/record.change';
import { needsAttention } from '../../../services/sync/sync.service';
import { Page } from '../../../shared/components/layout';
import { LoadingRows, NothingHere } from '../../../shared/components/ui';
import type { JobScreenProps } from '../../../shared/routes';
import { PdfPane } from '../../certificates';
import { SyncBanner } from '../../sync';

/** The server draws the preview, so the draft and its signatures must land first. */
export function PreviewScreen({ job }: JobScreenProps) {
  const { certificates, sync } = useWork();
  const online = useOnline();
  const changes = useUnsentChanges();
  const load = useCallback(
    () => certificates.previewOf(job.id),
    [certificates, job.id],
  );
  const keys = [
    recordKey(job.id),
    ...photosOfKind(sync.visitOf(job.id).photos, 'signature').map(photoKey),
  ];
  const unsent = keys.flatMap(key => changes.get(key) ?? []);
  const problem = unsent.find(needsAttention)?.problem;

  if (unsent.length === 0) {
    return (
      <Page title="Preview" fixed>
        <PdfPane name="the preview" load={load} />
      </Page>
    );
  }

  return (
    <Page title="Preview" banner={<SyncBanner />}>
      {online && !problem ? (
        <LoadingRows label="Loading the preview" />
      ) : (
        <NothingHere
          icon="cloud-off-outline"
          tone="warning"
          title={
            problem
              ? "The draft couldn't be sent."
              : 'A preview needs a connection.'
          }
          detail={
            problem ??
            'Your record is safe on this phone, and you can issue it without one.'
          }
        />
      )}
    </Page>
  );
}
