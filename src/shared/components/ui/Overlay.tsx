import { createContext, useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gap, themed } from '../../../theme';

/** True beneath "Sign in again", where a modal would otherwise stay on top. */
export const CoveredContext = createContext(false);

interface Props {
  title: string;
  place: 'centre' | 'bottom';
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Overlay({ title, place, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const covered = useContext(CoveredContext);
  const clearance = {
    paddingTop: insets.top + gap[16],
    paddingBottom: insets.bottom + gap[16],
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!covered}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.room, styles[place], clearance]}
        >
          {place === 'bottom' && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.card}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    room: { flexGrow: 1, alignItems: 'center', paddingHorizontal: gap[16] },
    centre: { justifyContent: 'center' },
    bottom: { justifyContent: 'flex-end' },
    card: {
      width: '100%',
      maxWidth: 440,
      gap: gap[12],
      padding: gap[20],
      borderRadius: corner.sheet,
      backgroundColor: palette.surface,
    },
  }),
);
