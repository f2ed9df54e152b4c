import {writeToneFile} from '../../fakes/audioCapture';

const DIRECTORY = '/documents/recordings';

export async function addRecording(fileSystem, title) {
  await fileSystem.makeDirectory(DIRECTORY);
  await writeToneFile(fileSystem, `${DIRECTORY}/${title}.wav`);
}

export async function listRecordingFiles(fileSystem) {
  const files = await fileSystem.listDirectory(DIRECTORY);
  return files.map(({name}) => name).sort();
}
