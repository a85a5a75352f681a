import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';
import type { Photo } from '../../services/receipts';
import { cropImage } from './cropImage';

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
  async crop(labels) {
    const cropped = await cropImage(image, labels);
    return cropped && nativePhoto(cropped);
  },
});
