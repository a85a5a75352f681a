import { addDays } from '@hourwell/domain/calendar';
import { chooseDays } from '../chooseDays';
import { createOrganisation, expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const anna = await phoneOf(await demo(), 'anna');
  await anna.open('Absence');
  await expect(anna.text('Now and coming up')).toBeVisible();
  await look(anna, 'list');
  await anna
    .button(/^Vacation.*Approved$/)
    .last()
    .click();
  await expect(anna.text('Changes')).toBeVisible();
  await look(anna, 'changed');
  await anna.back();
  await anna
    .button(/^Vacation.*Approved$/)
    .first()
    .click();
  await expect(anna.button('Cancel dates')).toBeVisible();
  await look(anna, 'approved');
  await anna.press('Report sickness');
  await look(anna, 'report-sickness');

  const org = await createOrganisation();
  const bo = await phoneOf(org, 'bo');
  await bo.open('Absence');
  await expect(bo.text('No applications yet')).toBeVisible();
  await look(bo, 'empty');
  await bo.press('New application');
  await chooseDays(bo, addDays(org.today(), 14), addDays(org.today(), 20));
  await expect(bo.text(/^[2-5] days$/).first()).toBeVisible();
  await look(bo, 'form');
  await chooseDays(bo, addDays(org.today(), 15), addDays(org.today(), 120));
  await bo.page.getByRole('switch', { name: 'Part of a day' }).click();
  await expect(bo.page.getByRole('alert')).toBeVisible();
  await look(bo, 'overdrawn');
};
