import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors, useIsDark } from './theme';

/** The root of every screen. It clears the status bar; `ScreenBody` and `ScreenFooter` clear the home indicator. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
