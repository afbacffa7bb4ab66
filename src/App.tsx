import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, useServices } from '@/hooks/useServices';
import { SessionManagerContext } from '@/hooks/useSessionManager';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { Services } from '@/services/types';
import { SessionManager } from '@/session/SessionManager';
import { loadFonts } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
function Launcher(): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [sessionManager, setSessionManager] = useState<SessionManager | null>(null);

  useEffect(() => {
    const manager = new SessionManager(services);
    const restoration = manager.restoreSession();
    Promise.all([loadFonts(), restoration])
      .then(() => setSessionManager(manager))
      .catch(showBoundary)
      .finally(hideSplashScreen);
    const disposeSession = (): void => manager.store.getState().session?.dispose();
    return () => void restoration.then(disposeSession, disposeSession);
  }, [services, showBoundary]);

  if (!sessionManager) return null;
  return (
    <SessionManagerContext value={sessionManager}>
      <RootNavigator />
    </SessionManagerContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider scheme={scheme}>
              <StatusBar style="auto" />
              <ErrorBoundary
                FallbackComponent={RecoveryScreen}
                onError={(error) => services.crashReporter.reportError(error)}
              >
                <Launcher />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
