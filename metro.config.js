const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readEnv } = require('./env.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into the code, so cached code is stale once they change.
  cacheVersion: JSON.stringify(readEnv(__dirname)),
});
