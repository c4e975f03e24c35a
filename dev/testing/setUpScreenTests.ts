/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import { jest } from '@jest/globals';

// These libraries ship their own Jest mocks. None of the app's modules is mocked.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
