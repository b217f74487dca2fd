const path = require('node:path');
const { devDependencies } = require('./package.json');

const RELEASE_ENTRY = path.join(__dirname, 'index.js');

// A missing or blank setting fails the build with its name.
const inlineReleaseSettings = {
  test: fileName => fileName === RELEASE_ENTRY,
  plugins: [
    [
      'module:react-native-dotenv',
      {
        path: path.join(__dirname, '.env.release'),
        allowUndefined: false,
        quiet: true,
      },
    ],
  ],
};

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: devDependencies['@babel/runtime'] },
    ],
  ],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Jest mocks '@env'.
  overrides: api.env('test') ? [] : [inlineReleaseSettings],
});
