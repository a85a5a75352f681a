import piexif from 'piexifjs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { type Image, Images } from 'react-native-nitro-image';
import { loadPixels } from './temporaryFiles';

const JPEG_START_IN_BASE64 = '/9j/';

/** By EXIF orientation: the turn that makes a photo upright, and whether it is then still mirrored. */
const DEGREES: Record<number, number> = { 3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270 };
const MIRRORED = [2, 4, 5, 7];

/** The content decides, since the picker turns a HEIC photo into a JPEG and goes on calling it HEIC. */
async function orientationOf(path: string): Promise<number> {
  const content: string = await BlobUtil.fs.readFile(path, 'base64');
  if (!content.startsWith(JPEG_START_IN_BASE64)) return 1;
  return piexif.load(`data:image/jpeg;base64,${content}`)['0th']?.[piexif.ImageIFD.Orientation] ?? 1;
}

async function upright(image: Image, orientation: number) {
  const degrees = DEGREES[orientation];
  const turned = degrees ? await image.rotateAsync(degrees) : image;
  return MIRRORED.includes(orientation) ? turned.mirrorHorizontallyAsync() : turned;
}

/** In a JPEG from Android, whatever was transparent is as black as the print on it. */
async function onWhite(image: Image) {
  const { width, height } = image;
  // Filling a blank image with a colour needs Android 8.
  const { buffer } = Uint8Array.of(255, 255, 255, 255);
  const dot = await Images.loadFromRawPixelDataAsync({ buffer, width: 1, height: 1, pixelFormat: 'RGBA' });
  return (await dot.resizeAsync(width, height)).renderIntoAsync(image, 0, 0, width, height);
}

/** A picked file as the gallery showed it. */
export async function loadPicked(path: string, type: string | undefined) {
  const image = await loadPixels(path);
  if (type === 'image/png') return onWhite(image);
  // iOS heeds a file's EXIF orientation when it loads it. Android's decoder does not.
  return Platform.OS === 'android' ? upright(image, await orientationOf(path)) : image;
}
