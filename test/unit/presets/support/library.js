import {selectUserPresets} from '../../../../src/stores/presetSelectors';
import {selectPatch} from '../../../../src/stores/selectors';
import {paramChanged} from '../../../../src/stores/slices/patch';
import {pickPresetFiles} from '../../../../src/stores/thunks/presets/importing';
import {savePresetAs} from '../../../../src/stores/thunks/presets/saving';
import {pickSample} from '../../../../src/stores/thunks/sample';
import {createFakeServices} from '../../../fakes/services';
import {startStore} from '../../support/startStore';
import {createSampleBytes} from './documents';

/** Wraps a started store with the steps that the preset tests share. */
export function createLibraryDriver({store}) {
  const {dispatch, getState} = store;
  const services = dispatch((_dispatch, _getState, extra) => extra);
  const getPresets = () => selectUserPresets(getState());
  const findPreset = name => getPresets().find(preset => preset.name === name);
  return {
    ...services,
    dispatch,
    getState,
    findPreset,
    getNames: () =>
      getPresets()
        .map(({name}) => name)
        .sort(),
    getPatch: () => selectPatch(getState()),
    getNotice: () => getState().notice,
    getDialog: () => getState().presets.dialog,
    listFileNames: async () =>
      (await services.fileSystem.listDirectory('/documents/presets')).map(
        ({name}) => name,
      ),
    setGrainRate: value => dispatch(paramChanged({path: 'grainRate', value})),
    loadSample(seed) {
      services.filePicker.queueFiles({'take.wav': createSampleBytes(seed)});
      return dispatch(pickSample());
    },
    async saveAs(name, tags = []) {
      await dispatch(savePresetAs({name, author: '', tags}));
      return findPreset(name);
    },
    importFiles(contentsByName) {
      services.filePicker.queueFiles(contentsByName);
      return dispatch(pickPresetFiles());
    },
  };
}

/** `options` are createFakeServices's. */
export async function startLibrary(options) {
  return createLibraryDriver(await startStore(createFakeServices(options)));
}

/** Starts another instance on the same files and stored values. */
export const restartLibrary = ({fileSystem, keyValueStorage}) =>
  startLibrary({fileSystem, keyValueStorage});

export const startPlugin = ({fileSystem}) =>
  startLibrary({fileSystem, isPlugin: true});

export const createXml = (name, grainRate = 42) =>
  `<preset name="${name}"><params grainRate="${grainRate}"/></preset>`;
