import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CertificatesScreen } from '../../features/certificates';
import { JobsScreen } from '../../features/jobs';
import { ProfileScreen } from '../../features/profile';
import { Glyph, type GlyphName } from '../../shared/components/ui';
import { gap, lettering, TOUCH, usePalette } from '../../theme';

const Tabs =
  createBottomTabNavigator<
    Record<'Jobs' | 'Certificates' | 'Profile', undefined>
  >();

const tab = (
  label: string,
  active: GlyphName,
  resting: GlyphName,
): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => (
    <Glyph
      name={focused ? active : resting}
      ink={focused ? 'brand' : 'quiet'}
      size={24}
    />
  ),
});

export function WorkTabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...lettering.label, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TOUCH + gap[12] + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={tab('Jobs', 'clipboard-text', 'clipboard-text-outline')}
      />
      <Tabs.Screen
        name="Certificates"
        component={CertificatesScreen}
        options={tab('Certificates', 'certificate', 'certificate-outline')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={tab('Profile', 'account-circle', 'account-circle-outline')}
      />
    </Tabs.Navigator>
  );
}
