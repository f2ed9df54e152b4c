// A session is an open project: its tempo and its plug-in instances.
import {Buffer} from 'buffer';
import {PLUGIN_VIEW} from '../../src/constants/theme';
import {createId} from '../../src/utils/createId';
import {createBrowserAudioEngine} from '../engine/browser/createBrowserAudioEngine';

const NEW_PROJECT = {
  tempoBpm: 120,
  tracks: [{name: 'Sirocco 1'}, {name: 'Sirocco 2'}],
};

const getProjectPath = fileSystem =>
  `${fileSystem.documentDirectory}/host-project.json`;

async function createInstance({runtime, services}, track) {
  const {name, state, viewSize = {...PLUGIN_VIEW}} = track;
  const {fileSystem} = services;
  const audioEngine = await createBrowserAudioEngine({
    runtime,
    fileSystem,
    isPlugin: true,
  });
  if (state) {
    await audioEngine.restoreState(Buffer.from(state, 'base64'));
  }
  return {id: createId(), name, audioEngine, viewSize};
}

/** `environment` is `{runtime, services}`. */
export async function createSession(environment, project = NEW_PROJECT) {
  const instances = await Promise.all(
    project.tracks.map(track => createInstance(environment, track)),
  );
  return {id: createId(), tempoBpm: project.tempoBpm, instances};
}

export function closeSession({instances}) {
  instances.forEach(({audioEngine}) => audioEngine.close());
}

/** Stores each instance's state blob and window size, as a host does. */
export async function saveSession({services}, {tempoBpm, instances}) {
  const tracks = await Promise.all(
    instances.map(async ({name, audioEngine, viewSize}) => ({
      name,
      viewSize,
      state: Buffer.from(await audioEngine.saveState()).toString('base64'),
    })),
  );
  const {fileSystem} = services;
  const text = JSON.stringify({tempoBpm, tracks});
  await fileSystem.writeText(getProjectPath(fileSystem), text);
}

/** Resolves with a session of new engines, restored before any view opens. */
export async function reopenSession(environment) {
  const {fileSystem} = environment.services;
  const path = getProjectPath(fileSystem);
  if (!(await fileSystem.exists(path))) {
    throw new Error('No project has been saved yet');
  }
  const project = JSON.parse(await fileSystem.readText(path));
  return createSession(environment, project);
}
