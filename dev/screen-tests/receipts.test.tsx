import { NO_RECEIPT_FIELDS, receiptRefusal } from '@hourwell/domain/receipts';
import { claimsFeature } from '@hourwell/mobile/src/features/claims';
import { receiptsFeature } from '@hourwell/mobile/src/features/receipts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { press } from './press';
import { NOW, renderApp } from './renderApp';

const sek = (minor) => ({ minor, currency: 'SEK' });
const lunch = {
  merchant: 'Café Linné',
  date: '2026-03-01',
  total: sek(14500),
  vat: sek(1554),
  currency: 'SEK',
};

/** Its JPEG is the size that was asked for. */
const photo = (width, height) => ({
  width,
  height,
  toJpeg: async (size) => `${size.width}x${size.height}`,
  rotate: async () => photo(height, width),
  crop: async () => photo(width / 3, height),
});

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => photo(3000, 4000) }));
  useEffect(() => onReady({ hasTorch: true }), [onReady]);
  return null;
}

/** A server whose readings end with whatever `read` gives. */
function serverReading(read) {
  const receipts = new Map();
  const store = (receipt) => receipts.set(receipt.id, receipt).get(receipt.id);
  const pending = {
    ocrStatus: 'pending',
    fields: NO_RECEIPT_FIELDS,
    unsure: [],
    hint: null,
    duplicateOf: null,
  };
  return {
    'receipts/upload': ({ id, takenAt }) => store({ ...pending, id, takenAt }),
    'receipts/get': ({ id }) => receipts.get(id),
    'receipts/read': async ({ id }) => store({ ...receipts.get(id), ocrStatus: 'done', ...(await read()) }),
    'receipts/inbox': () => ({ items: [...receipts.values()], next: null }),
  };
}

const openCamera = ({ permission = 'granted', services, ...scene } = {}) =>
  renderApp({
    features: [receiptsFeature, claimsFeature],
    open: ['ReceiptCapture', { claimId: 'claim' }],
    services: { camera: { permission: () => permission, Viewfinder }, ...services },
    ...scene,
  });

const field = (label) => screen.getByLabelText(label);
const inputs = (calls, path) => calls.filter((call) => call.path === path).map(({ input }) => input);
const keptFiles = ({ files }) => files.list('receipts-1/anna');

test('the form opens before the reading ends, and keeps what was typed meanwhile', async () => {
  let finish;
  const reading = new Promise((resolve) => (finish = resolve));
  const { calls } = await openCamera({
    answers: {
      ...serverReading(() => reading),
      'claims/expense-hints': () => ({ category: 'meals', duplicate: null }),
      'claims/save-expense': ({ id }) => ({ id }),
    },
  });
  await press('Take photo');
  await press('Use photo');
  expect(await screen.findByText(/Reading the receipt/)).toBeOnTheScreen();
  fireEvent.changeText(field('Merchant'), 'Lunch with Bo');

  await act(async () => finish({ fields: lunch, unsure: ['total'] }));
  await waitFor(() => expect(field('Amount')).toHaveDisplayValue('145.00'));
  expect(field('Merchant')).toHaveDisplayValue('Lunch with Bo');
  expect(screen.getByText('Check against the receipt')).toBeOnTheScreen();

  await screen.findByText(/What you chose for this merchant/);
  await press('Save expense');
  expect(inputs(calls, 'claims/save-expense')).toMatchObject([
    {
      claimId: 'claim',
      entry: { merchant: 'Lunch with Bo', amount: sek(14500), vat: sek(1554), category: 'meals' },
    },
  ]);
});

test('a reading that is still pending is asked for again', async () => {
  const results = [{ ocrStatus: 'pending' }, { ocrStatus: 'pending' }];
  await openCamera({ answers: serverReading(() => results.shift() ?? { fields: lunch }) });
  await press('Take photo');
  await press('Use photo');
  expect(await screen.findByDisplayValue('Café Linné', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('a failed reading leaves a blank form, with a hint and any repeat pointed out', async () => {
  const duplicateOf = { reason: 'same-image', receiptId: 'earlier', takenAt: NOW };
  await openCamera({ answers: serverReading(() => ({ ocrStatus: 'failed', hint: 'dark', duplicateOf })) });
  await press('Take photo');
  await press('Use photo');
  expect(await screen.findByText(/The photo is dark/)).toBeOnTheScreen();
  expect(screen.getByText(/The same photo was scanned/)).toBeOnTheScreen();
  expect(field('Amount')).toHaveDisplayValue('');
});

test('only the last version of a photo is sent, at 1600 px at most, and its file then goes', async () => {
  const { calls, services } = await openCamera({ answers: serverReading(() => ({ fields: lunch })) });
  for (const step of ['Take photo', 'Retake', 'Take photo', 'Crop', 'Rotate', 'Use photo']) await press(step);
  await screen.findByDisplayValue('Café Linné');
  expect(inputs(calls, 'receipts/upload')).toMatchObject([{ image: '1600x400', takenAt: NOW }]);
  expect(await keptFiles(services)).toEqual([]);
});

test('a photo that was under review when the app was killed is sent at the next launch', async () => {
  const killed = await openCamera();
  await press('Take photo');
  await screen.findByRole('button', { name: 'Use photo' });

  const answers = serverReading(() => ({ fields: lunch }));
  const { calls } = await openCamera({
    open: ['ReceiptInbox'],
    answers,
    services: { files: killed.services.files },
  });
  expect(await screen.findByText('Café Linné')).toBeOnTheScreen();
  expect(inputs(calls, 'receipts/upload')).toMatchObject([{ image: '1200x1600' }]);
});

test('several in a row wait in the inbox while offline', async () => {
  await openCamera();
  for (const step of ['Take photo', 'Add another', 'Take photo', 'Use photo']) await press(step);
  await waitFor(() => expect(screen.getAllByText(/Saved on this phone/)).toHaveLength(2));
});

test('a full disk says so, and the photo is not shown as taken', async () => {
  const { disk } = await openCamera();
  await screen.findByRole('button', { name: 'Take photo' });
  disk.full = true;
  await press('Take photo');
  await screen.findByText(/could not be saved on the phone/);
  expect(screen.queryByRole('button', { name: 'Use photo' })).toBeNull();
});

test('with the camera denied the gallery works, where one bad file does not stop the others', async () => {
  const picked = [
    async () => photo(20, 20),
    () => Promise.reject(new Error('Not an image')),
    async () => photo(800, 900),
  ];
  const server = serverReading(() => ({ fields: lunch }));
  const upload = (input) => {
    if (input.image === '20x20') throw receiptRefusal('too-few-pixels', { pixels: 32 });
    return server['receipts/upload'](input);
  };
  await openCamera({
    permission: 'denied',
    services: { pickPhotos: async () => picked },
    answers: { ...server, 'receipts/upload': upload },
  });
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Enter by hand' })).toBeEnabled();

  await press('Gallery');
  await screen.findByText(/could not be used/);
  await waitFor(() => {
    expect(screen.getByText(/less than 32 pixels/)).toBeOnTheScreen();
    expect(screen.getByText('Café Linné')).toBeOnTheScreen();
  });
});
