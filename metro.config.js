const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

// Their CommonJS builds would bring second copies of react-hook-form and Redux.
const ES_BUILD_ONLY = ['@hookform/resolvers/zod', '@reduxjs/toolkit'];

const config = {
  // Metro's cache does not notice a change to Babel's settings by itself.
  cacheVersion: JSON.stringify(require('./babel.config')),
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        ES_BUILD_ONLY.includes(name)
          ? {...context, isESMImport: true, mainFields: ['module']}
          : context,
        name,
        platform,
      ),
  },
};

module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), config),
  {includeWebReplay: false, includeWebFeedback: false},
);
