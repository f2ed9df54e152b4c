import {TurboModuleRegistry} from 'react-native';
import {createAudioEngine} from '../audioEngine';
import {clipboard} from './clipboard';
import {createFilePicker} from './filePicker';
import {createFileSystem} from './fileSystem';
import {haptics} from './haptics';
import {keyValueStorage} from './keyValueStorage';
import {systemDecoder} from './systemDecoder';

/** The services that are the same in the app and in the plug-in. */
export function createCommonServices({instanceId, documentDirectory}) {
  const nativeModule = TurboModuleRegistry.getEnforcing('AudioEngine');
  const fileSystem = createFileSystem(documentDirectory);
  return {
    audioEngine: createAudioEngine(nativeModule.connect(instanceId)),
    fileSystem,
    filePicker: createFilePicker(fileSystem),
    clipboard,
    haptics,
    keyValueStorage,
    systemDecoder,
  };
}
