import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RouteParams } from './routes';
import { useCalculatorRequest } from './useCalculatorRequest';
import { useAppState } from '../../db/hooks';
import { selectIsOnboarded } from '../../db/selectors';
import { useColors } from '../../theme/colors';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { ExplanationScreen } from '../explanation/ExplanationScreen';
import { LegalScreen } from '../legal/LegalScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator(): ReactElement {
  const { background } = useColors();
  const isOnboarded = useAppState(selectIsOnboarded);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RouteParams>();

  useCalculatorRequest(
    useCallback(() => {
      if (navigationRef.isReady() && navigationRef.canGoBack())
        navigationRef.dispatch(StackActions.popToTop());
    }, [navigationRef]),
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{
          title: 'Pumpwise',
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Calculator" component={CalculatorScreen} />
            <Stack.Screen name="Explanation" component={ExplanationScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            {/* Not native modals: iOS cannot present one while a sheet is being dismissed. */}
            <Stack.Group
              screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            >
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Legal" component={LegalScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
