import { uploadDrawnReceipt } from '../receipts/uploadDrawnReceipt';
import { claimant, claimTestSettings, kronor } from '../testing/claimant';
import { createOrganisation, expect, test } from './fixtures';

const tab = (phone, name) => phone.page.getByRole('tab', { name }).click();

test('an unmatched card transaction blocks a claim until it is reconciled', async ({ phoneOf }) => {
  const org = await createOrganisation({ settings: claimTestSettings });
  const anna = claimant(org.as('anna'), org.today());
  const id = await anna.newClaim();
  await anna.addExpense(id);
  const statement = Object.entries({ 'CENTRUMGARAGET AB': 80, BROAVGIFT: 45, KIOSKEN: 19 });
  await org.import({
    files: {
      'cards.csv': statement.map(([merchant, amount]) => ({
        person: 'anna',
        date: org.today(),
        merchant,
        amount,
      })),
    },
  });

  const phone = await phoneOf(org, 'anna');
  await phone.openTab('Expenses');
  await phone.press(/^Site visit/);
  await phone.press('Review and submit');
  await phone.press('Submit claim');
  await expect(phone.text(/^Reconcile the card first/)).toBeVisible();
  await expect(phone.text('Unmatched card transaction')).toHaveCount(3);
  expect((await anna.view(id)).claim.status).toBe('draft');

  await phone.press(/CENTRUMGARAGET AB/);
  await phone.press('Match to this expense');
  await phone.press(/KIOSKEN/);
  await phone.press('Take it off this claim');
  await phone.press(/BROAVGIFT/);
  await phone.press('Create an expense from it');
  await phone.press(/^Category/);
  await phone.page.getByRole('radio', { name: 'Parking' }).click();
  await phone.press('Save expense');

  await expect(phone.text('Ready to submit')).toBeVisible();
  await phone.press('Submit claim');
  await expect(phone.text(/^Waiting for approval/)).toBeVisible();
  expect((await anna.view(id)).totals).toMatchObject({ total: kronor(125), toBePaid: kronor(0) });
});

test('a new claim with a trip and a receipt is submitted, and the manager sees both and approves', async ({
  phoneOf,
}) => {
  const org = await createOrganisation({ settings: claimTestSettings });
  await claimant(org.as('anna'), org.today()).logTrip(20);
  await uploadDrawnReceipt(org, 'anna');

  const phone = await phoneOf(org, 'anna');
  await phone.openTab('Expenses');
  await expect(phone.text('No claims yet')).toBeVisible();
  await phone.press('New claim');
  await phone.field('Title').fill('Knivsta');
  await phone.press('Create claim');
  await phone.press('Pick from inbox');
  await phone.button(/^Bistro Linden/i).click({ timeout: 90_000 });
  await expect(phone.field('Amount')).toHaveValue('145.00');
  await phone.press(/^Category/);
  await phone.page.getByRole('radio', { name: 'Meals' }).click();
  await phone.press('Save expense');
  await tab(phone, 'Trips');
  await phone.press('Add trips');
  await phone.press('Add 1 trip');
  await expect(phone.text('195.00 SEK')).toHaveCount(2);
  await phone.press('Review and submit');
  await phone.press('Submit claim');
  await expect(phone.text(/^Waiting for approval/)).toBeVisible();

  const manager = await phoneOf(org, 'maria');
  await manager.open('Tasks');
  await manager.press(/Knivsta/);
  await expect(manager.text('Uppsala → Knivsta')).toBeVisible();
  await manager.press(/^Bistro Linden/i);
  const photo = manager.page.getByRole('img', { name: 'Photo of the receipt' });
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await manager.back();
  await manager.press('Approve');
  await expect(manager.button('Approve')).toBeHidden();

  await phone.restart();
  await phone.openTab('Expenses');
  await expect(phone.text('Approved')).toBeVisible();
});

test('an expense is changed, unmatched and deleted, and then its claim', async ({ phoneOf }) => {
  const org = await createOrganisation({ settings: claimTestSettings });
  const anna = claimant(org.as('anna'), org.today());
  const id = await anna.newClaim();
  await org.import({
    files: { 'cards.csv': [{ person: 'anna', date: org.today(), merchant: 'GARAGE', amount: 80 }] },
  });
  await anna.addExpense(id, { cardTxId: (await anna.unmatched())[0].id });

  const phone = await phoneOf(org, 'anna');
  await phone.openTab('Expenses');
  await phone.press(/^Site visit/);
  await phone.press(/^Centrumgaraget/);
  await phone.field('Amount').fill('95,5');
  await phone.back();
  await phone.press(/^Centrumgaraget/);
  await expect(phone.field('Amount')).toHaveValue('95,5');
  await phone.press('Save expense');
  await expect(phone.text('The card was charged another amount')).toBeVisible();
  await expect(phone.text('0.00 SEK')).toBeVisible();

  await tab(phone, 'Card');
  await phone.press(/^GARAGE/);
  await phone.press('Undo match');
  await expect(phone.text('95.50 SEK')).toHaveCount(2);

  await tab(phone, 'Expenses');
  for (const step of [/^Centrumgaraget/, 'Delete expense', 'Delete']) await phone.press(step);
  await expect(phone.text('No expenses on this claim')).toBeVisible();
  for (const step of ['Delete claim', 'Delete']) await phone.press(step);
  await expect(phone.text('No claims yet')).toBeVisible();
  await expect(phone.button('Company card, 1 waiting')).toBeVisible();
});
