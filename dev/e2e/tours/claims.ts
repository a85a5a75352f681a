import { expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  let phone = await phoneOf(await demo(), 'anna');
  async function see(screen: string, text: string | RegExp) {
    await expect(phone.text(text).first()).toBeVisible();
    await look(phone, screen);
  }
  const tab = (name: string) => phone.page.getByRole('tab', { name }).click();

  await phone.openTab('Expenses');
  await see('list', 'Wind energy fair');
  await phone.press('New claim');
  await see('new', 'Create claim');
  await phone.button('Close').last().click();

  await phone.press(/^Company card/);
  await see('cards', 'May be claimed already');
  await phone.press(/^HANSA TAXI/);
  await see('transaction', 'Likely match');
  await phone.back();
  await phone.back();

  await phone.press(/^Wind energy fair/);
  await see('draft', 'Hotel Alsterhof');
  await tab('Card');
  await see('card-tab', 'To match');
  await tab('Trips');
  await phone.press('Add trips');
  await see('add-trips', /^(Add \d+ trips?|No trips to add)$/);
  await phone.button('Close').last().click();
  await phone.press('Review and submit');
  await see('review', 'Fix before you submit');
  await phone.back();
  await tab('Expenses');
  await phone.press('Enter by hand');
  await see('by-hand', 'Add receipt');
  await phone.back();
  await phone.back();
  await phone.press(/^Safety course/);
  await see('approved', /^Approved by/);

  phone = await phoneOf(await demo(), 'maria');
  await phone.open('Tasks');
  await phone.press(/Service round/);
  await see('approver', 'To be paid out');
  await phone.press(/^Stadskrogen/);
  await expect(phone.button('Zoom in')).toBeVisible();
  await look(phone, 'approver-expense');
};
