import { randomUUID } from 'node:crypto';
import {
  deleteReceipt,
  getReceipt,
  getReceiptImage,
  listReceiptInbox,
  readReceipt,
  uploadReceipt,
} from '@hourwell/api/receipts';
import { imagePathOf } from '@hourwell/backend/features/receipts/receiptAccess';
import {
  findReceipt,
  putReadingAllowance,
  putReceipt,
} from '@hourwell/backend/features/receipts/receiptRepository';
import { addMinutes } from '@hourwell/domain/calendar';
import { NO_RECEIPT_FIELDS, receiptLimits } from '@hourwell/domain/receipts';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawReceipt } from '../receipts/drawReceipt';
import { uploadDrawnReceipt } from '../receipts/uploadDrawnReceipt';
import { claimant, claimTestSettings, kronor } from '../testing/claimant';
import { createOrganisation } from '../testing/createOrganisation';

const paper = (width = 200, height = 300) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const blank = (width, height) => paper(width, height).jpeg().toBuffer();
const lunch = () => drawReceipt({ merchant: 'Bistro Linden', date: '2026-03-10', items: [['Lunch', 145]] });
const refusal = (code) => ({ code });

async function setUp() {
  const org = await createOrganisation({ now: '2026-03-10 12:00', settings: claimTestSettings });
  const anna = claimant(org.as('anna'), '2026-03-10');
  const ctx = await org.context('anna');
  return {
    org,
    anna,
    ctx,
    upload: async (photo, input = {}) =>
      anna.call(uploadReceipt, {
        id: randomUUID(),
        takenAt: org.now(),
        image: (await photo).toString('base64'),
        ...input,
      }),
    read: ({ id }) => anna.call(readReceipt, { id }),
    inbox: async () => (await anna.call(listReceiptInbox, {})).items,
    storedImage: ({ id }) => ctx.files.get(imagePathOf({ userId: 'anna', id })),
    markTried: ({ id }, readingTries) =>
      ctx.db.transaction(async (tx) => putReceipt(tx, { ...(await findReceipt(tx, id)), readingTries })),
  };
}

describe('uploading', () => {
  test('a photo sent twice is stored once', async () => {
    const { upload, inbox } = await setUp();
    const first = await upload(blank(), { id: 'photo-1' });
    expect(first).toMatchObject({ ocrStatus: 'pending', fields: NO_RECEIPT_FIELDS, duplicateOf: null });
    expect(await upload(blank(), { id: 'photo-1' })).toEqual(first);
    expect(await inbox()).toEqual([first]);
  });

  test('a photo is stored upright and without its position', async () => {
    const { upload, storedImage } = await setUp();
    const photo = await paper(300, 200)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 19/1 45/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const receipt = await upload(photo);
    const { width, height, exif } = await sharp(await storedImage(receipt)).metadata();
    expect([width, height, exif]).toEqual([200, 300, undefined]);
    expect(receipt).toMatchObject({ width, height });
  });

  test.each([
    ['text', 'receipts/not-an-image', () => Buffer.from('Lunch, 145 kronor')],
    ['a drawing with a script', 'receipts/not-an-image', () => Buffer.from('<svg><script/></svg>')],
    ['half a photo', 'receipts/cut-short', async () => (await lunch()).subarray(0, 15_000)],
    ['the first bytes of a photo', 'receipts/cut-short', async () => (await lunch()).subarray(0, 40)],
    ['a photo that was not scaled down', 'receipts/too-many-pixels', () => blank(1200, 1601)],
    ['a speck', 'receipts/too-few-pixels', () => blank(8, 8)],
    ['a heavy file', 'receipts/too-many-bytes', () => Buffer.alloc(receiptLimits.bytes + 1)],
    ['a huge file', 'common/too-large', () => Buffer.alloc(2 * receiptLimits.bytes)],
  ])('%s is refused as %s', async (_, code, make) => {
    const { upload, inbox, storedImage } = await setUp();
    await expect(upload(make(), { id: 'bad' })).rejects.toMatchObject(refusal(code));
    expect([await inbox(), await storedImage({ id: 'bad' })]).toEqual([[], null]);
  });

  test('the inbox is paged, newest first', async () => {
    const { org, anna, upload } = await setUp();
    const ids = [];
    for (let age = 0; age < 55; age++) {
      ids.push((await upload(blank(40, 40 + age), { takenAt: addMinutes(org.now(), -age) })).id);
    }
    const pages = [await anna.call(listReceiptInbox, {})];
    while (pages.at(-1).next) pages.push(await anna.call(listReceiptInbox, { cursor: pages.at(-1).next }));
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(ids);
  });
});

describe('reading', () => {
  test('the fields are stored, and neither a late upload nor an expense made meanwhile is undone', async () => {
    const { anna, upload, read } = await setUp();
    const { id } = await upload(lunch());
    const claimId = await anna.newClaim();
    await Promise.all([read({ id }), anna.addExpense(claimId, { receiptId: id })]);
    await upload(lunch(), { id });
    expect(await anna.call(getReceipt, { id })).toMatchObject({
      ocrStatus: 'done',
      fields: { merchant: 'Bistro Linden', date: '2026-03-10', total: kronor(145), currency: 'SEK' },
      claimId,
    });
  });

  test('a photo with nothing on it fails, and can still go on an expense', async () => {
    const { anna, upload, read, inbox } = await setUp();
    const receipt = await read(await upload(blank()));
    expect(receipt).toMatchObject({ ocrStatus: 'failed', fields: NO_RECEIPT_FIELDS });
    await anna.addExpense(await anna.newClaim(), { receiptId: receipt.id });
    expect(await inbox()).toEqual([]);
  });

  test('a reading under way stays pending, and one that died is begun again', async () => {
    const { org, upload, read, markTried } = await setUp();
    const receipt = await upload(lunch());
    await markTried(receipt, [org.now()]);
    expect((await read(receipt)).ocrStatus).toBe('pending');
    org.setTime('2026-03-10 12:02');
    expect((await read(receipt)).ocrStatus).toBe('done');
  });

  test('a photo on which three readings died is given up', async () => {
    const { org, upload, read, markTried } = await setUp();
    const receipt = await upload(lunch());
    await markTried(
      receipt,
      [-9, -6, -3].map((minutes) => addMinutes(org.now(), minutes)),
    );
    expect((await read(receipt)).ocrStatus).toBe('failed');
  });

  test('past the limit a user waits, while finished readings and colleagues do not', async () => {
    const { org, ctx, upload, read } = await setUp();
    const allowance = { until: addMinutes(org.now(), 4), spent: receiptLimits.readingsPerWindow - 1 };
    await ctx.db.transaction((tx) => putReadingAllowance(tx, 'anna', allowance));
    const [last, extra] = [await upload(blank()), await upload(blank())];
    await read(last);

    await expect(read(extra)).rejects.toMatchObject({
      code: 'receipts/too-many-readings',
      details: { minutes: 4 },
    });
    expect((await read(last)).ocrStatus).toBe('failed');
    const { id } = await uploadDrawnReceipt(org, 'bo');
    expect((await org.as('bo').call(readReceipt, { id })).ocrStatus).toBe('done');

    org.setTime('2026-03-10 12:04');
    expect((await read(extra)).ocrStatus).toBe('failed');
  });
});

describe('the same receipt again', () => {
  test('the same image is kept, with a warning for its own user only', async () => {
    const { org, inbox } = await setUp();
    const first = await uploadDrawnReceipt(org, 'anna');
    expect((await uploadDrawnReceipt(org, 'anna')).duplicateOf).toMatchObject({
      reason: 'same-image',
      receiptId: first.id,
    });
    expect((await uploadDrawnReceipt(org, 'bo')).duplicateOf).toBeNull();
    expect(await inbox()).toHaveLength(2);
  });

  test('another photo of it gets its warning once it is read', async () => {
    const { org, read } = await setUp();
    const first = await read(await uploadDrawnReceipt(org, 'anna'));
    const second = await uploadDrawnReceipt(org, 'anna', {}, { tilt: 3 });
    expect(second.duplicateOf).toBeNull();
    expect((await read(second)).duplicateOf).toMatchObject({ reason: 'same-purchase', receiptId: first.id });
  });

  test('deleting the first moves the warnings to the next', async () => {
    const { org, anna, upload, inbox } = await setUp();
    for (const [age, id] of [
      [3, 'first'],
      [2, 'second'],
      [1, 'third'],
    ]) {
      await upload(blank(), { id, takenAt: addMinutes(org.now(), -age) });
    }
    await anna.call(deleteReceipt, { id: 'first' });
    expect(await inbox()).toMatchObject([
      { id: 'third', duplicateOf: { receiptId: 'second' } },
      { id: 'second', duplicateOf: null },
    ]);
  });
});

test('deleting removes the image too, and can be repeated', async () => {
  const { anna, upload, inbox, storedImage } = await setUp();
  const { id } = await upload(blank());
  await anna.call(deleteReceipt, { id });
  await anna.call(deleteReceipt, { id });
  expect([await inbox(), await storedImage({ id })]).toEqual([[], null]);
});

test('a receipt on an expense cannot be deleted', async () => {
  const { anna, upload } = await setUp();
  const { id } = await upload(blank());
  await anna.addExpense(await anna.newClaim(), { receiptId: id });
  await expect(anna.call(deleteReceipt, { id })).rejects.toMatchObject(refusal('receipts/on-an-expense'));
});

test('the image is for its owner, and for the approver once its claim is submitted', async () => {
  const { org, anna, upload } = await setUp();
  const { id } = await upload(blank());
  const people = ['anna', 'maria', 'olof', 'bo'];
  const viewers = async () => {
    const answers = await Promise.allSettled(
      people.map((person) => org.as(person).call(getReceiptImage, { id })),
    );
    return people.filter((_, index) => answers[index].value?.url);
  };
  const claimId = await anna.newClaim();
  await anna.addExpense(claimId, { receiptId: id });
  expect(await viewers()).toEqual(['anna']);
  await anna.submit(claimId);
  expect(await viewers()).toEqual(['anna', 'maria']);
});
