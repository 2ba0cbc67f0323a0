import { ActionButton, Notice } from '../../../shared/components/ui';
import { usePhotoSource, type PhotoWanted } from '../hooks/usePhotoSource';
import { CameraDenied } from './CameraDenied';

// Its sheet stays open behind the camera: iOS can't present one from a sheet that is closing.
export function SourceChoices({
  wanted,
  onAdded,
}: {
  wanted: PhotoWanted;
  onAdded(): void;
}) {
  const { run, busy, problem, denied } = usePhotoSource(wanted, onAdded);
  const [camera, gallery] = wanted.replaced
    ? ['Replace with a new photo', 'Replace from gallery']
    : ['Take a photo', 'Choose from gallery'];

  return (
    <>
      {denied && (
        <CameraDenied advice="You can still choose photos from the gallery." />
      )}
      {problem ? <Notice tone="danger" title={problem} /> : null}
      <ActionButton
        label={camera}
        icon="camera-outline"
        look="outline"
        busy={busy}
        onPress={() => run('camera')}
      />
      <ActionButton
        label={gallery}
        icon="image-multiple-outline"
        look="outline"
        busy={busy}
        onPress={() => run('gallery')}
      />
    </>
  );
}
