const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/**
 * Babel, Gradle and Xcode all read the settings here, and from .env alone. If they disagreed,
 * the app could mount a map whose native side has no key, which crashes.
 */
function readEnv(folder) {
  const file = path.join(folder, '.env');
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  const { API_URL = '', GOOGLE_MAPS_API_KEY = '' } = parseEnv(text);
  return { API_URL, GOOGLE_MAPS_API_KEY };
}

module.exports = { readEnv };
