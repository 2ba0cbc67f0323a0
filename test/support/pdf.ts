import { extractText } from 'unpdf';

/** The words of a PDF, with each run of white space as one space. */
export const pdfText = async bytes =>
  (await extractText(new Uint8Array(bytes))).text
    .join(' ')
    .replace(/\s+/g, ' ');
