const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const LAUNCH_ARGUMENTS = [
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH',
    );
  }
  return executablePath;
}

/** The microphone loops the WAV file at `microphonePath`, and grants itself when asked. */
function launchChromium({microphonePath} = {}) {
  const microphoneArguments = microphonePath
    ? [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphonePath}`,
      ]
    : [];
  return chromium.launch({
    executablePath: findChromium(),
    args: [...LAUNCH_ARGUMENTS, ...microphoneArguments],
  });
}

module.exports = {launchChromium};
