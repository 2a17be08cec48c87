import * as Sentry from '@sentry/react-native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TamaguiProvider } from 'tamagui';

import { StorageWarning } from './app/components/StorageWarning';
import { ToastHost } from './app/components/ToastHost';
import { ServicesContext } from './app/hooks/useServices';
import { localization } from './app/i18n';
import { RootStack } from './app/navigation/RootStack';
import { StartupGate } from './app/navigation/StartupGate';
import { FailureScreen } from './app/screens/FailureScreen';
import { createApiService } from './app/services/ApiService';
import { designSystem } from './app/theme/designSystem';

const renderFailure = ({ resetError }) => <FailureScreen onRetry={resetError} />;

/** @param {{services: ReturnType<typeof import('./app/services/deviceServices').createDeviceServices>}} props */
export function App({ services }) {
  const [allServices] = useState(() => ({ ...services, api: createApiService(services) }));
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={allServices}>
      <I18nextProvider i18n={localization}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <TamaguiProvider config={designSystem} defaultTheme={themeName}>
              <StatusBar style="auto" />
              <Sentry.ErrorBoundary fallback={renderFailure}>
                <StartupGate>
                  <RootStack />
                  <StorageWarning />
                  <ToastHost />
                </StartupGate>
              </Sentry.ErrorBoundary>
            </TamaguiProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
