import './preparePage';
import {AppRegistry} from 'react-native';
import App from '../src/App';
import {createFakeAudioEngine} from '../test/fakes/audioEngine';
import {connectComputerKeyboard} from './computerKeyboard';
import {createBrowserServices} from './services';

const browserServices = createBrowserServices();
const services = {
  ...browserServices,
  instance: {id: 'standalone', isPlugin: false},
  audioEngine: createFakeAudioEngine(browserServices),
};

connectComputerKeyboard(services.audioEngine);
// For the browser's console and the end-to-end tests.
window.services = services;

AppRegistry.registerComponent('Sirocco', () => App);
AppRegistry.runApplication('Sirocco', {
  rootTag: document.getElementById('root'),
  initialProps: {services},
});
