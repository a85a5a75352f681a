import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { punchOutbox } from './punchOutbox';
import { punchTexts } from './punchTexts';
import { PunchTimeScreen } from './PunchTimeScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PunchTime: { refusedId?: string };
    }
  }
}

export const punchFeature: Feature = {
  texts: [punchTexts],
  screens: [defineScreen('PunchTime', PunchTimeScreen, punchTexts, 'time.title')],
  outboxKinds: [punchOutbox],
};
