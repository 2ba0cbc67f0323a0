import pdfmake from 'pdfmake';
import { recordDocument, type SignatureImages } from './document';
import { faces } from './fonts';
import type { Sheet } from './sheet';

pdfmake.addFonts({ Record: faces });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => path.endsWith('.ttf'));

export interface Manuscript {
  sheet: Sheet;
  signatures: SignatureImages;
}

export const typeset = ({ sheet, signatures }: Manuscript) =>
  pdfmake.createPdf(recordDocument(sheet, signatures)).getBuffer();
