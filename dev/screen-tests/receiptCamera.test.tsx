import { claimsFeature } from '@hourwell/mobile/src/features/claims';
import { receiptsFeature } from '@hourwell/mobile/src/features/receipts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { press } from './press';
import { renderApp } from './renderApp';

const photo = (name, edits) => ({ width: 300, height: 400, toJpeg: async () => name, ...edits });

function later() {
  let finish;
  const result = new Promise((resolve) => (finish = resolve));
  return { start: () => result, finish: (value) => act(async () => finish(value)) };
}

/** Opens the camera offline, so that whatever is sent stays in the outbox. */
async function openCamera({ camera, picked, taken = photo('taken') } = {}) {
  function Viewfinder({ ref, onReady, onWaiting, onError }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => taken }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    return <View testID="viewfinder" {...{ onReady, onWaiting, onError }} />;
  }
  const { services, unmount } = await renderApp({
    features: [receiptsFeature, claimsFeature],
    open: ['ReceiptCapture'],
    services: {
      camera: { permission: () => 'granted', Viewfinder, ...camera },
      pickPhotos: async () => picked,
    },
  });
  const { files, storage } = services;
  async function queued() {
    const keys = (await storage.getAllKeys()).join();
    const names = (await files.list('receipts-1/anna')).filter((name) => keys.includes(name.split('.')[1]));
    return (await Promise.all(names.map((name) => files.read(`receipts-1/anna/${name}`)))).sort();
  }
  return { queued, unmount };
}

const shutter = () => screen.getByRole('button', { name: 'Take photo' });

test('the shutter waits while another app has the camera', async () => {
  await openCamera();
  const viewfinder = await screen.findByTestId('viewfinder');
  fireEvent(viewfinder, 'waiting', 'interrupted');
  expect(screen.getByText(/The camera is busy/)).toBeOnTheScreen();
  expect(shutter()).toBeDisabled();

  fireEvent(viewfinder, 'ready', { hasTorch: true });
  expect(shutter()).toBeEnabled();
});

test('a camera that fails and then stops says so, and can be tried again', async () => {
  await openCamera();
  const { onError, onWaiting } = (await screen.findByTestId('viewfinder')).props;
  await act(async () => [onError(), onWaiting('starting')]);
  expect(screen.getByText('The camera is not available')).toBeOnTheScreen();

  await press('Try again');
  expect(shutter()).toBeEnabled();
});

test.each([
  ['denied', 'granted', 0],
  ['denied', 'unasked', 0],
  ['denied', 'denied', 1],
  ['unasked', 'denied', 0],
])(
  'allowing a camera that reads as %s, and as %s after asking, opens the settings %i times',
  async (before, after, times) => {
    let [status, answer] = [before, before];
    const openSettings = jest.fn();
    const requestPermission = async () => (status = answer) === 'granted';
    await openCamera({ camera: { permission: () => status, requestPermission, openSettings } });
    await screen.findByText('Hourwell may not use the camera');
    answer = after;
    await press('Allow the camera');
    expect(openSettings).toHaveBeenCalledTimes(times);
    expect(screen.queryByTestId('viewfinder') !== null).toBe(after === 'granted');
  },
);

test('the camera is off while the gallery is open, and back when it is cancelled', async () => {
  const gallery = later();
  await openCamera({ picked: gallery.start() });
  await press('Gallery');
  expect(screen.queryByTestId('viewfinder')).toBeNull();
  await gallery.finish([]);
  expect(shutter()).toBeEnabled();
});

test('a batch that ends after its screen has closed is kept, and leaves the next photo under review', async () => {
  const slow = later();
  const { queued } = await openCamera({ picked: [async () => photo('first'), slow.start] });
  for (const step of ['Gallery', 'Close', /Scan receipt/, 'Take photo']) await press(step);
  await screen.findByRole('button', { name: 'Use photo' });

  await slow.finish(photo('second'));
  await waitFor(async () => expect(await queued()).toEqual(['first', 'second']));
  expect(screen.getByRole('button', { name: 'Use photo' })).toBeOnTheScreen();

  await press('Close');
  await waitFor(async () => expect(await queued()).toEqual(['first', 'second', 'taken']));
});

test('when Android takes the app’s screen down behind the cropper, the photo goes to the inbox as it was', async () => {
  const cropper = later();
  const { queued, unmount } = await openCamera({ taken: photo('taken', { crop: cropper.start }) });
  for (const step of ['Take photo', 'Crop']) await press(step);
  unmount();
  await cropper.finish(photo('cropped'));
  await waitFor(async () => expect(await queued()).toEqual(['taken']));
});
