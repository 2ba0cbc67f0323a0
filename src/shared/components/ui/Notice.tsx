import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { corner, gap, usePalette, type Tone } from '../../../theme';
import { ActionButton, type Action } from './ActionButton';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';

const icons: Record<Tone, GlyphName> = {
  neutral: 'information-outline',
  brand: 'information-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
};

/** VoiceOver doesn't read an alert when it appears, so it is told. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

export interface NoticeProps {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: GlyphName;
  action?: Action;
}

export function Notice({
  tone,
  title,
  detail,
  icon = icons[tone],
  action,
}: NoticeProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        style={styles.message}
      >
        <Glyph name={icon} ink={tone} size={20} />
        <View style={styles.words}>
          <Copy kind="strong" ink={tone}>
            {title}
          </Copy>
          {detail ? (
            <Copy kind="small" ink={tone}>
              {detail}
            </Copy>
          ) : null}
        </View>
      </View>
      {action && <ActionButton look="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: gap[12], padding: gap[12], borderRadius: corner.control },
  message: { flexDirection: 'row', gap: gap[8] },
  words: { flex: 1, gap: gap[4] },
});
