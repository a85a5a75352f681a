import { instant } from '@hourwell/domain/calendar';
import type { CoreServices } from '@hourwell/mobile/src/services/core';
import { firebaseAccounts } from '@hourwell/mobile/src/services/firebaseAccounts';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { conditionedTransport, onReconnect } from './network';
import { openSignInPage } from './openSignInPage';
import { privateFiles } from './privateFiles';

export { CorePanel } from './CorePanel';

export function coreStandIns(): CoreServices {
  const { VITE_SERVER_URL, VITE_AUTH_URL, VITE_PROJECT_ID } = import.meta.env;
  const auth = initializeAuth(initializeApp({ apiKey: 'demo', projectId: VITE_PROJECT_ID }), {
    persistence: browserLocalPersistence,
  });
  connectAuthEmulator(auth, VITE_AUTH_URL, { disableWarnings: true });
  return {
    serverUrl: VITE_SERVER_URL,
    transport: conditionedTransport,
    storage: createAsyncStorage('hourwell'),
    files: privateFiles,
    accounts: firebaseAccounts(auth),
    openSignInPage,
    onReconnect,
    now: () => instant(Date.now()),
    languages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
    hideSplash: () => undefined,
  };
}
