const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const projectRootPattern = __dirname.replace(/[^\w]/g, '\\$&');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a transform cached with other values must not be reused.
  cacheVersion: JSON.stringify([process.env.VANITONE_API_URL, process.env.VANITONE_SENTRY_DSN]),
  resolver: {
    // Neither directory has app code, and watching server/.venv slows Metro's start.
    blockList: new RegExp(`^${projectRootPattern}\\${path.sep}(build|server)\\${path.sep}`),
  },
});

// Adds the debug id that ties a crash report to its source map.
module.exports = withSentryConfig(config, { includeWebReplay: false });
