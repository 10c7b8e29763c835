import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

/** Both come from inside @gorhom/bottom-sheet, whenever a sheet opens. */
const IGNORED_WARNINGS = [
  // It passes the dependency arrays that its web build needs.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native view handles.
  "Couldn't find the scrollable node handle id",
];

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some(text => String(message).startsWith(text))) {
    printWarning(message, ...details);
  }
};
