import { photoEncoding } from '@fluebook/contract';
import {
  DeviceFault,
  type Camera,
  type CapturedPhoto,
} from '../../../src/services/device';
import { simulator } from '../simulator';
import { samplePicture } from './samplePicture';

async function resize(source: ImageBitmapSource): Promise<CapturedPhoto> {
  const image = await createImageBitmap(source).catch(error => {
    throw new DeviceFault("That picture couldn't be read. Try another.", error);
  });
  const scale = Math.min(
    1,
    photoEncoding.longEdge / Math.max(image.width, image.height),
  );
  const [width, height] = [
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  ];
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: photoEncoding.jpegQuality,
  });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

const chooseFiles = (options: { capture?: string; multiple?: boolean }) =>
  new Promise<File[]>(resolve => {
    const input = Object.assign(
      document.createElement('input'),
      { type: 'file', accept: 'image/*' },
      options,
    );
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });

export const camera: Camera = {
  askPermission: async () => !simulator.conditions.get().denyCamera,

  async take() {
    const [source] = simulator.conditions.get().samplePicture
      ? [samplePicture()]
      : await chooseFiles({ capture: 'environment' });
    return source ? resize(source) : null;
  },

  async pickFromGallery(most) {
    const chosen = await chooseFiles({ multiple: most > 1 });
    if (chosen.length > most) {
      throw new DeviceFault(`Choose no more than ${most}.`);
    }
    return Promise.all(chosen.map(resize));
  },
};
