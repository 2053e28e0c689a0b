const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

/** Large directories that hold no code for the phone. Metro neither crawls nor watches them. */
const IGNORED_DIRECTORIES = [
  '.development',
  'backoffice',
  'screenshots',
  'server',
  'test-results',
  'tiles',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
