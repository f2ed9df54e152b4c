// Bundled and evaluated by JsHost.cpp, so that the tests call the app's own wrapper.
import {createAudioEngine} from '../../../src/services/audioEngine';
import {createDefaultPatch} from '../../../src/utils/defaultPatch';

Object.assign(globalThis, {
  createDefaultPatch,
  connect: instanceId =>
    createAudioEngine(
      globalThis.nativeModuleProxy.AudioEngine.connect(instanceId),
    ),
  waitForEvent: (audioEngine, type) =>
    new Promise(resolve =>
      audioEngine.addListener(event => event.type === type && resolve(event)),
    ),
});
