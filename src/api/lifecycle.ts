import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { Lifecycle } from './types';

/** Call it before the first render: it keeps the splash screen up until `hideSplashScreen`. */
export function createLifecycle(): Lifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => void reloadAppAsync(),
  };
}
