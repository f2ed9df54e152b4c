import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {PROJECT_DIRECTORY} from '../../scripts/lib/paths';

const SOURCE_DIRECTORIES = {
  presets: 'assets',
  samples: 'node_modules/supersonic-scsynth-samples',
};

/** Reads `presets/<file>` or `samples/<file>` from where the builds take it. */
export function readBundledFile(name) {
  return readFileSync(
    join(PROJECT_DIRECTORY, SOURCE_DIRECTORIES[name.split('/')[0]], name),
  );
}
