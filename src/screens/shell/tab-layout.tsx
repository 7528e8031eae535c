import { Redirect } from 'expo-router';
import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Network from 'lucide-react-native/icons/network';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon, type IconComponent } from '../../ui/icon';
import { typography } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const TAB_BAR_HEIGHT = 56;
/** From this window width each label is beside its icon, where it can be larger. */
const MIN_TABLET_WIDTH = 768;

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS is in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'primary' : 'textMuted'} />,
  };
}

export function TabLayout(): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTablet = useWindowDimensions().width >= MIN_TABLET_WIDTH;
  const { hasCompletedOnboarding } = useSettings();
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: isTablet ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: [styles.label, !isTablet && styles.compactLabel],
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('common.tabs.animals'), PawPrint)} />
      <Tabs.Screen name="breeding" options={createTabOptions(t('common.tabs.breeding'), CalendarHeart)} />
      <Tabs.Screen name="trees" options={createTabOptions(t('common.tabs.trees'), Network)} />
      <Tabs.Screen name="settings" options={createTabOptions(t('common.tabs.settings'), Settings)} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { ...typography.control, fontWeight: 'normal' },
  compactLabel: { fontSize: 10, lineHeight: 16 },
});
