import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TasksScreen } from './TasksScreen';
import { taskTexts } from './taskTexts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tasks: undefined;
      TaskDetail: { id: string };
    }
  }
}

export const tasksFeature: Feature = {
  texts: [taskTexts],
  screens: [
    defineScreen('Tasks', TasksScreen, taskTexts, 'title'),
    defineScreen('TaskDetail', TaskDetailScreen, taskTexts, 'detailTitle'),
  ],
};
