// First, because pairing and push need `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import appConfig from './app.json';
import { buildSettingsSchema } from './native/buildSettings';
import { createPhoneServices } from './native/phoneServices';
import { App } from './src/App';

// Created outside the component: Android also loads this bundle just to receive pushes.
const services = createPhoneServices(buildSettingsSchema.parse(appConfig));

function PhoneApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
