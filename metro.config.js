const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Build output and a large C++ source package hold nothing to bundle.
const IGNORED_DIRECTORIES = ['build', 'node_modules/miniaudio-source'];

const escapePattern = text => text.replace(/[^\w]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(
      directory =>
        new RegExp(
          `^${escapePattern(path.join(__dirname, directory, path.sep))}`,
        ),
    ),
  },
});
