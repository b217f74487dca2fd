const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Generated directories. dist/ holds second copies of the workspace packages.
const IGNORED_DIRECTORIES = ['dist', 'tmp', '.dev-data'];

const toDirectoryPattern = name =>
  new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key leaves out the project's Babel configuration.
  cacheVersion: fs.readFileSync(require.resolve('./babel.config.js'), 'utf8'),
  resolver: { blockList: IGNORED_DIRECTORIES.map(toDirectoryPattern) },
});
