import { Tabs } from 'expo-router/js-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { useColors } from '@/components/theme';

import { ScreenErrorBoundary } from './screen-error-boundary';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { routeName: 'index', labelKey: 'terms.tab.board', icon: LayoutGrid },
  { routeName: 'ledger', labelKey: 'terms.tab.ledger', icon: NotebookText },
  { routeName: 'export', labelKey: 'terms.tab.export', icon: FileText },
  { routeName: 'settings', labelKey: 'terms.tab.settings', icon: Settings },
] as const;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(labelKey),
            // The default label on iOS appends an English "tab, 1 of 4".
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                icon={icon}
                size={24}
                color={focused ? 'text' : 'textSecondary'}
                strokeWidth={focused ? 2.25 : 1.75}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

// Japanese glyphs are clipped at the default line height.
const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600', flexShrink: 0 },
});
