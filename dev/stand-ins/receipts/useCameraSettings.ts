import type { CameraPermission } from '@hourwell/mobile/src/services/receipts';
import { panelSettings } from '../../browser/panel/panelSettings';
import type { SceneName } from './scenes';

export const useCameraSettings = panelSettings<{ permission: CameraPermission; scene: SceneName }>('camera', {
  permission: 'granted',
  scene: 'lunch',
});
