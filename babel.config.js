module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['API_URL', 'GOOGLE_MAPS_API_KEY'], quiet: true }],
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Worklets must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
