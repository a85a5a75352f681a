import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { createRef } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import { nativeReceiptServices } from '.';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
// VisionCamera's own components and hooks run, over the native objects below.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ createDeviceFactory: () => new Promise(() => undefined) }) },
  getHostComponent: (name) => name,
  callback: (f) => ({ f }),
}));

const { camera } = nativeReceiptServices();

/** Follows HybridCameraSession and HybridCameraController, in Kotlin and Swift. */
async function openViewfinder(backCamera = { hasTorch: true }) {
  const events = new EventEmitter();
  const on = (name) => (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const phone = { running: false, torch: 'off', state: undefined, errors: [] };
  let cancelTorchSetting;

  const controller = {
    device: backCamera,
    configure: async () => undefined,
    setTorchMode: (mode) =>
      new Promise((_, reject) => {
        if (!backCamera.hasTorch) throw new Error('No flash unit');
        if (!phone.running) throw new Error('Camera is not active');
        cancelTorchSetting?.(new Error('Overtaken'));
        cancelTorchSetting = reject;
        phone.torch = mode;
      }),
  };
  async function run(running) {
    if (running === phone.running) return;
    Object.assign(phone, { running, torch: 'off' });
    cancelTorchSetting?.(new Error('Camera is not active'));
    events.emit(running ? 'started' : 'stopped');
  }
  const captured = { toImageAsync: async () => ({ width: 1944, height: 2592 }), dispose: jest.fn() };
  const output = { capturePhoto: async () => captured };

  Object.assign(VisionCamera, {
    createPhotoOutput: () => output,
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createZoomGestureController: () => ({}),
    // A tablet in landscape, lying flat.
    createOrientationManager: (source) => ({
      currentOrientation: source === 'interface' ? 'left' : undefined,
      startOrientationUpdates: () => undefined,
      stopOrientationUpdates: () => undefined,
    }),
    createCameraSession: async () => ({
      async configure(connections) {
        if (connections.length > 0 && !backCamera) throw new Error('No back camera');
        return connections.map(() => controller);
      },
      start: () => run(true),
      stop: () => run(false),
      addOnStartedListener: on('started'),
      addOnStoppedListener: on('stopped'),
      addOnErrorListener: on('failed'),
      addOnInterruptionStartedListener: on('interrupted'),
      addOnInterruptionEndedListener: on('resumed'),
    }),
  });

  const shutter = createRef();
  const report = (state) => (phone.state = state);
  const fail = (error) => phone.errors.push(error.message);
  const viewfinder = (props) => (
    <camera.Viewfinder
      ref={shutter}
      active
      torch={false}
      onReady={report}
      onWaiting={report}
      onError={fail}
      {...props}
    />
  );
  const { rerender, unmount } = render(viewfinder());
  await act(async () => undefined);
  return {
    phone,
    shutter,
    output,
    captured,
    unmount,
    show: (props) => act(async () => rerender(viewfinder(props))),
    emit: (...event) => act(async () => events.emit(...event)),
  };
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'unasked'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the permission %s counts as %s', (status, permission) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(camera.permission()).toBe(permission);
});

test('the shutter gives an image that is upright to the screen, and frees the camera’s buffer', async () => {
  const { shutter, output, captured } = await openViewfinder();
  expect(await shutter.current.takePhoto()).toMatchObject({ width: 1944, height: 2592 });
  expect(output.outputOrientation).toBe('left');
  expect(captured.dispose).toHaveBeenCalled();
});

test('a device without a back camera fails, and does not wait for ever', async () => {
  const { phone } = await openViewfinder(null);
  expect(phone.errors).toEqual(['No back camera']);
});

test('a camera without a torch works', async () => {
  const { phone, show } = await openViewfinder({ hasTorch: false });
  await show({ torch: true });
  expect(phone).toMatchObject({ state: { hasTorch: false }, torch: 'off', errors: [] });
});

test('quick presses on the torch are no failure of the camera', async () => {
  const { phone, show } = await openViewfinder();
  for (const torch of [true, false, true]) await show({ torch });
  expect(phone).toMatchObject({ torch: 'on', errors: [] });
});

test('the camera stops in the background, comes back with its torch, and stops with its screen', async () => {
  const { phone, show, emit, unmount } = await openViewfinder();
  await show({ torch: true });
  await emit('interrupted', 'video-device-not-available-in-background');
  await show({ torch: true, active: false });
  expect(phone).toMatchObject({ running: false, state: 'starting' });

  await show({ torch: true });
  expect(phone).toEqual({ running: true, state: { hasTorch: true }, torch: 'on', errors: [] });
  unmount();
  expect(phone).toMatchObject({ running: false, torch: 'off' });
});

test.each(['video-device-not-available-with-multiple-foreground-apps', 'unknown'])(
  'the camera is not ready during the interruption %s',
  async (reason) => {
    const { phone, emit } = await openViewfinder();
    await emit('interrupted', reason);
    expect(phone.state).toBe('interrupted');
    await emit('resumed');
    expect(phone.state).toEqual({ hasTorch: true });
  },
);

test('an interruption is forgotten when the camera is stopped', async () => {
  const { phone, show, emit } = await openViewfinder();
  await emit('interrupted', 'video-device-in-use-by-another-client');
  for (const active of [false, true]) await show({ active });
  expect(phone.state).toEqual({ hasTorch: true });
});
