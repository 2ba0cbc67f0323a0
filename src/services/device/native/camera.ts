import ImageResizer from '@bam.tech/react-native-image-resizer';
import { photoEncoding } from '@fluebook/contract';
import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type { Camera, CapturedPhoto } from '../capture';
import { DeviceFault } from '../fault';
import { discardTemporary, toPath } from './disk';
import { askFor } from './permissions';

const pickerFaults: Record<ErrorCode, string> = {
  camera_unavailable: "The camera isn't available on this phone.",
  permission: 'Allow Fluebook to use the camera in Settings, then try again.',
  others: "The photo couldn't be added. Try again.",
};

/** Always re-encodes, since the picker labels a HEIC picture as JPEG. */
async function encode(original: string): Promise<CapturedPhoto> {
  const { longEdge, jpegQuality } = photoEncoding;
  const rotation = 0;
  const outputFolder = null;
  const keepMetadata = false;
  const { uri, width, height } = await ImageResizer.createResizedImage(
    original,
    longEdge,
    longEdge,
    'JPEG',
    Math.round(jpegQuality * 100),
    rotation,
    outputFolder,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, width, height };
}

const discard = (uris: string[]) =>
  Promise.all(uris.map(uri => discardTemporary(toPath(uri))));

async function photosFrom(picked: ImagePickerResponse, most: number) {
  if (picked.errorCode) {
    throw new DeviceFault(pickerFaults[picked.errorCode], picked.errorMessage);
  }
  const originals = (picked.assets ?? []).flatMap(asset => asset.uri ?? []);
  const photos: CapturedPhoto[] = [];
  try {
    // Older Android pickers ignore the limit. One at a time spares the memory.
    for (const original of originals.slice(0, most)) {
      photos.push(await encode(original));
    }
    return photos;
  } catch (error) {
    await discard(photos.map(photo => photo.uri));
    throw new DeviceFault(
      "A photo couldn't be prepared. Choose another, or free some storage.",
      error,
    );
  } finally {
    await discard(originals);
  }
}

export const camera: Camera = {
  askPermission: () => askFor('camera'),

  async take() {
    // Without permission iOS opens a black viewfinder and reports nothing.
    if (!(await askFor('camera'))) {
      throw new DeviceFault(pickerFaults.permission);
    }
    const picked = await launchCamera({
      mediaType: 'photo',
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    });
    const [photo] = await photosFrom(picked, 1);
    return photo ?? null;
  },

  async pickFromGallery(most) {
    // To the picker, a limit of 0 means no limit.
    if (most < 1) {
      return [];
    }
    const picked = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: most,
    });
    return photosFrom(picked, most);
  },
};
