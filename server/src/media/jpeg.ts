import { Refusal } from '@fluebook/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';

/** Twice what the app sends. A progressive JPEG is decoded in memory, so this bounds the memory. */
const LONGEST_EDGE = 4096;

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] });

const inTurn = pLimit(2);

function notAJpeg(): never {
  throw new Refusal('not_a_jpeg');
}

/** Gives the size of a whole JPEG, and refuses anything else. */
export const measureJpeg = (path: string) =>
  inTurn(async () => {
    const size = (await sharp(path).metadata().catch(notAJpeg)).autoOrient;
    if (Math.max(size.width, size.height) > LONGEST_EDGE) {
      throw new Refusal('photo_too_large', {
        message: `The picture is more than ${LONGEST_EDGE} pixels across. Resize it first.`,
      });
    }
    // Only decoding to the end shows that a file was cut short.
    await sharp(path)
      .resize(64, 64, { fit: 'fill' })
      .raw()
      .toBuffer()
      .catch(notAJpeg);
    return size;
  });

/** A signature without the blank pad around it, as a data: address. */
export async function signatureImage(path: string): Promise<string> {
  const image = sharp(path);
  const { width, height } = await image.metadata();
  // sharp can't trim fewer than three pixels.
  const jpeg = await (Math.min(width, height) < 3
    ? image
    : image.trim({ threshold: 40 })
  )
    .resize(900, 300, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 90 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
