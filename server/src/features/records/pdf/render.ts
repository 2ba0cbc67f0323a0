import { createRequire } from 'node:module';
import { signatureFields, storageKeyOf } from '@fluebook/contract';
import pdfmake from 'pdfmake';
import { signatureImage } from '../../../media/jpeg';
import type { Media } from '../../../media/store';
import { recordDocument, type SignatureImages } from './document';
import type { Sheet } from './sheet';

const fontFile = (name: string) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const faces = {
  normal: fontFile('DejaVuSansCondensed'),
  bold: fontFile('DejaVuSansCondensed-Bold'),
};

pdfmake.addFonts({ Record: faces });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => path.endsWith('.ttf'));

export async function render(sheet: Sheet, media: Media): Promise<Buffer> {
  const signatures: SignatureImages = {};
  for (const field of signatureFields) {
    // A draft's keys are only what a phone said, so the path comes from a photo of this job.
    const key = sheet.photos
      .map(storageKeyOf)
      .find(stored => stored === sheet.record[field]);
    signatures[field] = key && (await signatureImage(media.pathOf(key)));
  }
  return pdfmake.createPdf(recordDocument(sheet, signatures)).getBuffer();
}
