import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AlwaysDarkContext, darkColors, useColors, useIsDark } from '@/components/theme';
import { useActiveResidence } from '@/features/data/use-active-residence';
import { useForegroundTasks } from '@/features/startup/use-foreground-tasks';
import { useServices } from '@/services/services-context';

import { ScreenErrorBoundary } from './screen-error-boundary';

const PUSHED_ROUTES = ['room/[roomId]', 'rooms', 'backup', 'advice'];
const TASK_ROUTES = ['record-editor', 'bill-entry', 'photo-import', 'residence'];
const DARK_ROUTES = ['capture', 'camera', 'photo-viewer', 'compare'];

// Sliders and photo swipes would compete with the back gesture, so these screens have a close button instead.
const DARK_ROUTE_OPTIONS = {
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: darkColors.background },
} as const;

/** Every route is a card in one stack, so that any screen can open any other, a sheet or an alert. */
export function RootStack(): ReactElement {
  const { system } = useServices();
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const taskAnimation = useReducedMotion() ? 'fade' : 'fade_from_bottom';
  const hasResidence = useActiveResidence() !== null;

  useForegroundTasks();
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <AlwaysDarkContext value={DARK_ROUTES.includes(route.name)}>
            <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
          </AlwaysDarkContext>
        )}
      >
        <Stack.Protected guard={hasResidence}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {TASK_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ animation: taskAnimation }} />
          ))}
          {DARK_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={DARK_ROUTE_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasResidence}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
