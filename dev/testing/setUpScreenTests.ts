/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import { beforeEach, jest } from '@jest/globals';

// These libraries ship their own Jest mocks. None of the app's modules is mocked.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Every screen test starts on Friday, 8 January 2027, at 12:00 local time.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12), doNotFake: ['nextTick', 'queueMicrotask'] });
});
