import {createSerialQueue} from '../../../src/utils/createSerialQueue';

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
  const enqueue = createSerialQueue();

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

  async function openStream() {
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

  function closeStream() {
    disconnect();
    return runInWorklet('closeInput');
  }

  // In order, so that a stream which opens late is still closed.
  return {
    openInput: () => enqueue(openStream),
    closeInput: () => enqueue(closeStream),
  };
}
