// First, since ids and keys need `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import settings from './config.json';
import { readAppConfig } from './src/config/AppConfig';
import { NotConfigured } from './src/config/NotConfigured';
import { hideSplash } from './src/native/core';
import { nativeCrashServices } from './src/native/crashes';
import { phoneServices } from './src/native/phoneServices';

const { config, problems } = readAppConfig(settings);

// Built here and not in a component, since the system also starts the app without a screen to deliver an event.
const root = config
  ? createElement(App, { services: { ...nativeCrashServices(), ...phoneServices(config) } })
  : createElement(NotConfigured, { problems, onShown: hideSplash });

AppRegistry.registerComponent(name, () => () => root);
