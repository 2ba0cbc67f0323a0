import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import { paper } from '../../../theme';
import type { SignaturePadProps } from '../capture';

/** The screen supplies the frame and the buttons. */
const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, label, onStroke }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  const drawnOn = useRef(false);
  const readers = useRef<((jpeg: string | null) => void)[]>([]);

  function answer(jpeg: string | null) {
    readers.current.splice(0).forEach(resolve => resolve(jpeg));
  }

  function markBlank() {
    drawnOn.current = false;
    answer(null);
  }

  useImperativeHandle(ref, () => ({
    clear() {
      canvas.current?.clearSignature();
      markBlank();
    },

    async read() {
      // A page that is still loading would never reply.
      if (!drawnOn.current) {
        return null;
      }
      return new Promise(resolve => {
        readers.current.push(resolve);
        canvas.current?.readSignature();
      });
    },
  }));

  return (
    <View accessible accessibilityLabel={label} style={styles.pad}>
      <SignatureCanvas
        ref={canvas}
        imageType="image/jpeg"
        backgroundColor={paper.white}
        penColor={paper.ink}
        minWidth={1}
        maxWidth={3}
        webStyle={BARE_CANVAS}
        onBegin={() => {
          drawnOn.current = true;
          onStroke();
        }}
        onOK={dataUrl => answer(dataUrl.slice(dataUrl.indexOf(',') + 1))}
        onEmpty={markBlank}
        // The page loads afresh after an error, or when the system has killed it.
        onLoadEnd={markBlank}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, backgroundColor: paper.white },
});
