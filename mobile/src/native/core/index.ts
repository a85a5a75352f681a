import { httpTransport } from '@hourwell/api';
import { instant } from '@hourwell/domain/calendar';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { initializeApp } from 'firebase/app';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import type { AppConfig } from '../../config/AppConfig';
import type { CoreServices } from '../../services/core';
import { openSignInPage } from './openSignInPage';
import { phoneAccounts } from './phoneAccounts';
import { privateFiles } from './privateFiles';

export const hideSplash = () => void BootSplash.hide({ fade: true });

export function nativeCoreServices(config: AppConfig): CoreServices {
  const storage = createAsyncStorage('hourwell');
  const app = initializeApp({ apiKey: config.firebaseApiKey, projectId: config.firebaseProjectId });
  // Left alone, NetInfo probes a Google host. The app's own next request is the only probe needed.
  NetInfo.configure({ reachabilityUrl: config.serverUrl, reachabilityShouldRun: () => false });

  return {
    serverUrl: config.serverUrl,
    transport: httpTransport,
    storage,
    files: privateFiles,
    accounts: phoneAccounts(app, storage),
    openSignInPage,
    onReconnect(listener) {
      let last: string | null = null;
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const connection = isConnected ? type : 'none';
        if (isConnected && last !== null && connection !== last) listener();
        last = connection;
      });
    },
    now: () => instant(Date.now()),
    languages: () => getLocales().map((locale) => locale.languageCode),
    hideSplash,
  };
}
