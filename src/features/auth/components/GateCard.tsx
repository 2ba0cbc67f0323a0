import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Copy,
  Emblem,
  Panel,
  type GlyphName,
} from '../../../shared/components/ui';
import { gap, themed, type Tone } from '../../../theme';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  subtitle: string;
  footnote?: string;
  children: ReactNode;
}

/** The one centred card that each of the sign-in screens is. */
export function GateCard({
  icon,
  tone,
  title,
  subtitle,
  footnote,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.room}
        >
          <Panel style={styles.card}>
            <Emblem name={icon} tone={tone} />
            <View style={styles.titles}>
              <Copy role="heading" kind="display" centred>
                {title}
              </Copy>
              <Copy ink="quiet" centred>
                {subtitle}
              </Copy>
            </View>
            {children}
            {footnote ? (
              <Copy kind="small" ink="quiet" centred>
                {footnote}
              </Copy>
            ) : null}
          </Panel>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    room: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: gap[16],
    },
    card: {
      width: '100%',
      maxWidth: 440,
      paddingHorizontal: gap[20],
      paddingVertical: gap[24],
    },
    titles: { gap: gap[4] },
  }),
);
