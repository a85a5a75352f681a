import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { HomeScreen } from './HomeScreen';
import { homeTexts } from './homeTexts';
import { MoreScreen } from './MoreScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
      More: undefined;
    }
  }
}

export const homeFeature: Feature = {
  texts: [homeTexts],
  screens: [
    defineScreen('Home', HomeScreen, homeTexts, 'tabs.Home'),
    defineScreen('More', MoreScreen, homeTexts, 'more'),
  ],
};
