import piexif from 'piexifjs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { ReceiptServices } from '../../services/receipts';
import { nativePhoto, pathOf, removeTemporary } from './nativePhoto';

/** Leaves room to crop before the photo is scaled for upload. */
const LONGEST_EDGE = 3200;

const DEGREES_BY_ORIENTATION: Record<number, number> = { 6: 90, 3: 180, 8: 270 };

/** iOS heeds a file's EXIF orientation when it loads it. Android's decoder does not. */
async function degreesToUpright(path: string, type: Asset['type']) {
  if (Platform.OS !== 'android' || type !== 'image/jpeg') return 0;
  const exif = piexif.load(`data:image/jpeg;base64,${await BlobUtil.fs.readFile(path, 'base64')}`);
  return DEGREES_BY_ORIENTATION[exif['0th']?.[piexif.ImageIFD.Orientation]] ?? 0;
}

async function load({ uri = '', type }: Asset) {
  const path = pathOf(uri);
  try {
    const [image, degrees] = await Promise.all([
      Images.loadFromFileAsync(path),
      degreesToUpright(path, type),
    ]);
    return nativePhoto(degrees ? await image.rotateAsync(degrees) : image);
  } finally {
    await removeTemporary(path);
  }
}

/** The system's own picker needs no permission, and hands over copies. */
export const pickPhotos: ReceiptServices['pickPhotos'] = async (limit) => {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    maxWidth: LONGEST_EDGE,
    maxHeight: LONGEST_EDGE,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets.map((asset) => () => load(asset));
};
