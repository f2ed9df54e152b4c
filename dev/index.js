import './preparePage';
import {AppRegistry} from 'react-native';
import App from '../src/App';
import {connectComputerKeyboard} from './computerKeyboard';
import {createBrowserAudioEngine} from './engine/browser/createBrowserAudioEngine';
import {loadAudioRuntime} from './engine/browser/loadAudioRuntime';
import {createBrowserServices} from './services';

async function startApp() {
  const browserServices = createBrowserServices();
  const services = {
    ...browserServices,
    instance: {id: 'standalone', isPlugin: false},
    audioEngine: await createBrowserAudioEngine({
      runtime: await loadAudioRuntime(),
      fileSystem: browserServices.fileSystem,
    }),
  };

  connectComputerKeyboard(services.audioEngine);
  // For the browser's console and the end-to-end tests.
  window.services = services;

  AppRegistry.registerComponent('Sirocco', () => App);
  AppRegistry.runApplication('Sirocco', {
    rootTag: document.getElementById('root'),
    initialProps: {services},
  });
}

startApp();
