import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap, themed } from '../../../theme';
import { ActionRow, Copy, GlyphButton, type Action } from '../ui';
import { FieldAnchorsContext, type FieldAnchors } from './fieldAnchors';

interface Props {
  title: string;
  /** A tab has no Back, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  /** For content that scrolls by itself, or must not. */
  fixed?: boolean;
  headerAside?: ReactNode;
  banner?: ReactNode;
  /** For the bar at the bottom. */
  actions?: Action[];
  anchors?: FieldAnchors;
  children: ReactNode;
}

export function Page({
  title,
  tab,
  fixed,
  headerAside,
  banner,
  actions = [],
  anchors,
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const homeBar = tab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {!tab && (
          <GlyphButton
            label="Back"
            icon="arrow-left"
            onPress={navigation.goBack}
          />
        )}
        <Copy
          role="heading"
          kind={tab ? 'title' : 'heading'}
          style={[styles.title, tab && styles.tabTitle]}
        >
          {title}
        </Copy>
        {headerAside}
      </View>
      {banner}
      {fixed ? (
        <View style={styles.page}>{children}</View>
      ) : (
        <ScrollView
          ref={anchors?.scroller}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.scrolled}
        >
          <View ref={anchors?.content} collapsable={false} style={pageContent}>
            <FieldAnchorsContext value={anchors}>
              {children}
            </FieldAnchorsContext>
          </View>
        </ScrollView>
      )}
      {actions.length > 0 ? (
        <View style={[styles.bar, { paddingBottom: homeBar + gap[12] }]}>
          <ActionRow actions={actions} />
        </View>
      ) : (
        <View style={{ height: homeBar }} />
      )}
    </KeyboardAvoidingView>
  );
}

/** The padding and spacing of a page, for a list that does its own scrolling. */
export const pageContent = { flexGrow: 1, gap: gap[12], padding: gap[16] };

const useStyles = themed(palette =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    scrolled: { flexGrow: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: gap[4],
      borderBottomWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
    title: { flex: 1, paddingVertical: gap[16], paddingHorizontal: gap[4] },
    tabTitle: { paddingHorizontal: gap[12] },
    bar: {
      paddingTop: gap[12],
      paddingHorizontal: gap[16],
      borderTopWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
  }),
);
