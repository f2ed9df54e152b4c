import React, {useState} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from './App';

/** Each root view gets its own services, since plug-in instances share one runtime. */
export function registerApp(createServices) {
  function Root(launchProps) {
    const [services] = useState(() => createServices(launchProps));
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
