/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { Dimensions } from 'react-native';

// These libraries ship their own Jest mocks. None of the app's modules is mocked.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// Every screen test starts on Friday, 8 January 2027, at 12:00 local time.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12), doNotFake: ['nextTick', 'queueMicrotask'] });
});

/** Views have no native tag under Jest, which Reanimated reports for the sortable list. */
const EXPECTED_WARNING = /animatedRef is not initialized/;

let consoleMessages: string[];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

afterEach(() => {
  expect(consoleMessages.filter((message) => !EXPECTED_WARNING.test(message))).toEqual([]);
});
