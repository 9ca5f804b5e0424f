import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { darkColors, lightColors, SystemDarkContext } from '@/components/theme';
import { RecoveryScreen } from '@/features/recovery/recovery-screen';
import type { DeviceServices } from '@/services/device-services';
import { ServicesContext } from '@/services/services-context';

import { useStartup } from './use-startup';

type AppProvidersProps = { services: DeviceServices; children: ReactNode };

/** Renders `children` once the database is open, or the recovery screen. The splash screen covers the wait. */
export function AppProviders({ services: deviceServices, children }: AppProvidersProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const { i18n, queryClient, result, retry } = useStartup(deviceServices);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <SystemDarkContext value={isDark}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              {result?.match(
                (services) => (
                  <ServicesContext value={services}>{children}</ServicesContext>
                ),
                (error) => (
                  <SafeAreaProvider>
                    <RecoveryScreen services={deviceServices} error={error} onRetry={retry} />
                  </SafeAreaProvider>
                ),
              )}
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SystemDarkContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
