import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { AbsenceDetailScreen } from './AbsenceDetailScreen';
import { AbsenceFacts } from './AbsenceFacts';
import { AbsencesScreen } from './AbsencesScreen';
import { absenceTexts } from './absenceTexts';
import { NewAbsenceScreen } from './NewAbsenceScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Absences: undefined;
      AbsenceDetail: { id: string };
      NewAbsence: undefined;
    }
  }
}

export const absenceFeature: Feature = {
  texts: [absenceTexts],
  screens: [
    defineScreen('Absences', AbsencesScreen, absenceTexts, 'title'),
    defineScreen('AbsenceDetail', AbsenceDetailScreen, absenceTexts, 'detailTitle'),
    defineScreen('NewAbsence', NewAbsenceScreen, absenceTexts, 'new'),
  ],
  taskViews: { approve_absence: AbsenceFacts },
};
