const RAW_AUDIO = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

/**
 * Stands for a phone's input device: feeds the browser's microphone to the
 * worklet's `node`, whose instrument holds the rules.
 */
export function createBrowserInput({node, runInWorklet}) {
  let source = null;
  let lastChange = Promise.resolve();

  function disconnect() {
    source?.mediaStream.getTracks().forEach(track => track.stop());
    source?.disconnect();
    source = null;
  }

  // Without a device of its own, the instrument answers `openInput` as unavailable.
  function reportUnavailable() {
    disconnect();
    return runInWorklet('openInput');
  }

  async function open() {
    if (source) {
      return;
    }
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: RAW_AUDIO,
      });
      stream.getAudioTracks()[0].onended = reportUnavailable;
      source = node.context.createMediaStreamSource(stream);
      source.connect(node);
      await runInWorklet('beginInput', [node.context.sampleRate]);
    } catch {
      await reportUnavailable();
    }
  }

  function close() {
    disconnect();
    return runInWorklet('closeInput');
  }

  // In order, so that a stream which opens late is still closed.
  const enqueue = change => () => (lastChange = lastChange.then(change));
  return {openInput: enqueue(open), closeInput: enqueue(close)};
}
