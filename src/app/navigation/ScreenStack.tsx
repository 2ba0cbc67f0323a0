import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ReactNode } from 'react';
import { CoveredContext } from '../../shared/components/ui';
import type { Routes } from '../../shared/routes';
import { darkPalette, themed } from '../../theme';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();
export { Screen };

export function ScreenStack({ children }: { children: ReactNode }) {
  const covered = useContext(CoveredContext);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Navigator
        screenOptions={{ headerShown: false }}
        // Android's Back button must not close a screen that is out of sight.
        screenListeners={{
          beforeRemove: event => covered && event.preventDefault(),
        }}
      >
        {children}
      </Navigator>
    </NavigationContainer>
  );
}

const useNavigationTheme = themed(palette => ({
  dark: palette === darkPalette,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: palette.brand,
    background: palette.page,
    card: palette.surface,
    text: palette.text,
    border: palette.divider,
    notification: palette.tones.danger.ink,
  },
}));
