import { readPhoto } from '@hourwell/backend/features/receipt-reading/readPhoto';
import { money } from '@hourwell/domain/money';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawReceipt } from '../receipts/drawReceipt';
import { inShadow } from '../receipts/inShadow';

const lunch = {
  merchant: 'Bryggan Mölndal',
  date: '2026-03-04',
  items: [
    ['Dagens lunch', 145],
    ['Kaffe', 35],
  ],
};
const lunchFields = {
  merchant: 'Bryggan Mölndal',
  date: '2026-03-04',
  total: money(18000, 'SEK'),
  vat: money(1929, 'SEK'),
  currency: 'SEK',
};

const read = async (photo) => readPhoto(await photo, { today: '2026-03-10', homeCurrency: 'SEK' });

test.each([0, 12, -35, 90, 180, 265])('a receipt turned %i degrees is read whole', async (tilt) => {
  expect(await read(drawReceipt(lunch, { tilt }))).toEqual({
    ocrStatus: 'done',
    fields: lunchFields,
    unsure: [],
    hint: null,
  });
});

test('a receipt half in shadow is read', async () => {
  expect((await read(inShadow(await drawReceipt(lunch)))).fields).toEqual(lunchFields);
});

test('a receipt of ninety items is read', async () => {
  const items = Array.from({ length: 90 }, (_, index) => ['Skruv', 11 + index]);
  const { fields } = await read(drawReceipt({ ...lunch, items }));
  expect(fields).toMatchObject({ date: '2026-03-04', total: money(499500, 'SEK') });
});

test('photos sent together each get their own fields, in their own spelling and currency', async () => {
  const shops = [
    ['Bjørns Kjøkken', 'NO', 'NOK'],
    ['Bäckerei Müller', 'DE', 'EUR'],
    ['Skånska Gården', 'SE', 'SEK'],
    ['The Copper Kettle', 'GB', 'GBP'],
  ];
  const readings = await Promise.all(
    shops.map(([merchant, country]) => read(drawReceipt({ ...lunch, merchant, country }))),
  );
  expect(readings.map(({ fields }) => [fields.merchant, fields.total])).toEqual(
    shops.map(([merchant, , currency]) => [merchant, money(18000, currency)]),
  );
});

test('a torn receipt keeps what is left of it', async () => {
  expect(await read(drawReceipt([{ left: 'Att betala', right: '180,00 SEK' }]))).toMatchObject({
    ocrStatus: 'done',
    fields: { merchant: null, date: null, total: money(18000, 'SEK') },
    hint: null,
  });
});

test.each(['dark', 'blurred'])('a photo that is too %s fails with that hint', async (flaw) => {
  expect(await read(drawReceipt(lunch, { flaw }))).toMatchObject({ ocrStatus: 'failed', hint: flaw });
});

test.each([
  [800, 600],
  [1600, 32],
])('a blank image of %i by %i fails without a hint', async (width, height) => {
  const blank = sharp({ create: { width, height, channels: 3, background: 'white' } });
  expect(await read(blank.jpeg().toBuffer())).toMatchObject({ ocrStatus: 'failed', hint: null });
});
