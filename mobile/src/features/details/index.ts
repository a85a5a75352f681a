import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { MyDetailsScreen } from './MyDetailsScreen';
import { detailTexts } from './texts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyDetails: undefined;
    }
  }
}

export const detailsFeature: Feature = {
  texts: [detailTexts],
  screens: [defineScreen('MyDetails', MyDetailsScreen, detailTexts, 'title')],
};
