import {shallowEqual} from 'react-redux';
import {ENGINE_SETTINGS} from '../../constants/parameters';
import {PLUGIN_VIEW} from '../../constants/theme';
import {isHostAction} from '../hostActions';
import {selectTuningTable} from '../selectors';

function selectEngineSettings({settings}) {
  return Object.fromEntries(
    Object.keys(ENGINE_SETTINGS).map(name => [name, settings[name]]),
  );
}

function listSubscriptions({audioEngine, instance}) {
  const commonSubscriptions = [
    {select: selectEngineSettings, send: audioEngine.setSettings},
    {
      select: state => selectTuningTable(state)?.centsPerNote ?? null,
      send: audioEngine.setTuning,
    },
  ];
  const standaloneSubscriptions = [
    {
      select: ({settings}) => settings.disabledMidiInputIds,
      send: audioEngine.setDisabledMidiInputs,
    },
  ];
  // Only a new scale resizes the window: the host remembers the user's own size.
  const pluginSubscriptions = [
    {
      select: ({settings}) => settings.uiScale,
      send: uiScale =>
        instance.setPreferredViewSize(
          PLUGIN_VIEW.width * uiScale,
          PLUGIN_VIEW.height * uiScale,
        ),
    },
  ];
  return commonSubscriptions.concat(
    instance.isPlugin ? pluginSubscriptions : standaloneSubscriptions,
  );
}

/** Returns a function that sends each changed group of settings. */
export function createSettingsListener(store, services) {
  const subscriptions = listSubscriptions(services);
  const sentValues = [];
  return function handleAction(action) {
    subscriptions.forEach(({select, send}, index) => {
      const value = select(store.getState());
      if (!shallowEqual(value, sentValues[index])) {
        sentValues[index] = value;
        if (!isHostAction(action)) {
          send(value);
        }
      }
    });
  };
}
