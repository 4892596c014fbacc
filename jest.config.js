const swc = [
  '@swc/jest',
  {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
];

const project = name => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts?(x)`],
  roots: ['<rootDir>/test'],
});

const inNode = name => ({
  ...project(name),
  transform: {'\\.m?[jt]sx?$': swc},
  // These are published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|uuid)/)'],
  setupFiles: ['<rootDir>/test/support/environment.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/sdkStacks.ts'],
  // Reading a global is slow inside Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object'],
});

const phone = {
  ...project('phone'),
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Babel is many times slower, so it gets only what may hold Flow or JSX.
  transform: {
    '\\.(tsx?|mjs)$|/node_modules/(?!@?react-native).*\\.js$': swc,
    '\\.js$': 'babel-jest',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|react-navigation|redux|immer|firebase|@sentry|@noble|@scure|uuid))',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/nativeModules.ts',
  ],
  clearMocks: true,
};

module.exports = {
  projects: [...['unit', 'contract', 'rules', 'functions'].map(inNode), phone],
  testTimeout: 60_000,
  verbose: true,
};
