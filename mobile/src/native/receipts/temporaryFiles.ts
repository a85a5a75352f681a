import BlobUtil from 'react-native-blob-util';
import { Images } from 'react-native-nitro-image';
import { sizeWithin } from '../../services/receipts';

/** Leaves room to crop before the photo is scaled for upload. */
export const LONGEST_EDGE = 3200;

export const pathOf = (uri: string) => decodeURI(uri.replace(/^file:\/\//, ''));

/** The system empties its temporary folder in time, so a failure here harms nothing. */
export const removeTemporary = (path: string) => BlobUtil.fs.unlink(path).catch(() => undefined);

/** An image that outlives its file. iOS goes back to the file for the pixels until they are drawn, as resizing does. */
export async function loadPixels(path: string) {
  const image = await Images.loadFromFileAsync(path);
  const { width, height } = sizeWithin(image, LONGEST_EDGE);
  return image.resizeAsync(width, height);
}
