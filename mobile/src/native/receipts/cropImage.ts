import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import type { Image } from 'react-native-nitro-image';
import { type CropLabels, photoRefusal } from '../../services/receipts';
import { loadPixels, pathOf, removeTemporary } from './temporaryFiles';

export async function cropImage(image: Image, labels: CropLabels): Promise<Image | null> {
  const source = await image.saveToTemporaryFileAsync('jpg', 95);
  try {
    const { path } = await ImageCropPicker.openCropper({
      path: `file://${encodeURI(source)}`,
      mediaType: 'photo',
      freeStyleCropEnabled: true,
      // Below 1, Android leaves a second copy behind.
      compressImageQuality: 1,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.done,
      cropperCancelText: labels.cancel,
      // iOS fits the result into this size, 200 px if there is none, and a receipt turned across it would
      // shrink. Android would stretch the result to it.
      ...(Platform.OS === 'ios' && {
        width: image.width,
        height: image.height,
        cropperRotateButtonsHidden: true,
      }),
    });
    return await loadPixels(pathOf(path)).finally(() => removeTemporary(pathOf(path)));
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return null;
    // Up to Android 10, the cropper asks for the storage permission.
    throw code === 'E_NO_LIBRARY_PERMISSION' ? photoRefusal('crop-not-allowed') : error;
  } finally {
    await removeTemporary(source);
  }
}
