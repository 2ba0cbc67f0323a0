import {
  PDF_ELEMENT_ID,
  type PdfPageMessage,
} from '../../src/services/device/native/pdfPage';

declare const ReactNativeWebView: {
  postMessage(message: PdfPageMessage): void;
};

document.addEventListener('DOMContentLoaded', async () => {
  try {
    // Loaded here so that a WebView too old for pdf.js reports a failure.
    const { drawPdf } = await import('./drawPdf');
    const base64 = document.getElementById(PDF_ELEMENT_ID)?.textContent ?? '';
    for await (const image of drawPdf(base64)) {
      document.body.append(image);
      if (document.images.length === 1) {
        ReactNativeWebView.postMessage('shown');
      }
    }
  } catch {
    ReactNativeWebView.postMessage('failed');
  }
});
