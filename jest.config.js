const project = name => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  roots: ['<rootDir>/test'],
  transform: {'\\.m?[jt]sx?$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  // These are published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|uuid)/)'],
  setupFiles: ['<rootDir>/test/support/environment.ts'],
});

module.exports = {
  projects: ['unit', 'rules', 'functions'].map(project),
  testTimeout: 60_000,
  verbose: true,
};
