import type { Photo, PhotoKind } from '@fluebook/contract';
import { useDevice, useTask, useWork } from '../../../services/state';
import { useCamera } from './useCamera';

export interface PhotoWanted {
  jobId: string;
  kind: PhotoKind;
  most: number;
  replaced?: Photo;
}

export function usePhotoSource(
  { jobId, kind, most, replaced }: PhotoWanted,
  onAdded: () => void,
) {
  const { pickFromGallery } = useDevice().camera;
  const { pictures } = useWork();
  const { denied, take } = useCamera();

  const add = useTask(
    async (source: 'camera' | 'gallery') => {
      const chosen =
        source === 'camera'
          ? [(await take()) ?? []].flat()
          : await pickFromGallery(most);
      for (const captured of chosen) {
        await pictures.add(jobId, kind, captured, replaced);
      }
      if (chosen.length > 0) {
        onAdded();
      }
    },
    { inline: true },
  );

  return { ...add, denied };
}
