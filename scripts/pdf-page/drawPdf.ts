// This file runs in the WebView. With the worker's code loaded beside it, pdf.js
// parses on the page's own thread and fetches nothing.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  getDocument,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** About 200 dots an inch on A4, so that small print survives a pinch. */
const PAGE_PIXELS_WIDE = 1650;

/** A WebView can drop an image that is out of sight, but must hold every canvas. */
async function toImage(page: PDFPageProxy, canvas: HTMLCanvasElement) {
  const scale = PAGE_PIXELS_WIDE / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  await page.render({ canvas, viewport }).promise;
  page.cleanup();

  const image = new Image(canvas.width, canvas.height);
  image.src = canvas.toDataURL();
  return image;
}

export async function* drawPdf(base64: string) {
  const pdf = await getDocument({
    data: atob(base64),
    useWasm: false,
    // A certificate with a part missing is worse than an error.
    stopAtErrors: true,
  }).promise;

  const canvas = document.createElement('canvas');
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const image = await toImage(await pdf.getPage(number), canvas);
    image.alt = `Page ${number} of ${pdf.numPages}`;
    yield image;
  }
}
