import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionScreens } from './src/app/navigation/SessionScreens';
import { CrashGuard } from './src/app/providers/CrashGuard';
import { RuntimeProvider } from './src/app/providers/RuntimeProvider';
import type { Network } from './src/services/api/client';
import type { Device } from './src/services/device';
import { themed } from './src/theme';

export default function App({
  device,
  settings,
}: {
  device: Device;
  settings: Network;
}) {
  const styles = useStyles();
  const dark = useColorScheme() === 'dark';
  return (
    <SafeAreaProvider style={styles.app}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <CrashGuard crashReports={device.crashReports}>
        <RuntimeProvider device={device} network={settings}>
          <SessionScreens />
        </RuntimeProvider>
      </CrashGuard>
    </SafeAreaProvider>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({ app: { backgroundColor: palette.page } }),
);
