const path = require('node:path');
const { readEnv } = require('./env.config');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Worklets must be the last plugin.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: file => file === path.join(__dirname, 'src/config/settings.ts'),
      plugins: [['transform-define', readEnv(__dirname)]],
    },
  ],
};
