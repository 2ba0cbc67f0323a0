import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { usePalette } from '../../../theme';
import type { PdfViewProps } from '../documents';
import { pageShowing, type PdfPageMessage } from './pdfPage';

const SHOWN: PdfPageMessage = 'shown';

/** Android's WebView cannot show a PDF, so `pdfPage` draws it with pdf.js. */
export const createPdfView = (pdfPage: string) =>
  function PdfView({ label, base64, onError }: PdfViewProps) {
    const palette = usePalette();
    const [shown, setShown] = useState<string>();
    const source = useMemo(
      () => ({ html: pageShowing(pdfPage, base64) }),
      [base64],
    );
    const fail = () => onError();

    return (
      <View style={styles.frame}>
        <WebView
          accessibilityLabel={label}
          source={source}
          // An address outside this list would be handed to the phone's browser.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
          onMessage={({ nativeEvent }) =>
            nativeEvent.data === SHOWN ? setShown(base64) : fail()
          }
          onError={fail}
          onContentProcessDidTerminate={fail}
          onRenderProcessGone={fail}
          allowsLinkPreview={false}
          style={{ backgroundColor: palette.page }}
        />
        {shown !== base64 && (
          <ActivityIndicator
            accessibilityLabel="Opening the PDF"
            color={palette.brand}
            size="large"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    );
  };

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
