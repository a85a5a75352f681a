import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImageCropPicker from 'react-native-image-crop-picker';
import { type Image, Images } from 'react-native-nitro-image';
import type { CropLabels, Photo } from '../../services/receipts';

export const pathOf = (uri: string) => decodeURI(uri.replace(/^file:\/\//, ''));

/** The system empties its temporary folder in time, so a failure here harms nothing. */
export const removeTemporary = (path: string) => BlobUtil.fs.unlink(path).catch(() => undefined);

async function crop(image: Image, labels: CropLabels): Promise<Photo | null> {
  const source = await image.saveToTemporaryFileAsync('jpg', 95);
  try {
    const { path } = await ImageCropPicker.openCropper({
      path: `file://${encodeURI(source)}`,
      mediaType: 'photo',
      freeStyleCropEnabled: true,
      compressImageQuality: 1,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.done,
      cropperCancelText: labels.cancel,
      // Without a size, iOS shrinks the result to 200 px. With one, Android stretches it to that shape.
      ...(Platform.OS === 'ios' && { width: image.width, height: image.height }),
    });
    return nativePhoto(
      await Images.loadFromFileAsync(pathOf(path)).finally(() => removeTemporary(pathOf(path))),
    );
  } catch (error) {
    if ((error as { code?: string }).code === 'E_PICKER_CANCELLED') return null;
    throw error;
  } finally {
    await removeTemporary(source);
  }
}

export const nativePhoto = (image: Image): Photo => ({
  width: image.width,
  height: image.height,
  async toJpeg({ width, height }, quality) {
    // Also at an unchanged size: on iOS, resizing is what turns an orientation flag into upright pixels.
    const resized = await image.resizeAsync(width, height);
    const { buffer } = await resized.toEncodedImageDataAsync('jpg', quality);
    return fromByteArray(new Uint8Array(buffer));
  },
  rotate: async () => nativePhoto(await image.rotateAsync(90)),
  crop: (labels) => crop(image, labels),
});
