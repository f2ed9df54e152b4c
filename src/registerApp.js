import React, {useState} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from './App';
import {installUncaughtErrorHandler} from './services/uncaughtErrors';

/** Each root view gets its own services, since plug-in instances share one runtime. */
export function registerApp(createServices) {
  function Root(launchProps) {
    const [services] = useState(() => createServices(launchProps));
    return <App services={services} />;
  }

  installUncaughtErrorHandler(global.ErrorUtils);
  AppRegistry.registerComponent(appName, () => Root);
}
