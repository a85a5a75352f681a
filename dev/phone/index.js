// The app with the phone's real libraries, against the emulators of a running `npm run dev`.
import 'react-native-get-random-values';
import { App } from '@hourwell/mobile/App';
import { name } from '@hourwell/mobile/app.json';
import { openSignInPage } from '@hourwell/mobile/src/native/core/openSignInPage';
import { phoneServices } from '@hourwell/mobile/src/native/phoneServices';
import { googleMapsApiKey } from '@hourwell/mobile/config.json';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { authUrl, serverUrl } from '../../.dev/stack.json';
import { crashStandIns } from '../stand-ins/crashes';

const services = {
  ...phoneServices({
    serverUrl,
    firebaseApiKey: 'demo',
    firebaseProjectId: 'demo-hourwell',
    googleMapsApiKey,
  }),
  ...crashStandIns(),
  openSignInPage: (request) => openSignInPage(request, { allowHttp: true }),
};
connectAuthEmulator(getAuth(), authUrl, { disableWarnings: true });

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
