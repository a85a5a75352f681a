import piexif from 'piexifjs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { nativePhoto } from './nativePhoto';
import { pickPhotos } from './pickPhotos';

// Each mock follows the native source that its comment names.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/my cache' } } }));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: {} }));

const onAndroid = () => Platform.OS === 'android';

/** Pixels are a size, the colour of the paper, and the four corners clockwise from the top left. */
const receipt = (width, height, paper = 'white') => ({ width, height, paper, corners: 'ABCD' });
const sideways = (pixels) => ({ ...pixels, width: pixels.height, height: pixels.width });
const reordered = (pixels, order) => ({ ...pixels, corners: order.map((at) => pixels.corners[at]).join('') });
const turned = (pixels, degrees) =>
  degrees ? turned(reordered(sideways(pixels), [3, 0, 1, 2]), degrees - 90) : pixels;
const scaled = (pixels, scale) => ({
  ...pixels,
  width: Math.round(pixels.width * scale),
  height: Math.round(pixels.height * scale),
});
const asJpeg = (pixels) =>
  onAndroid() && pixels.paper === 'transparent' ? { ...pixels, paper: 'black' } : pixels;

/** Where the corners lie in a file with each EXIF orientation. */
const STORED_CORNERS = {
  1: 'ABCD',
  2: 'BADC',
  3: 'CDAB',
  4: 'DCBA',
  5: 'ADCB',
  6: 'BCDA',
  7: 'CBAD',
  8: 'DABC',
};

const disk = new Map();
let written = 0;
function write(prefix, file) {
  const path = `/my cache/${prefix}${++written}`;
  disk.set(path, { format: 'jpeg', orientation: 1, ...file });
  return path;
}
function read(path) {
  if (!disk.get(path)?.shown) throw new Error(`No image at ${path}`);
  return disk.get(path);
}

const BARE_JPEG = '\xff\xd8\xff\xdb\x00\x02\xff\xda\x00\x02\xff\xd9';
Object.assign(BlobUtil.fs, {
  ls: async (folder) => [...disk.keys()].map((path) => path.replace(`${folder}/`, '')),
  unlink: async (path) => void disk.delete(path),
  async readFile(path) {
    const { format, orientation } = read(path);
    if (format !== 'jpeg') return btoa(format);
    const exif = piexif.dump({ '0th': { [piexif.ImageIFD.Orientation]: orientation } });
    return btoa(orientation === 1 ? BARE_JPEG : piexif.insert(exif, BARE_JPEG));
  },
});

/** HybridImage.kt and NativeImage.swift */
const image = (pixels, draw = () => pixels) => ({
  width: pixels.width,
  height: pixels.height,
  draw,
  resizeAsync: async (width, height) => image({ ...draw(), width, height }),
  rotateAsync: async (degrees) => image(turned(draw(), degrees)),
  mirrorHorizontallyAsync: async () => image(reordered(draw(), [1, 0, 3, 2])),
  async renderIntoAsync(other) {
    const { corners, paper } = other.draw();
    return image({ ...draw(), corners, ...(paper !== 'transparent' && { paper }) });
  },
  saveToTemporaryFileAsync: async () => write('nitro_image_', { shown: asJpeg(draw()) }),
  toEncodedImageDataAsync: async (format, quality) =>
    Uint8Array.from(Buffer.from(JSON.stringify({ ...asJpeg(draw()), format, quality }))),
});

/** HybridImageFactory: Android decodes the stored pixels at once, and iOS the upright ones when it needs them. */
Object.assign(Images, {
  async loadFromFileAsync(path) {
    const { shown, orientation } = read(path);
    if (!onAndroid()) return image(shown, () => read(path).shown);
    return image({ ...(orientation > 4 ? sideways(shown) : shown), corners: STORED_CORNERS[orientation] });
  },
  loadFromRawPixelDataAsync: async ({ buffer, width, height }) =>
    image({ width, height, paper: new Uint8Array(buffer).every((byte) => byte === 255) ? 'white' : 'other' }),
});

/** `getResponseMap` in Utils.java */
function androidAsset(file, { maxWidth = Infinity, maxHeight = Infinity, quality = 1 }) {
  const { shown, format = 'jpeg' } = file;
  const scale = shown ? Math.min(1, maxWidth / shown.width, maxHeight / shown.height) : 1;
  const encodedAnew = shown &&
    (scale < 1 || quality < 1) && { shown: scaled(shown, scale), format: format === 'png' ? 'png' : 'jpeg' };
  const path = write('rn_image_picker_lib_temp_', { ...file, ...encodedAnew });
  write('rn_image_picker_lib_temp_', file);
  return { uri: `file://${encodeURI(path)}`, type: `image/${format}` };
}

/** `mapImageToAsset` in ImagePickerManager.mm, which is started for every photo at once */
let decodedAtOnce;
function iosAsset(file, { maxWidth = 0, quality = 1 }) {
  if (maxWidth > 0 || quality < 1) decodedAtOnce += 1;
  return {
    uri: `file://${encodeURI(write('', file))}`,
    type: file.format === 'png' ? 'image/png' : 'image/jpg',
  };
}

function pick(...files) {
  launchImageLibrary.mockImplementationOnce(async (options) => ({
    assets: files.map((file) => (onAndroid() ? androidAsset : iosAsset)(file, options)),
  }));
  return pickPhotos(20);
}
const pickOne = async (file) => (await pick(file))[0]();

const labels = { title: 'Crop', done: 'Done', cancel: 'Cancel' };

/** `croppingResult` in ImageCropPicker.java and `didCropImage` in ImageCropPicker.mm */
function crop(photo, area, { turnIfOffered = false } = {}) {
  ImageCropPicker.openCropper.mockImplementationOnce(async (options) => {
    const { path, width, height, cropperRotateButtonsHidden } = options;
    const turns = turnIfOffered && (onAndroid() || !cropperRotateButtonsHidden);
    const cut = turned({ ...read(decodeURI(new URL(path).pathname)).shown, ...area }, turns ? 90 : 0);
    if (onAndroid())
      return { path: `file://${write('', { shown: width ? { ...cut, width, height } : cut })}` };
    const scale = Math.min((width ?? 200) / cut.width, (height ?? 200) / cut.height);
    return { path: write('', { shown: scaled(cut, scale) }) };
  });
  return photo.crop(labels);
}

const encoded = async (photo, size = photo) => JSON.parse(atob(await photo.toJpeg(size, 85)));

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    disk.clear();
    decodedAtOnce = 0;
  });

  test('a photo is turned clockwise, and encoded at the size and quality asked for', async () => {
    const photo = await nativePhoto(image(receipt(3000, 4000))).rotate();
    const size = { width: 1600, height: 1200 };
    expect(await encoded(photo, size)).toMatchObject({
      ...size,
      corners: 'DABC',
      format: 'jpg',
      quality: 85,
    });
  });

  test.each([
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => ['jpeg', orientation]),
    ['heic', 6],
    ['webp', 8],
  ])('a picked %s with orientation %i is upright, and outlives its file', async (format, orientation) => {
    const photo = await pickOne({ shown: receipt(1200, 1600), format, orientation });
    expect(await encoded(photo)).toMatchObject(receipt(1200, 1600));
  });

  test('a transparent PNG gets white paper, also when it is cropped', async () => {
    const photo = await pickOne({ shown: receipt(600, 900, 'transparent'), format: 'png' });
    expect(await encoded(photo)).toMatchObject(receipt(600, 900));
    expect(await encoded(await crop(photo, { width: 300 }))).toMatchObject(receipt(300, 900));
  });

  test('photos of 50 megapixels come in order, decoded one at a time and scaled to 3200 px', async () => {
    const [first, second] = await pick({ shown: receipt(6120, 8160) }, { shown: receipt(8160, 6120) });
    expect(decodedAtOnce).toBe(0);
    expect([await first(), await second()]).toMatchObject([
      { width: 2400, height: 3200 },
      { width: 3200, height: 2400 },
    ]);
  });

  test('picking leaves no copy behind, not even of a broken file, and touches no other file', async () => {
    const other = write('driver-log', {});
    const [broken, whole] = await pick({ format: 'text' }, { shown: receipt(30, 40) });
    await expect(broken()).rejects.toThrow('No image');
    await whole();
    expect([...disk.keys()]).toEqual([other]);
  });

  test('picking again spares the photos of a batch that is still being loaded', async () => {
    const [earlier] = await pick({ shown: receipt(30, 40) });
    await pickOne({ shown: receipt(50, 60) });
    expect(await encoded(await earlier())).toMatchObject(receipt(30, 40));
  });

  test('cancelling the gallery is no failure, while its errors are', async () => {
    launchImageLibrary
      .mockResolvedValueOnce({ didCancel: true })
      .mockResolvedValueOnce({ errorCode: 'others' });
    expect(await pickPhotos(1)).toEqual([]);
    await expect(pickPhotos(1)).rejects.toThrow('others');
  });

  test('a crop keeps its shape and sharpness, and outlives its files', async () => {
    const cropped = await crop(nativePhoto(image(receipt(1944, 2592))), { width: 900 });
    expect(disk.size).toBe(0);
    expect(await encoded(cropped)).toMatchObject(receipt(900, 2592));
  });

  test('a long receipt cannot be shrunk by turning it in the cropper', async () => {
    const { width, height } = await crop(nativePhoto(image(receipt(2592, 600))), {}, { turnIfOffered: true });
    expect(Math.max(width, height)).toBe(2592);
  });

  test('the cropper can be cancelled, denied its permission or fail, and leaves no file', async () => {
    const endingIn = (code) => {
      ImageCropPicker.openCropper.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
      return nativePhoto(image(receipt(30, 40))).crop(labels);
    };
    expect(await endingIn('E_PICKER_CANCELLED')).toBeNull();
    await expect(endingIn('E_NO_LIBRARY_PERMISSION')).rejects.toMatchObject({
      code: 'receipts/crop-not-allowed',
    });
    await expect(endingIn('E_NO_IMAGE_DATA_FOUND')).rejects.toThrow('E_NO_IMAGE_DATA_FOUND');
    expect(disk.size).toBe(0);
  });
});
