import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { JobMapProps } from '../../services/device';
import { useDevice } from '../../services/state';
import { corner, gap } from '../../theme';
import { Panel } from './ui';

interface Props extends JobMapProps {
  tall?: boolean;
  children: ReactNode;
}

/** A map above its caption. A build with no maps key shows the caption alone. */
export function MapPanel({ tall, children, ...map }: Props) {
  const { JobMap } = useDevice();
  const height = useWindowDimensions().height * (tall ? 0.3 : 0.18);

  return (
    <Panel style={styles.panel}>
      {JobMap && (
        <View style={[styles.map, { height }]}>
          <JobMap {...map} />
        </View>
      )}
      <View style={styles.words}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  map: {
    overflow: 'hidden',
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  words: { padding: gap[16], paddingTop: gap[12] },
});
