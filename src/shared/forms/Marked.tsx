import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, themed } from '../../theme';
import { FieldProblem } from '../components/ui';
import { useFieldMark } from './formFields';

/** Highlights its content when the named field has a problem. */
export function Marked({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { anchor, problem } = useFieldMark(name);
  return (
    <View
      ref={anchor}
      collapsable={false}
      style={[styles.field, Boolean(problem) && styles.wrong]}
    >
      {children}
      <FieldProblem message={problem} />
    </View>
  );
}

const useStyles = themed(({ tones }) =>
  StyleSheet.create({
    field: { gap: gap[4] },
    wrong: {
      marginHorizontal: -gap[8],
      padding: gap[8] - 1,
      borderWidth: 1,
      borderColor: tones.danger.ink,
      borderRadius: corner.control,
      backgroundColor: tones.danger.tint,
    },
  }),
);
