import {LIMITS} from '../../../constants/limits';
import {EnvelopeEditor} from './EnvelopeEditor';
import {EnvelopeGraph} from './EnvelopeGraph';
import {LfoEditor} from './LfoEditor';
import {LfoGraph} from './LfoGraph';
import {SampleHoldEditor} from './SampleHoldEditor';
import {SampleHoldThumbnail} from './SampleHoldGraph';

function listModulators(prefix, count, components) {
  return Array.from({length: count}, (_, index) => ({
    source: `${prefix}${index + 1}`,
    index,
    ...components,
  }));
}

/** Each entry's `source` is its name in the matrix. */
export const MODULATORS = [
  ...listModulators('env', LIMITS.envelopeCount, {
    Editor: EnvelopeEditor,
    Graph: EnvelopeGraph,
  }),
  ...listModulators('lfo', LIMITS.lfoCount, {
    Editor: LfoEditor,
    Graph: LfoGraph,
  }),
  {source: 'sh', Editor: SampleHoldEditor, Graph: SampleHoldThumbnail},
];
