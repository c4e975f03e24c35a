import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export type RouteParams = {
  Onboarding: undefined;
  Calculator: undefined;
  Explanation: undefined;
  Settings: undefined;
  Reminders: undefined;
  Paywall: undefined;
  Legal: { document: (typeof LEGAL_DOCUMENTS)[number] };
};

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

export function useOpenPaywall(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => {
    Keyboard.dismiss();
    navigation.navigate('Paywall');
  }, [navigation]);
}
