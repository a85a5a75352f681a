import { expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const anna = await phoneOf(await demo(), 'anna');
  await anna.open('Payslips');
  await anna
    .button(/Net pay/)
    .first()
    .click();
  await expect(anna.page.getByRole('img', { name: /Net pay/ })).toBeVisible();
  await look(anna, 'viewer');
  await anna.back();
  await look(anna, 'list');
  await anna.setOffline(true);
  await anna
    .button(/Net pay/)
    .last()
    .click();
  await expect(anna.button('Try again')).toBeVisible();
  await look(anna, 'offline');

  const olof = await phoneOf(await demo(), 'olof');
  await olof.open('Payslips');
  await expect(olof.text('No payslips yet')).toBeVisible();
  await look(olof, 'empty');
};
