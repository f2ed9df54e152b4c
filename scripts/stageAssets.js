/**
 * Copies the fonts, factory presets and factory samples into a directory.
 * Xcode, Gradle and the dev server call it, so all three ship the same files.
 *
 * Usage: node scripts/stageAssets.js <outputDirectory>
 */
const fs = require('node:fs');
const path = require('node:path');
const {getSamplePath, PRESET_DIRECTORY} = require('./lib/bundledFiles');
const {PROJECT_DIRECTORY} = require('./lib/paths');

const FONT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@expo-google-fonts',
);

// iOS finds a font by its PostScript name and Android by its file name, so the two are equal.
const FONT_SOURCES = {
  'BricolageGrotesque-Bold.ttf':
    'bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
  'Inter-Medium.ttf': 'inter/500Medium/Inter_500Medium.ttf',
  'Inter-Regular.ttf': 'inter/400Regular/Inter_400Regular.ttf',
  'Inter-SemiBold.ttf': 'inter/600SemiBold/Inter_600SemiBold.ttf',
};

const BUNDLED_SAMPLE_PATTERN = /<sample\s[^>]*?\bbundled="([^"]+)"/;

function findBundledSampleName(presetPath) {
  const xml = fs.readFileSync(presetPath, 'utf8');
  const sampleName = BUNDLED_SAMPLE_PATTERN.exec(xml)?.[1];
  if (sampleName && !fs.existsSync(getSamplePath(sampleName))) {
    throw new Error(
      `${presetPath}: bundled sample "${sampleName}" is not at ${getSamplePath(sampleName)}`,
    );
  }
  return sampleName;
}

/** Replaces `directory`, so that no file of an earlier build is shipped. */
function stageDirectory(directory, fileNames, getSourcePath) {
  fs.rmSync(directory, {recursive: true, force: true});
  fs.mkdirSync(directory, {recursive: true});
  for (const fileName of fileNames) {
    fs.copyFileSync(getSourcePath(fileName), path.join(directory, fileName));
  }
}

/** Writes fonts/, presets/ and samples/, and leaves the rest of `outputDirectory` alone. */
function stageAssets(outputDirectory, presetDirectory = PRESET_DIRECTORY) {
  const getPresetPath = name => path.join(presetDirectory, name);
  const presetNames = fs
    .readdirSync(presetDirectory)
    .filter(name => name.endsWith('.xml'));
  const sampleNames = new Set(
    presetNames.map(getPresetPath).map(findBundledSampleName).filter(Boolean),
  );

  stageDirectory(
    path.join(outputDirectory, 'fonts'),
    Object.keys(FONT_SOURCES),
    name => path.join(FONT_DIRECTORY, FONT_SOURCES[name]),
  );
  stageDirectory(
    path.join(outputDirectory, 'presets'),
    presetNames,
    getPresetPath,
  );
  stageDirectory(
    path.join(outputDirectory, 'samples'),
    sampleNames,
    getSamplePath,
  );
}

if (require.main === module) {
  const [outputDirectory] = process.argv.slice(2);
  if (!outputDirectory) {
    console.error('Usage: node scripts/stageAssets.js <outputDirectory>');
    process.exit(1);
  }
  stageAssets(outputDirectory);
}

module.exports = {stageAssets, FONT_FILE_NAMES: Object.keys(FONT_SOURCES)};
