import { createOrganisation, expect } from '../fixtures';
import type { Phone } from '../Phone';
import type { Tour } from './Tour';

const scrollTo = (phone: Phone, text: string | RegExp) =>
  phone
    .text(text)
    .first()
    .evaluate((element) => element.scrollIntoView());

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const anna = await phoneOf(await demo(), 'anna');
  await anna.open('Balances');
  await expect(anna.button(/^On a date/)).toBeVisible();
  await look(anna, 'overview');
  for (const balance of ['Flex', 'Vacation']) {
    await anna.press(new RegExp(`^${balance}`));
    await expect(anna.text('How it adds up')).toBeVisible();
    await look(anna, balance.toLowerCase());
    await scrollTo(anna, /^(Coming up|How it adds up)$/);
    await look(anna, `${balance.toLowerCase()}-lines`);
    await anna.back();
  }
  await anna.press(/^On a date/);
  await expect(anna.text(/^At the end of/)).toBeVisible();
  await look(anna, 'on-a-date');

  const cia = await phoneOf(await demo(), 'cia');
  await cia.press(/^Comp time/i);
  await expect(cia.text('How it adds up')).toBeVisible();
  await look(cia, 'comp');
  await cia.press('Show as a table');
  await look(cia, 'comp-table');

  const newcomer = await phoneOf(await createOrganisation(), 'cia');
  await newcomer.press(/^Overtime/i);
  await expect(newcomer.text('Nothing here yet')).toBeVisible();
  await look(newcomer, 'empty');
};
