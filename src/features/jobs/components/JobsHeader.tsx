import { useIsFocused } from '@react-navigation/native';
import { format } from 'date-fns';
import { useContext } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Copy,
  CoveredContext,
  Glyph,
  GlyphButton,
} from '../../../shared/components/ui';
import { corner, gap, themed, TOUCH } from '../../../theme';

interface Props {
  today: Date;
  /** Undefined until the jobs are known. */
  count: number | undefined;
  refreshing: boolean;
  onRefresh(): void;
}

// The header doesn't scroll, so at the largest text sizes it would leave no room for jobs.
const headerText = { ink: 'onHeader', maxFontSizeMultiplier: 1.3 } as const;

export function JobsHeader({ today, count, refreshing, onRefresh }: Props) {
  const styles = useStyles();
  const covered = useContext(CoveredContext);
  const showing = useIsFocused() && !covered;

  return (
    <View
      style={[styles.header, { paddingTop: useSafeAreaInsets().top + gap[16] }]}
    >
      {showing && <StatusBar barStyle="light-content" />}
      <View style={styles.tile}>
        <Glyph name="fire" ink="onHeader" size={28} />
      </View>
      <View style={styles.titles}>
        <Copy role="heading" kind="title" {...headerText}>
          Jobs
        </Copy>
        <Copy kind="small" {...headerText}>
          {format(today, 'EEEE d MMMM')}
        </Copy>
      </View>
      {count !== undefined && (
        <View accessible style={styles.tile}>
          <Copy kind="title" {...headerText}>
            {count}
          </Copy>
          <Copy kind="small" {...headerText}>
            today
          </Copy>
        </View>
      )}
      <GlyphButton
        label="Refresh"
        icon="refresh"
        ink="onHeader"
        busy={refreshing}
        onPress={onRefresh}
      />
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: gap[4],
      paddingLeft: gap[16],
      paddingRight: gap[4],
      paddingBottom: gap[16],
      backgroundColor: palette.header,
    },
    titles: { flex: 1, marginLeft: gap[8] },
    tile: {
      minWidth: TOUCH,
      minHeight: TOUCH,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: gap[4],
      paddingHorizontal: gap[8],
      borderRadius: corner.card,
      backgroundColor: palette.headerTile,
    },
  }),
);
