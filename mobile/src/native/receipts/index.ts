import { Linking } from 'react-native';
import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission, ReceiptServices } from '../../services/receipts';
import { pickPhotos } from './pickPhotos';
import { Viewfinder } from './Viewfinder';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'unasked',
  denied: 'denied',
  restricted: 'denied',
};

export const nativeReceiptServices = (): ReceiptServices => ({
  camera: {
    permission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
    requestPermission: () => VisionCamera.requestCameraPermission(),
    openSettings: () => void Linking.openSettings(),
    Viewfinder,
  },
  pickPhotos,
});
