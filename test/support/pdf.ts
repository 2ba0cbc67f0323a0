import { mkdir, writeFile } from 'node:fs/promises';
import { extractText, getDocumentProxy } from 'unpdf';

/** The words of a PDF, with each run of white space as one space. */
export const pdfText = async bytes =>
  (await extractText(new Uint8Array(bytes))).text
    .join(' ')
    .replace(/\s+/g, ' ');

/** Each page's size and how far right its text goes, in points. */
export async function pdfPages(bytes, name: string) {
  await mkdir('test-results/pdfs', { recursive: true });
  await writeFile(`test-results/pdfs/${name}.pdf`, bytes);
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      const upright = (await page.getTextContent()).items.filter(
        ({ str, transform }) => str.trim() && transform[1] === 0,
      );
      return {
        size: page.view.slice(2).map(Math.round),
        rightmost: Math.max(
          ...upright.map(({ transform, width }) => transform[4] + width),
        ),
      };
    }),
  );
}
