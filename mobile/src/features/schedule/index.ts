import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { ScheduleScreen } from './ScheduleScreen';
import { scheduleTexts } from './scheduleTexts';

export const scheduleFeature: Feature = {
  texts: [scheduleTexts],
  screens: [defineScreen('Schedule', ScheduleScreen, scheduleTexts, 'title')],
};
