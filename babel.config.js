module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Leaves out the parts of Paper that nothing imports.
    production: {plugins: ['react-native-paper/babel']},
  },
};
