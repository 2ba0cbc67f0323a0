/** What the app and the page built from scripts/pdf-page agree on. */
export const PDF_ELEMENT_ID = 'pdf';

export type PdfPageMessage = 'shown' | 'failed';

/** The PDF travels inside the page, which may then load nothing at all. */
export const pageShowing = (pdfPage: string, base64: string) =>
  `${pdfPage}<script id="${PDF_ELEMENT_ID}" type="text/plain">${base64}</script>`;
