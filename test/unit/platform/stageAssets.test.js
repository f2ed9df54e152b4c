import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {stageAssets} from '../../../scripts/stageAssets';

let directory;

function stagePresets(xmlByFileName) {
  const presetDirectory = fs.mkdtempSync(path.join(directory, 'presets-'));
  for (const [fileName, xml] of Object.entries(xmlByFileName)) {
    fs.writeFileSync(path.join(presetDirectory, fileName), xml);
  }
  stageAssets(path.join(directory, 'output'), presetDirectory);
}

function listStagedFiles(subdirectory) {
  return fs.readdirSync(path.join(directory, 'output', subdirectory)).sort();
}

function createPresetXml(sampleName) {
  return `<preset><params/><sample format="flac" bundled="${sampleName}"/></preset>`;
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sirocco-assets-'));
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

test('fonts are staged under their PostScript names', () => {
  stagePresets({});

  expect(listStagedFiles('fonts')).toEqual([
    'BricolageGrotesque-Bold.ttf',
    'Inter-Medium.ttf',
    'Inter-Regular.ttf',
    'Inter-SemiBold.ttf',
  ]);
});

test('only the samples that a preset names are staged', () => {
  stagePresets({
    'first.xml': createPresetXml('ambi_piano.flac'),
    'second.xml': createPresetXml('ambi_piano.flac'),
    'oscillator.xml': '<preset><params/></preset>',
  });

  expect(listStagedFiles('samples')).toEqual(['ambi_piano.flac']);
});

test('a preset that was removed is not left in the output', () => {
  stagePresets({'removed.xml': createPresetXml('ambi_piano.flac')});
  stagePresets({'current.xml': createPresetXml('ambi_drone.flac')});

  expect(listStagedFiles('presets')).toEqual(['current.xml']);
});

test('a missing sample fails the build and names the preset', () => {
  expect(() =>
    stagePresets({'broken.xml': createPresetXml('missing.flac')}),
  ).toThrow(/broken\.xml: bundled sample "missing\.flac"/);
});
