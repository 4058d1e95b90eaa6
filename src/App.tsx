import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ThemeProvider } from '@/components/ThemeProvider';
import { AppReactContext } from '@/hooks/useApp';
import { AppContent } from '@/navigation/AppContent';
import { getRuntime } from '@/runtime';
import { UnexpectedErrorScreen } from '@/screens/errors/UnexpectedErrorScreen';
import { LockGate } from '@/screens/lock/LockGate';
import type { Services } from '@/services/services';
import { saveData } from '@/store/persistenceActions';

export function App({ services }: { services: Services }) {
  const { app } = getRuntime(services);

  async function restartApp() {
    await saveData(app);
    await services.lifecycle.reloadApp();
  }

  return (
    <AppReactContext value={app}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* Preloading can flash the keyboard over the splash screen and the Face ID prompt. */}
          <KeyboardProvider preload={false}>
            <ThemeProvider>
              <ErrorBoundary
                fallback={<UnexpectedErrorScreen onRestart={() => void restartApp()} />}
              >
                <LockGate>
                  <AppContent />
                </LockGate>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppReactContext>
  );
}
