import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { DayScreen } from './day/DayScreen';
import { editOutbox } from './editOutbox';
import { ApproverView } from './review/ApproverView';
import { ReviewScreen } from './review/ReviewScreen';
import { reviewTexts } from './review/reviewTexts';
import { RowScreen } from './row/RowScreen';
import { rowTexts } from './row/rowTexts';
import { TimeReportScreen } from './TimeReportScreen';
import { timeReportTexts } from './timeReportTexts';

export const timeReportFeature: Feature = {
  texts: [timeReportTexts, rowTexts, reviewTexts],
  screens: [
    defineScreen('TimeReport', TimeReportScreen, timeReportTexts, 'title'),
    defineScreen('TimeReportDay', DayScreen, timeReportTexts, 'title'),
    defineScreen('TimeReportRow', RowScreen, rowTexts, 'title'),
    defineScreen('TimeReportReview', ReviewScreen, reviewTexts, 'title'),
  ],
  outboxKinds: [editOutbox],
  taskViews: { approve_time: ApproverView },
};
