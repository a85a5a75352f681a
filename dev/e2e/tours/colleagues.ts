import { expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const anna = await phoneOf(await demo(), 'anna');
  await anna.open('Colleagues');
  await expect(anna.text('Henrik Dahl')).toBeVisible();
  await look(anna, 'list');
  await anna.page.getByRole('searchbox').fill('Zacharias');
  await expect(anna.text('No colleague found')).toBeVisible();
  await look(anna, 'no-match');
};
