/* eslint-env node */
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const tsx = require('tsx/cjs/api');

const { writeSettings } = tsx.require('./scripts/writeSettings.ts', __filename);
const { assertFitForRelease } = tsx.require(
  './src/config/phoneSettings.ts',
  __filename,
);

// Every way of building for a phone loads this file, so none can skip these steps.
const settings = writeSettings();
const defaults = getDefaultConfig(__dirname);

const config = mergeConfig(defaults, {
  transformer: {
    async getTransformOptions(entries, options, ...rest) {
      if (!options.dev) {
        assertFitForRelease(settings);
      }
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        ...rest,
      );
    },
  },
});

module.exports = withSentryConfig(config, { includeWebReplay: false });
