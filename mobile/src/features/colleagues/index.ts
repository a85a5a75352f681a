import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { ColleaguesScreen } from './ColleaguesScreen';
import { colleagueTexts } from './texts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Colleagues: undefined;
    }
  }
}

export const colleaguesFeature: Feature = {
  texts: [colleagueTexts],
  screens: [defineScreen('Colleagues', ColleaguesScreen, colleagueTexts, 'title')],
};
