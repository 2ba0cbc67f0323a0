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
import { FormFieldsContext, type FormFields } from '../../forms/formFields';
import { Copy, GlyphButton, Notice, type Action } from '../ui';
import { ActionBar } from './ActionBar';

interface Props {
  title: string;
  /** A tab has no Back, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  /** For content that scrolls by itself, or must not. */
  fixed?: boolean;
  banner?: ReactNode;
  /** For the bar at the bottom. */
  actions?: Action[];
  /** From `useDraftForm`. */
  draft?: { fields: FormFields; saveProblem?: string };
  onBack?(): void;
  children: ReactNode;
}

export function Page({
  title,
  tab,
  fixed,
  banner,
  actions = [],
  draft,
  onBack,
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
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <Copy
          role="heading"
          kind={tab ? 'title' : 'heading'}
          style={[styles.title, tab && styles.tabTitle]}
        >
          {title}
        </Copy>
      </View>
      {banner}
      {draft?.saveProblem ? (
        <View style={styles.problem}>
          <Notice tone="danger" title={draft.saveProblem} />
        </View>
      ) : null}
      {fixed ? (
        <View style={styles.page}>{children}</View>
      ) : (
        <ScrollView
          ref={draft?.fields.scroller}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.scrolled}
        >
          <View
            ref={draft?.fields.content}
            collapsable={false}
            style={pageContent}
          >
            <FormFieldsContext value={draft?.fields}>
              {children}
            </FormFieldsContext>
          </View>
        </ScrollView>
      )}
      {actions.length > 0 ? (
        <ActionBar actions={actions} homeBar={homeBar} />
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
    problem: { padding: gap[8] },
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
  }),
);
