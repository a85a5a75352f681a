import type { ReceiptServices } from '@hourwell/mobile/src/services/receipts';
import { DrawnViewfinder } from './DrawnViewfinder';
import { pickFiles } from './pickFiles';
import { useCameraSettings } from './useCameraSettings';

export { ReceiptPanel } from './ReceiptPanel';

function askForCamera() {
  const granted = window.confirm('Allow Hourwell to use the camera?');
  useCameraSettings.setState({ permission: granted ? 'granted' : 'denied' });
  return granted;
}

export const receiptStandIns = (): ReceiptServices => ({
  camera: {
    permission: () => useCameraSettings.getState().permission,
    requestPermission: async () => useCameraSettings.getState().permission !== 'denied' && askForCamera(),
    openSettings() {
      askForCamera();
      // As when the person comes back from the system's settings.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    Viewfinder: DrawnViewfinder,
  },
  pickPhotos: pickFiles,
});
