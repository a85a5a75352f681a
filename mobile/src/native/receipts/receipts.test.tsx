import { act, render } from '@testing-library/react-native';
import piexif from 'piexifjs';
import { createRef } from 'react';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { Camera, useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { nativeReceiptServices } from '.';
import { nativePhoto } from './nativePhoto';

jest.mock('react-native-blob-util', () => ({
  fs: { unlink: jest.fn(async () => undefined), readFile: jest.fn() },
}));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: {},
}));

const { camera, pickPhotos } = nativeReceiptServices();
const labels = { title: 'Crop', done: 'Done', cancel: 'Cancel' };

const image = (width, height) => ({
  width,
  height,
  resizeAsync: async (...size) => image(...size),
  rotateAsync: async (degrees) => (degrees % 180 ? image(height, width) : image(width, height)),
  saveToTemporaryFileAsync: async () => '/tmp/my app/source.jpg',
  toEncodedImageDataAsync: async (format, quality) => ({
    buffer: Uint8Array.from(Buffer.from(`${format} ${quality} ${width}x${height}`)).buffer,
  }),
});

const BARE_JPEG = '\xff\xd8\xff\xdb\x00\x02\xff\xda\x00\x02\xff\xd9';
const SIDEWAYS_JPEG = piexif.insert(piexif.dump({ '0th': { [piexif.ImageIFD.Orientation]: 6 } }), BARE_JPEG);

beforeEach(() => jest.clearAllMocks());

test('a photo is encoded at the size and quality asked for', async () => {
  expect(atob(await nativePhoto(image(3000, 4000)).toJpeg({ width: 1200, height: 1600 }, 85))).toBe(
    'jpg 85 1200x1600',
  );
});

test.each([
  ['ios', 3000],
  ['android', undefined],
])('on %s the cropper gets the size %s, and leaves no file behind', async (os, width) => {
  jest.replaceProperty(Platform, 'OS', os);
  ImageCropPicker.openCropper.mockResolvedValue({ path: 'file:///tmp/cropped.jpg' });
  Images.loadFromFileAsync.mockResolvedValue(image(900, 3800));

  expect(await nativePhoto(image(3000, 4000)).crop(labels)).toMatchObject({ width: 900, height: 3800 });
  const [options] = ImageCropPicker.openCropper.mock.calls[0];
  expect([options.path, options.width]).toEqual(['file:///tmp/my%20app/source.jpg', width]);
  expect(BlobUtil.fs.unlink.mock.calls.flat()).toEqual(['/tmp/cropped.jpg', '/tmp/my app/source.jpg']);
});

test('cancelling the cropper or the gallery is no failure, while their errors are', async () => {
  ImageCropPicker.openCropper
    .mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' })
    .mockRejectedValueOnce(new Error('Full'));
  expect(await nativePhoto(image(30, 40)).crop(labels)).toBeNull();
  await expect(nativePhoto(image(30, 40)).crop(labels)).rejects.toThrow('Full');

  launchImageLibrary
    .mockResolvedValueOnce({ didCancel: true })
    .mockResolvedValueOnce({ errorCode: 'others' });
  expect(await pickPhotos(1)).toEqual([]);
  await expect(pickPhotos(1)).rejects.toThrow('others');
});

test.each([
  ['android', 'turned', SIDEWAYS_JPEG, 2400],
  ['android', 'left as it is without EXIF', BARE_JPEG, 3200],
  ['ios', 'left to the system', SIDEWAYS_JPEG, 3200],
])('on %s a gallery photo is %s', async (os, _, file, width) => {
  jest.replaceProperty(Platform, 'OS', os);
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/copy.jpg', type: 'image/jpeg' }] });
  Images.loadFromFileAsync.mockResolvedValue(image(3200, 2400));
  BlobUtil.fs.readFile.mockResolvedValue(btoa(file));

  const [load] = await pickPhotos(1);
  expect((await load()).width).toBe(width);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/copy.jpg');
});

test('a camera that the employer has restricted counts as denied', () => {
  VisionCamera.cameraPermissionStatus = 'restricted';
  expect(camera.permission()).toBe('denied');
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, the torch is set to %s once the camera runs', (hasTorch, torchMode) => {
  useCameraDevice.mockReturnValue({ hasTorch });
  const onReady = jest.fn();
  const props = () => Camera.mock.lastCall[0];
  render(<camera.Viewfinder active torch onReady={onReady} />);
  expect(props().torchMode).toBeUndefined();

  act(() => props().onStarted());
  expect(props().torchMode).toBe(torchMode);
  expect(onReady).toHaveBeenCalledWith({ hasTorch });
});

test('the shutter gives the upright image and frees the camera’s buffer', async () => {
  const captured = { toImageAsync: async () => image(1944, 2592), dispose: jest.fn() };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => captured });
  const shutter = createRef();
  render(<camera.Viewfinder ref={shutter} active />);

  expect(await shutter.current.takePhoto()).toMatchObject({ width: 1944, height: 2592 });
  expect(captured.dispose).toHaveBeenCalled();
});
