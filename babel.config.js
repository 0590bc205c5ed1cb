const path = require('node:path');

const RELEASE_ENTRY_PATH = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the namespace export transform. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      test: filePath => filePath === RELEASE_ENTRY_PATH,
      // A missing or empty value fails the release build with the name of its variable.
      plugins: [['module:react-native-dotenv', {allowUndefined: false, quiet: true}]],
    },
  ],
};
