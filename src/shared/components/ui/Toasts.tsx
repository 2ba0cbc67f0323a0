import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { corner, gap, themed, TOUCH } from '../../../theme';
import { Notice, type NoticeProps } from './Notice';

export function showToast(notice: Omit<NoticeProps, 'action'>) {
  AccessibilityInfo.announceForAccessibility(notice.title);
  Toast.show({
    type: 'notice',
    props: notice,
    visibilityTime: notice.tone === 'danger' ? 6000 : 3000,
  });
}

function ToastCard({ props, isVisible }: ToastConfigParams<NoticeProps>) {
  const styles = useStyles();
  return (
    isVisible && (
      <View style={styles.card}>
        <Notice {...props} />
      </View>
    )
  );
}

const config: ToastConfig = { notice: params => <ToastCard {...params} /> };

/** Sits below the header, so that it never covers Back. */
export function Toasts() {
  return (
    <Toast
      type="notice"
      config={config}
      topOffset={useSafeAreaInsets().top + TOUCH + gap[16]}
    />
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      marginHorizontal: gap[16],
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: corner.control + 1,
      boxShadow: palette.shadow,
    },
  }),
);
