/** The view fills its parent and scrolls through every page. */
export interface PdfViewProps {
  label: string;
  base64: string;
  onError(): void;
}

export interface SharedPdf {
  /** Its name in the `FileStore`. */
  name: string;
  /** The name that the recipient sees, with its `.pdf`. */
  fileName: string;
  subject: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, which says nothing about delivery. */
  sharePdf(pdf: SharedPdf): Promise<void>;
}
