/**
 * Writes the index of assets/presets, so that the app lists the factory bank
 * without parsing it and loads a preset without first decoding its sample.
 */
const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {getSamplePath, PRESET_DIRECTORY} = require('./lib/bundledFiles');
const {PROJECT_DIRECTORY} = require('./lib/paths');
const {requireSource} = require('./lib/requireSource');

const {readPreset} = requireSource('src/formats/preset/index.js');
const {getArtworkTraits} = requireSource('src/utils/presetArtwork.js');

const INDEX_PATH = path.join(
  PROJECT_DIRECTORY,
  'src/resource/factoryBank.json',
);
// STREAMINFO packs rate (20 bits), channels - 1 (3), depth (5) and frames (36).
const FLAC_FORMAT_OFFSET = 18;

function readFlacHeader(bytes) {
  const fields = bytes.readBigUInt64BE(FLAC_FORMAT_OFFSET);
  return {
    sampleRate: Number(fields / 2n ** 44n),
    channels: Number((fields / 2n ** 41n) % 8n) + 1,
    frames: Number(fields % 2n ** 36n),
  };
}

// Offsets count from a chunk's id, which its byte count follows.
function readWavHeader(bytes) {
  const formatChunk = bytes.subarray(bytes.indexOf('fmt '));
  const dataChunk = bytes.subarray(bytes.indexOf('data'));
  const bytesPerFrame = formatChunk.readUInt16LE(20);
  return {
    sampleRate: formatChunk.readUInt32LE(12),
    channels: formatChunk.readUInt16LE(10),
    frames: dataChunk.readUInt32LE(4) / bytesPerFrame,
  };
}

const HEADER_READERS = {flac: readFlacHeader, wav: readWavHeader};

function readBundledSample({bundled, fileName}) {
  const format = path.extname(bundled ?? '').slice(1);
  if (!HEADER_READERS[format]) {
    throw new Error(
      '<sample> must name a FLAC or WAV file in its bundled attribute',
    );
  }
  const bytes = fs.readFileSync(getSamplePath(bundled));
  return {
    sha256: createHash('sha256').update(bytes).digest('hex'),
    fileName,
    format,
    ...HEADER_READERS[format](bytes),
  };
}

function createEntry(fileName) {
  try {
    const {metadata, params, sample, warnings} = readPreset(
      fs.readFileSync(path.join(PRESET_DIRECTORY, fileName), 'utf8'),
    );
    if (warnings.length > 0) {
      throw new Error(warnings.join(' '));
    }
    return {
      ...metadata,
      id: path.basename(fileName, '.xml'),
      bank: 'factory',
      artwork: getArtworkTraits(params),
      sample: sample && readBundledSample(sample),
    };
  } catch (error) {
    throw new Error(`${fileName}: ${error.detail ?? error.message}`);
  }
}

function createFactoryBank() {
  return fs
    .readdirSync(PRESET_DIRECTORY)
    .filter(name => name.endsWith('.xml'))
    .sort()
    .map(createEntry);
}

if (require.main === module) {
  const json = JSON.stringify(createFactoryBank(), null, 2);
  fs.writeFileSync(INDEX_PATH, `${json}\n`);
}

module.exports = {createFactoryBank};
