import { getReceiptImage, listReceiptInbox } from '@hourwell/api/receipts';
import sharp from 'sharp';
import { drawReceipt } from '../receipts/drawReceipt';
import { claimant, claimTestSettings, kronor } from '../testing/claimant';
import { createOrganisation, expect, test } from './fixtures';

/** The first reading loads the engine. */
const READING = { timeout: 90_000 };

async function choose(phone, field, option) {
  await phone.press(new RegExp(`^${field}`));
  await phone.page.getByRole('radio', { name: option }).click();
}

async function scan(phone) {
  for (const step of ['Scan receipt', 'Take photo', 'Use photo']) await phone.press(step);
}

async function openEmptyClaim(phoneOf) {
  const org = await createOrganisation({ settings: claimTestSettings });
  const anna = claimant(org.as('anna'), org.today());
  const id = await anna.newClaim();
  const phone = await phoneOf(org, 'anna');
  await phone.openTab('Expenses');
  await phone.press(/^Site visit/);
  return { org, phone, view: () => anna.view(id) };
}

test('a photographed receipt fills in the form and becomes the claim’s total; a second time it warns', async ({
  phoneOf,
}) => {
  const { org, phone, view } = await openEmptyClaim(phoneOf);
  await scan(phone);
  await expect(phone.field('Merchant')).toHaveValue(/^Bistro Linden$/i, READING);
  await expect(phone.field('Amount')).toHaveValue('180.00');

  const photo = () => phone.page.getByRole('img', { name: 'Photo of the receipt' }).boundingBox();
  const whole = await photo();
  await phone.press('Zoom in');
  await expect.poll(async () => (await photo()).width).toBeCloseTo(whole.width * 2.5);
  const zoomed = await photo();
  await phone.page.mouse.move(whole.x + 60, whole.y + 60);
  await phone.page.mouse.down();
  await phone.page.mouse.move(whole.x + 160, whole.y + 60, { steps: 5 });
  await phone.page.mouse.up();
  await expect.poll(async () => (await photo()).x).toBeGreaterThan(zoomed.x + 40);

  await choose(phone, 'Category', 'Meals');
  await phone.press('Save expense');

  await expect(phone.text('180.00 SEK')).toHaveCount(3);
  expect(await view()).toMatchObject({
    totals: { total: kronor(180) },
    claim: { expenses: [{ date: org.today(), vat: kronor(19.29), receiptId: expect.any(String) }] },
  });

  await scan(phone);
  await expect(phone.text(/has an expense with the same merchant, date and amount/)).toBeVisible(READING);
  await phone.press('Save expense');
  await expect(phone.text('Possible duplicate')).toHaveCount(2);
  expect((await view()).claim.expenses).toMatchObject([{ category: 'meals' }, { category: 'meals' }]);
});

test('a failed reading opens a blank form that saves', async ({ phoneOf }) => {
  const { org, phone, view } = await openEmptyClaim(phoneOf);
  await phone.panel((panel) => panel.getByLabel('Pointed at').selectOption('blurred'));
  await scan(phone);
  await expect(phone.text('The receipt could not be read')).toBeVisible(READING);
  await expect(phone.text(/The photo is blurred/)).toBeVisible();
  await expect(phone.field('Merchant')).toHaveValue('');
  await expect(phone.field('Amount')).toHaveValue('');

  await phone.field('Merchant').fill('Bistro Linden');
  await phone.field('Amount').fill('1 180,50');
  await phone.press('Save expense');
  await expect(phone.text('Choose the date.').first()).toBeVisible();
  await phone.press(/^Date/);
  await phone.field('YYYY-MM-DD').fill(org.today());
  await choose(phone, 'Category', 'Meals');
  await phone.press('Save expense');
  await expect(phone.text('1,180.50 SEK')).toHaveCount(3);
  expect((await view()).allowed.submit).toBe(true);
});

test('a photo taken offline survives a reload, with what was typed, and goes on a new claim', async ({
  phoneOf,
}) => {
  const org = await createOrganisation();
  const phone = await phoneOf(org, 'anna');
  const inbox = async () => (await org.as('anna').call(listReceiptInbox, {})).items;
  await phone.setOffline(true);
  await scan(phone);
  await phone.field('Merchant').fill('Lunch on the road');
  await phone.press('Finish later');
  await expect(phone.button('Scan receipt')).toBeVisible();

  await phone.restart();
  await phone.openTab('Expenses');
  await phone.press('Receipt inbox, 1 waiting');
  await phone.press(/Saved on this phone/);
  await expect(phone.page.getByRole('img', { name: 'Photo of the receipt' })).toBeVisible();
  expect(await inbox()).toEqual([]);

  await phone.setOffline(false);
  await expect(phone.field('Amount')).toHaveValue('180.00', READING);
  await expect(phone.field('Merchant')).toHaveValue('Lunch on the road');
  expect((await inbox()).map(({ width, height }) => Math.max(width, height))).toEqual([1600]);

  await choose(phone, 'Category', 'Meals');
  await choose(phone, 'Claim', 'New claim');
  await phone.field('Title').fill('On the road');
  await phone.press('Create claim');
  await expect(phone.text('On the road')).toBeVisible();
  await phone.press('Save expense');
  await expect(phone.text('No receipts waiting')).toBeVisible();
  await phone.back();
  await expect(phone.button(/^On the road.*180\.00/)).toBeVisible();
});

test('with the camera denied, a gallery photo is turned upright, cropped and sent without its position', async ({
  phoneOf,
}) => {
  const { org, phone, view } = await openEmptyClaim(phoneOf);
  const upright = await drawReceipt({
    merchant: 'Centrumgaraget',
    date: org.today(),
    items: [['Parkering', 80]],
  });
  const buffer = await sharp(await sharp(upright).resize({ height: 4000 }).toBuffer())
    .rotate(270)
    .withMetadata({ orientation: 6, exif: { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 51/1 0/1' } } })
    .toBuffer();

  await phone.panel((panel) => panel.getByLabel('Camera permission').selectOption('denied'));
  await phone.press('Scan receipt');
  await expect(phone.button('Take photo')).toBeDisabled();
  await phone.press('Enter by hand');
  await choose(phone, 'Category', 'Parking');
  await phone.press(/^Add receipt/);
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.press('Gallery')]);
  await chooser.setFiles({ name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer });
  await phone.press('Crop');
  await phone.page.getByRole('slider', { name: 'Left' }).fill('5');
  await phone.press('Done');
  const [upload] = await Promise.all([
    phone.page.waitForRequest(/receipts\/upload/),
    phone.press('Use photo'),
  ]);

  const sent = await sharp(Buffer.from(upload.postDataJSON().image, 'base64')).metadata();
  expect([sent.height, sent.exif]).toEqual([1600, undefined]);
  await expect(phone.field('Amount')).toHaveValue('80.00', READING);
  await phone.press('Save expense');
  await expect(phone.text('80.00 SEK')).toHaveCount(3);
  const [{ receiptId }] = (await view()).claim.expenses;
  expect(await org.as('anna').call(getReceiptImage, { id: receiptId })).toMatchObject({ width: sent.width });
});
