import {hasRelease} from '../../../utils/envelopeEdits';

/** Tells the user what `envelope` does when its key is released. */
export function formatReleaseRule(envelope) {
  if (envelope.loopStart === null) {
    return 'Runs once, even if you let go';
  }
  return hasRelease(envelope)
    ? `Goes to step ${envelope.loopEnd + 2} when you let go`
    : 'No release: stops when you let go';
}
