// Whole seconds, so that segments join exactly at every sample rate.
const SEGMENT_SECONDS = 5;
const POLL_INTERVAL_MS = 50;

/** Returns `playAudition`, which streams a file to the engine's player, one segment ahead. */
export function createAudition({runCommand, postCommand}) {
  let currentId = 0;

  function selectNextPlayback() {
    // The engine outlives a plug-in's view, and with it the last id.
    currentId = Math.max(currentId, runCommand('getStatus').auditionId) + 1;
    runCommand('selectAudition', [currentId]);
    return currentId;
  }

  /** Also resolves when another playback has replaced `playbackId`. */
  async function waitForPosition(playbackId, seconds) {
    while (playbackId === currentId) {
      const {auditionId, auditionSeconds} = runCommand('getStatus');
      if (auditionId === playbackId && auditionSeconds >= seconds) {
        return;
      }
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  async function streamFile(
    playbackId,
    {path, startSeconds = 0, endSeconds = Infinity},
  ) {
    for (
      let start = startSeconds;
      playbackId === currentId;
      start += SEGMENT_SECONDS
    ) {
      const duration = Math.min(SEGMENT_SECONDS, endSeconds - start);
      const end = await postCommand('queueAuditionSegment', [
        playbackId,
        path,
        start,
        duration,
      ]);
      const isLast = end < start + SEGMENT_SECONDS;
      await waitForPosition(playbackId, isLast ? end : start);
      if (isLast) {
        return;
      }
    }
  }

  /** `finished` resolves when the sound has ended, or has been stopped or replaced. */
  return function playAudition(source) {
    const playbackId = selectNextPlayback();
    return {
      finished: streamFile(playbackId, source),
      stop() {
        if (playbackId === currentId) {
          selectNextPlayback();
        }
      },
    };
  };
}
