const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFile = path.join(__dirname, '.env');
const envText = existsSync(envFile) ? readFileSync(envFile, 'utf8') : '';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into the code, so cached code is stale once they change.
  cacheVersion: [envText, process.env.API_URL, process.env.GOOGLE_MAPS_API_KEY].join(),
});
