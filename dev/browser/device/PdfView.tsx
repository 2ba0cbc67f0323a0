import { useEffect, useMemo } from 'react';
import type { PdfViewProps } from '../../../src/services/device';
import { pageShowing } from '../../../src/services/device/native/pdfPage';
import { fillParent } from './fillParent';

declare const PDF_PAGE: string;

/** The phone's own pdf.js page, in an iframe in place of a WebView. */
export function PdfView({ label, base64, onError }: PdfViewProps) {
  const page = useMemo(
    () =>
      pageShowing(
        PDF_PAGE.replace(
          '<meta',
          '<script>ReactNativeWebView = parent</script><meta',
        ),
        base64,
      ),
    [base64],
  );

  useEffect(() => {
    const listener = ({ data }: MessageEvent) => data === 'failed' && onError();
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [onError]);

  return <iframe title={label} srcDoc={page} style={fillParent} />;
}
