import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import type { ReceiptServices } from '../../services/receipts';
import { loadPicked } from './loadPicked';
import { nativePhoto } from './nativePhoto';
import { LONGEST_EDGE, pathOf, removeTemporary } from './temporaryFiles';

/** Paths that were handed over and are not loaded yet. A batch goes on after its screen has closed. */
const waiting = new Set<string>();

/** On Android the picker makes a second, whole copy of each original, EXIF and all, and does not say where. */
async function removeStrayCopies() {
  const folder = BlobUtil.fs.dirs.CacheDir;
  const copies = (await BlobUtil.fs.ls(folder))
    .filter((name) => name.startsWith('rn_image_picker_lib_temp_'))
    .map((name) => `${folder}/${name}`);
  await Promise.all(copies.filter((path) => !waiting.has(path)).map(removeTemporary));
}

function loaderOf(path: string, type: string | undefined) {
  waiting.add(path);
  return async () => {
    try {
      return nativePhoto(await loadPicked(path, type));
    } finally {
      waiting.delete(path);
      await removeTemporary(path);
    }
  };
}

/** The system's own picker needs no permission, and hands over copies. */
export const pickPhotos: ReceiptServices['pickPhotos'] = async (limit) => {
  const onAndroid = Platform.OS === 'android';
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    assetRepresentationMode: 'compatible',
    // Android scales one photo at a time, and keeps only its orientation. iOS would start on them all at once.
    ...(onAndroid && { maxWidth: LONGEST_EDGE, maxHeight: LONGEST_EDGE, quality: 0.9 }),
  });
  const loaders = assets.map(({ uri = '', type }) => loaderOf(pathOf(uri), type));
  if (onAndroid) await removeStrayCopies();
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return loaders;
};
