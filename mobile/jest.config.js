const path = require('node:path');

// Packages that ship ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@sentry',
  '@noble',
  '@scure',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const BABEL_TRANSFORMER = [
  'babel-jest',
  { configFile: path.join(__dirname, 'babel.config.js') },
];

/** With the semantics of React Native's Babel preset: assigned class fields, `var`, and no strict mode. */
function createSwcTransformer(parser) {
  const transform = {
    useDefineForClassFields: false,
    react: { runtime: 'automatic' },
  };
  return [
    '@swc/jest',
    {
      jsc: { parser, transform },
      env: {
        targets: { node: process.versions.node },
        include: ['transform-block-scoping'],
      },
      module: { strictMode: false },
      inputSourceMap: false,
      swcrc: false,
    },
  ];
}

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/mobile', '<rootDir>/test/mobile'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  moduleNameMapper: {
    // The entry that Metro uses. In the CommonJS build, worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/mobile/setupJest.ts'],
  // The first match applies. The app is compiled by Babel, as for a phone, and its libraries by the faster SWC.
  transform: {
    // Its worklets need Babel's plugin.
    'node_modules/@gorhom/bottom-sheet/.+\\.tsx?$': BABEL_TRANSFORMER,
    // Tests spy on its exports, which SWC makes read-only.
    'node_modules/react-native/.+/AppRegistry\\w*\\.js$': BABEL_TRANSFORMER,
    'node_modules/.+\\.js$': createSwcTransformer({
      syntax: 'flow',
      all: true,
      components: true,
      enums: true,
      jsx: true,
    }),
    'node_modules/.+\\.ts$': createSwcTransformer({ syntax: 'typescript' }),
    'node_modules/.+\\.tsx$': createSwcTransformer({
      syntax: 'typescript',
      tsx: true,
    }),
    '^.+\\.(js|ts|tsx)$': BABEL_TRANSFORMER,
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // Reading a global is slow in Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect'],
  clearMocks: true,
  // React Native loads components lazily, so on a cold cache the first render includes their compilation.
  testTimeout: 60_000,
};
