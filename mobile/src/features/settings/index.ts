import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { SettingsScreen } from './SettingsScreen';
import { settingsTexts } from './texts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
    }
  }
}

export const settingsFeature: Feature = {
  texts: [settingsTexts],
  screens: [defineScreen('Settings', SettingsScreen, settingsTexts, 'title')],
};
