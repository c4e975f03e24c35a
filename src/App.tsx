import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './api/types';
import { ErrorBoundary } from './components/base/ErrorBoundary';
import { RuntimeContext, TextContextProvider } from './db/hooks';
import { Navigator } from './screens/navigation/Navigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { StorageNotices } from './screens/recovery/StorageNotices';
import { startApp, type StartedApp } from './startApp';
import { ColorsContext, PALETTES } from './theme/colors';

function App({ runtime, startSubscribers }: StartedApp): ReactElement {
  const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  useEffect(() => runtime.services.lifecycle.hideSplashScreen(), [runtime]);
  useEffect(() => startSubscribers(), [startSubscribers]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ColorsContext value={colors}>
              <StatusBar style="auto" />
              <ErrorBoundary fallback={RecoveryScreen}>
                <TextContextProvider>
                  <Navigator />
                </TextContextProvider>
              </ErrorBoundary>
              <StorageNotices />
            </ColorsContext>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Starts loading at once. The splash screen stays up until the component renders the app. */
export function createRootComponent(services: Services): () => ReactElement | null {
  const startup = startApp(services);
  return function Root() {
    const [startedApp, setStartedApp] = useState<StartedApp | null>(null);
    useEffect(() => void startup.then(setStartedApp), []);
    return startedApp && <App {...startedApp} />;
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
