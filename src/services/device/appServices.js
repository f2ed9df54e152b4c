import {appState} from './appState';
import {createCommonServices} from './commonServices';
import {microphonePermission} from './microphonePermission';
import {share} from './share';

/** `launchProps` are the root view's initial properties, set by the platform shell. */
export function createAppServices(launchProps) {
  return {
    ...createCommonServices(launchProps),
    instance: {id: launchProps.instanceId, isPlugin: false},
    appState,
    microphonePermission,
    share,
  };
}
