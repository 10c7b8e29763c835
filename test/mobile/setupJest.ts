import { configure } from '@testing-library/react-native';
import ReactNative from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view handles, and a sheet needs one for its list.
jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);

configure({ asyncUtilTimeout: 10_000 });

// React captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// React Native's preset wraps this in jest.fn, which records each of React's calls.
performance.now = Date.now;

/** @gorhom/bottom-sheet passes the dependency arrays that its web build needs, on a phone too. */
const IGNORED_WARNING =
  '[Reanimated] Dependencies should only be used on the web';

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(IGNORED_WARNING)) {
    printWarning(message, ...details);
  }
};
