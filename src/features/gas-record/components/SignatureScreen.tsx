import {
  ACKNOWLEDGEMENT,
  DECLARATION,
  type SignatureField,
} from '@fluebook/contract';
import { useContext, useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { DeviceFault, type SignaturePadHandle } from '../../../services/device';
import { useDevice, useTask } from '../../../services/state';
import { Page } from '../../../shared/components/layout';
import {
  Copy,
  CoveredContext,
  FieldProblem,
} from '../../../shared/components/ui';
import { corner, gap, paper, themed } from '../../../theme';

export const signers: Record<SignatureField, { title: string; words: string }> =
  {
    engineerSignatureKey: { title: "Engineer's signature", words: DECLARATION },
    customerSignatureKey: {
      title: "Customer's signature",
      words: ACKNOWLEDGEMENT,
    },
  };

interface Props {
  field: SignatureField;
  onSigned(field: SignatureField, base64: string): Promise<void>;
  onClose(): void;
}

/** A modal and not a route, so that no stroke is taken for a scroll or a swipe back. */
export function SignatureScreen({ field, onSigned, onClose }: Props) {
  const styles = useStyles();
  const { SignaturePad } = useDevice();
  const pad = useRef<SignaturePadHandle>(null);
  const [drawing, setDrawing] = useState(false);
  const { title, words } = signers[field];

  const save = useTask(
    async () => {
      setDrawing(false);
      const base64 = await pad.current?.read();
      if (!base64) {
        throw new DeviceFault('Sign in the box first.');
      }
      await onSigned(field, base64);
      onClose();
    },
    { inline: true },
  );

  const actions = [
    { label: 'Clear', onPress: () => pad.current?.clear() },
    { label: 'Save the signature', busy: save.busy, onPress: save.run },
  ];

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={!useContext(CoveredContext)}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Page title={title} fixed onBack={onClose} actions={actions}>
        <View style={styles.room}>
          <ScrollView tabIndex={0} style={styles.words}>
            <Copy>{words}</Copy>
          </ScrollView>
          <View style={styles.pad}>
            <SignaturePad
              ref={pad}
              label="Signature pad"
              onStroke={() => setDrawing(true)}
            />
          </View>
          {save.problem && !drawing ? (
            <FieldProblem message={save.problem} />
          ) : (
            <Copy kind="small" ink="quiet">
              Sign in the box with a finger.
            </Copy>
          )}
        </View>
      </Page>
    </Modal>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    room: { flex: 1, gap: gap[12], padding: gap[16] },
    words: { flexGrow: 0 },
    pad: {
      height: 240,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: corner.control,
      backgroundColor: paper.white,
    },
  }),
);
