import '../../global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { SessionContext } from '@/api/session';
import { ToastHost } from '@/components/toast';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { ThemeProvider } from '@/theme/theme-provider';

import { ErrorBoundary } from './error-boundary';
import { type Extensions, ExtensionsContext } from './extensions';
import { getRuntime } from './runtime';
import { SessionGate } from './session-gate';
import { useDeviceStatus } from './use-device-status';

interface AppProps {
  services: Services;
  extensions?: Extensions;
}

export function App({ services, extensions = {} }: AppProps): ReactElement {
  useDeviceStatus(services.connectivity);
  return (
    <ServicesContext value={services}>
      <SessionContext value={getRuntime(services).sessionStore}>
        <ExtensionsContext value={extensions}>
          <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <StatusBar style="auto" />
                <ErrorBoundary onError={services.crashReporter.reportError}>
                  <SessionGate />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ExtensionsContext>
      </SessionContext>
    </ServicesContext>
  );
}
