const {version} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Unless it knows the runtime's version, Babel copies its newer helpers into every module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: version}],
  ],
  plugins: [
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Only a development build checks that each class is called with `new`.
      assumptions: {noClassCalls: true},
      // It leaves out the parts of Paper that nothing imports.
      plugins: ['react-native-paper/babel'],
    },
  },
};
