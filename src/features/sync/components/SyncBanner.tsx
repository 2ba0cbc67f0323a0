import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useOnline, useUnsentChanges } from '../../../services/state';
import { needsAttention } from '../../../services/sync/sync.service';
import { Beside } from '../../../shared/components/layout';
import { Copy, Glyph, Tappable } from '../../../shared/components/ui';
import { counted } from '../../../shared/utils/text.utils';
import { gap, themed } from '../../../theme';

export function OfflineBanner() {
  const styles = useStyles();
  const waiting = [...useUnsentChanges().values()].filter(
    ({ standing }) => standing === 'waiting',
  ).length;
  const outlook = waiting
    ? `${counted(waiting, 'change', 'changes')} will be sent later.`
    : 'You can carry on working.';

  return (
    !useOnline() && (
      <View accessible role="status" style={[styles.strip, styles.offline]}>
        <Beside
          before={<Glyph name="cloud-off-outline" ink="warning" size={20} />}
        >
          <Copy kind="label" ink="warning">
            Offline. {outlook}
          </Copy>
        </Beside>
      </View>
    )
  );
}

/** Says when the phone is offline, and when a change will not go by itself. */
export function SyncBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const stuck = [...useUnsentChanges().values()].filter(needsAttention).length;
  const warning = `${counted(
    stuck,
    'change needs',
    'changes need',
  )} your attention.`;

  return (
    <>
      <OfflineBanner />
      {stuck > 0 && (
        <Tappable
          aria-label={warning}
          onPress={() => navigation.navigate('SyncQueue')}
          style={[styles.strip, styles.stuck]}
        >
          <Beside
            before={<Glyph name="cloud-alert-outline" ink="danger" size={20} />}
            after={<Glyph name="chevron-right" ink="danger" />}
          >
            <Copy kind="label" ink="danger">
              {warning}
            </Copy>
          </Beside>
        </Tappable>
      )}
    </>
  );
}

const useStyles = themed(({ tones }) =>
  StyleSheet.create({
    strip: {
      justifyContent: 'center',
      paddingVertical: gap[8],
      paddingHorizontal: gap[16],
    },
    offline: { backgroundColor: tones.warning.tint },
    stuck: { backgroundColor: tones.danger.tint },
  }),
);
