import {readFileSync} from 'node:fs';
import {getBundledPath} from '../../scripts/lib/bundledFiles';

/** Reads `presets/<file>` or `samples/<file>` from where the builds take it. */
export function readBundledFile(name) {
  return readFileSync(getBundledPath(name));
}
