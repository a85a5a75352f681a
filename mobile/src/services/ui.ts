import type { UiDevice } from '../ui';

export interface UiServices {
  ui: UiDevice;
}
