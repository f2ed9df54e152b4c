const path = require('node:path');
const {PROJECT_DIRECTORY} = require('./paths');

const PRESET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/presets');
const SAMPLE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/supersonic-scsynth-samples/samples',
);

/** Returns the source of `presets/<file>.xml` or `samples/<file>.flac`. */
function getBundledPath(name) {
  const directory = name.startsWith('presets/')
    ? PRESET_DIRECTORY
    : SAMPLE_DIRECTORY;
  return path.join(directory, path.basename(name));
}

module.exports = {getBundledPath, PRESET_DIRECTORY, SAMPLE_DIRECTORY};
